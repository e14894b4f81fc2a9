import { isInvoiceOpen } from '../billing/balances';
import { addDays, toInstant } from '../dates';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';
import type { ReminderTarget } from './reminder-id';

export const OVERDUE_REMINDER_TIME = '09:00';
const MINUTE_MS = 60_000;

/** Date parses a wall-clock time as local, and is much faster than dayjs in a loop. */
export function getPickupReminderTime(job: Job): Date {
  return new Date(new Date(job.start).getTime() - job.reminderLeadMin * MINUTE_MS);
}

export function getOverdueReminderTime(dueDate: string, overdueReminderDays: number): Date {
  return toInstant(`${addDays(dueDate, overdueReminderDays)}T${OVERDUE_REMINDER_TIME}`);
}

/** Returns the time, past or future, or null when the record needs no reminder. */
export function findReminderTime(
  { jobs, invoices, profile }: BusinessDocument,
  { kind, recordId }: ReminderTarget,
): Date | null {
  if (kind === 'pickup') {
    const job = findRecord(jobs, recordId);
    return job?.status === 'scheduled' ? getPickupReminderTime(job) : null;
  }
  const invoice = findRecord(invoices, recordId);
  if (!invoice || !isInvoiceOpen(invoice)) return null;
  return getOverdueReminderTime(invoice.dueDate, profile.overdueReminderDays);
}
