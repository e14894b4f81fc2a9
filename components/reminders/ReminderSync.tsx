import { useEffect, useEffectEvent } from 'react';

import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { useAppStore } from '@/context/StoreProvider';
import { useOpenReminder } from '@/hooks/reminders/useOpenReminder';
import { startReminderSync } from '@/lib/reminders/reminder-sync';

/**
 * Schedules reminders and opens the record of a tapped one. Mount it after the navigator, whose
 * effects must have run before the tap of a cold start is handled.
 */
export function ReminderSync() {
  const services = useServices();
  const store = useAppStore();
  const formatter = useFormatter();
  const openReminder = useEffectEvent(useOpenReminder());

  useEffect(() => startReminderSync(store, services, formatter), [store, services, formatter]);
  useEffect(() => services.reminders.subscribeToTaps((id) => openReminder(id)), [services]);

  return null;
}
