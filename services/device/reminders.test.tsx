import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const createResponse = (identifier, date) => ({ notification: { date, request: { identifier } } });

beforeEach(() => jest.clearAllMocks());

test('schedules a date trigger under the reminder id', async () => {
  const date = new Date(Date.now() + 60_000);

  expect(await createReminders().schedule('pickup:1', date, 'Title', 'Body')).toBe('pickup:1');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'pickup:1',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

test('returns null for a past date without scheduling', async () => {
  expect(await createReminders().schedule('pickup:1', new Date(0), 'Title', 'Body')).toBeNull();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('shows a reminder while the app is in the foreground', async () => {
  createReminders();

  const [[handler]] = Notifications.setNotificationHandler.mock.calls;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
  ['a grant', 'granted', true, true, 'granted'],
  ['a final refusal', 'denied', false, false, 'denied'],
  ['Android with notifications switched off', 'denied', true, true, 'denied'],
])('reads the permission for %s', async (_case, status, granted, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

  expect(await createReminders().permission()).toBe(expected);
});

test('reports a refusal as denied although Android could ask again', async () => {
  const refusal = { status: 'denied', granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(refusal);
  Notifications.requestPermissionsAsync.mockResolvedValue(refusal);
  const reminders = createReminders();

  expect([await reminders.requestPermission(), await reminders.permission()]).toEqual([
    'denied',
    'denied',
  ]);
});

test('creates the channel before the prompt, on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted', granted: true };
  });

  await createReminders().requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('reports the tap of a cold start once, and later taps after it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('pickup:1', 1));
  const listener = jest.fn();

  createReminders().subscribeToTaps(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(createResponse('pickup:1', 1));
  emitResponse(createResponse('overdue:2', 2));

  expect(listener.mock.calls).toEqual([['pickup:1'], ['overdue:2']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
