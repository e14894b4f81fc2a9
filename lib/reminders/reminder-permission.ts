import { createStore } from 'zustand/vanilla';

import { memoizeByIdentity } from '@/domain/memoize';
import type { ReminderPermission } from '@/services/reminders';
import type { Services } from '@/services/services';

/** The last known permission, shared by the reconciliation and the screens. Null until read. */
export const getPermissionStore = memoizeByIdentity((_services: Services) =>
  createStore<ReminderPermission | null>(() => null),
);

async function offerExactAlarms({ reminders, dialogs }: Services) {
  if (!reminders.openExactAlarmSettings) return;
  const isAccepted = await dialogs.confirm({
    title: 'Get reminders on time?',
    message:
      'Android can hold a reminder back for up to an hour. Allow “Alarms & reminders” for Clearload to get each one on the minute.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (isAccepted) await reminders.openExactAlarmSettings();
}

/** Reads the permission, and shows the system prompt if shouldAsk and it is undetermined. */
export async function refreshPermission(services: Services, { shouldAsk }: { shouldAsk: boolean }) {
  let permission = await services.reminders.permission();
  if (permission === 'undetermined' && shouldAsk) {
    permission = await services.reminders.requestPermission();
    // Not awaited, so that reminders are scheduled while the question is open.
    if (permission === 'granted') void offerExactAlarms(services);
  }
  getPermissionStore(services).setState(permission);
  return permission;
}
