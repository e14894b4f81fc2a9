import { getCalendars, getLocales } from 'expo-localization';
import { Alert, Appearance, AppState } from 'react-native';

import { createClock } from './clock';
import { dialogs } from './dialogs';
import { lifecycle } from './lifecycle';
import { readRegion } from './region';
import { createSystemUi } from './system-ui';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test('the clock ticks at the start of each minute until unsubscribed', () => {
  jest.useFakeTimers({ now: new Date('2027-03-23T09:41:45Z') });
  const clock = createClock();
  const tickTimes = [];

  const unsubscribe = clock.subscribeToMinutes(() => tickTimes.push(clock.getNow().toISOString()));
  jest.advanceTimersByTime(90_000);
  unsubscribe();
  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-03-23T09:42:00.000Z', '2027-03-23T09:43:00.000Z']);
});

test('the lifecycle ignores the inactive state', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

test.each([
  ['the confirm button', true, (buttons) => buttons[1].onPress()],
  ['the cancel button', false, (buttons) => buttons[0].onPress()],
  ['a dismissal', false, (_buttons, options) => options.onDismiss()],
])('%s resolves a confirmation to %s', async (_action, expected, answerAlert) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, ...rest) => answerAlert(...rest));

  expect(await dialogs.confirm({ title: 'Delete?', message: '', confirmLabel: 'Delete' })).toBe(
    expected,
  );
});

test('the system appearance clears the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createSystemUi().setAppearance('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('reads the region of a British phone', () => {
  getLocales.mockReturnValue([{ languageTag: 'en-GB', currencyCode: 'GBP', regionCode: 'GB' }]);
  getCalendars.mockReturnValue([{ firstWeekday: 2, uses24hourClock: true }]);

  expect(readRegion()).toEqual({
    locale: 'en-GB',
    currency: 'GBP',
    firstWeekday: 1,
    uses24HourClock: true,
    paperSize: 'a4',
  });
});

test('uses US conventions for what the phone does not report', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', currencyCode: null, regionCode: null }]);
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);

  expect(readRegion()).toEqual({
    locale: 'en',
    currency: 'USD',
    firstWeekday: 0,
    uses24HourClock: false,
    paperSize: 'letter',
  });
});
