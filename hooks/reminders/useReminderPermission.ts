import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { getPermissionStore } from '@/lib/reminders/reminder-permission';

/** Null until ReminderSync has read the permission. */
export function useReminderPermission() {
  return useStore(getPermissionStore(useServices()));
}
