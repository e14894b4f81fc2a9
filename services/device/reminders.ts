import { openSettings, sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminders } from '../reminders';

const CHANNEL_ID = 'reminders';
/** Android 14 is the first version that denies exact alarms by default. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Pickups and overdue invoices',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function subscribeToTaps(listener: (id: string) => void) {
  let lastTapKey = '';

  function handleResponse({ notification }: Notifications.NotificationResponse) {
    // The tap that launched the app can arrive both as the last response and as an event.
    const tapKey = `${notification.request.identifier} ${notification.date}`;
    Notifications.clearLastNotificationResponse();
    if (tapKey !== lastTapKey) listener(notification.request.identifier);
    lastTapKey = tapKey;
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

const openExactAlarmSettings = () =>
  sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openSettings);

export function createReminders(): Reminders {
  let hasPrompted = false;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // On Android, status is 'denied' before the first prompt, canAskAgain stays true after one
  // refusal, and granted stays true when notifications are switched off for the app.
  function toPermission({
    status,
    granted,
    canAskAgain,
  }: Notifications.NotificationPermissionsStatus) {
    if (granted) return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  return {
    async schedule(id, fireAt, title, body) {
      // For a past date, Android returns an id and iOS rejects.
      if (fireAt.getTime() <= Date.now()) return null;
      await createChannel();
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      const response = await Notifications.requestPermissionsAsync();
      hasPrompted = true;
      return toPermission(response);
    },
    listScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    subscribeToTaps,
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL
        ? openExactAlarmSettings
        : null,
  };
}
