import { StackActions } from '@react-navigation/native';

import { parseReminderId } from '@/domain/reminders/reminder-id';

import { useAppNavigation } from '../useAppNavigation';
import { useSheet } from '../useSheet';

/** Returns a function that opens the job or invoice of a reminder. */
export function useOpenReminder() {
  const navigation = useAppNavigation();
  const { closeSheet } = useSheet();

  return (reminderId: string) => {
    const target = parseReminderId(reminderId);
    if (!target) return;
    closeSheet();
    // A push keeps the current screen, and any unsaved input in it, underneath.
    navigation.dispatch(
      target.kind === 'pickup'
        ? StackActions.push('JobDetail', { jobId: target.recordId })
        : StackActions.push('InvoiceDetail', { invoiceId: target.recordId }),
    );
  };
}
