import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { useAppStore } from '@/context/StoreProvider';
import { parseReminderId } from '@/domain/reminder-id';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSheet } from '@/hooks/useSheet';
import { startReminderSync } from '@/lib/reminders/reminder-sync';

/**
 * Schedules reminders and opens the record of a tapped one. Mount it after the navigator, whose
 * effects must have run before the tap of a cold start is handled.
 */
export function ReminderSync() {
  const services = useServices();
  const store = useAppStore();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { closeSheet } = useSheet();

  const openRecord = useEffectEvent((reminderId: string) => {
    const target = parseReminderId(reminderId);
    if (!target) return;
    closeSheet();
    // A push keeps the current screen, and any unsaved input in it, underneath.
    navigation.dispatch(
      target.kind === 'pickup'
        ? StackActions.push('JobDetail', { jobId: target.recordId })
        : StackActions.push('InvoiceDetail', { invoiceId: target.recordId }),
    );
  });

  useEffect(() => startReminderSync(store, services, formatter), [store, services, formatter]);
  useEffect(() => services.reminders.subscribeToTaps((id) => openRecord(id)), [services]);

  return null;
}
