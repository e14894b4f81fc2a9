import { MAX_SCHEDULED_REMINDER_COUNT } from '@/constants/limits';

import { calculateInvoiceBalance, getOpenInvoices } from './billing/balances';
import { completeDocument, type CoreDocument } from './core-document';
import { addDays, toDateString } from './dates';
import { createFormatter, formatCount, type Formatter, joinDetails } from './formatter';
import { memoizeByIdentity, memoizeByKey } from './memoize';
import { findRecord } from './records';
import { createReminderId } from './reminders/reminder-id';
import { getOverdueReminderTime, getPickupReminderTime } from './reminders/reminder-times';
import type { BusinessDocument } from './schemas/document';
import type { Invoice } from './schemas/invoice';
import type { Job } from './schemas/job';

export interface PlannedReminder {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

const getDefaultFormatter = memoizeByKey((currency) =>
  createFormatter({ currency, locale: 'en-US' }),
);

const getScheduledJobs = memoizeByIdentity((jobs: readonly Job[]) =>
  jobs.filter((job) => job.status === 'scheduled'),
);

function describePickup(document: BusinessDocument, job: Job, fireAt: Date, formatter: Formatter) {
  const day = formatter.formatRelativeDate(job.start, toDateString(fireAt));
  const customer = findRecord(document.customers, job.customerId);
  return {
    id: createReminderId({ kind: 'pickup', recordId: job.id }),
    title: customer ? `Pickup for ${customer.name}` : 'Pickup',
    body: joinDetails(`${day} at ${formatter.formatTime(job.start)}`, job.address),
  };
}

function describeOverdue(document: BusinessDocument, invoice: Invoice, formatter: Formatter) {
  const dayCount = document.profile.overdueReminderDays;
  const state = dayCount === 0 ? 'due today' : `${formatCount(dayCount, 'day')} overdue`;
  const name = findRecord(document.customers, invoice.customerId)?.name ?? invoice.billToName;
  return {
    id: createReminderId({ kind: 'overdue', recordId: invoice.id }),
    title: `${invoice.number} is ${state}`,
    body: `${name} owes ${formatter.formatAmount(calculateInvoiceBalance(document, invoice))}`,
  };
}

/** Returns the reminders after now, soonest first, up to MAX_SCHEDULED_REMINDER_COUNT. */
export function planReminders(
  coreDocument: CoreDocument,
  now: Date,
  formatter: Formatter = getDefaultFormatter(coreDocument.profile.currency),
): PlannedReminder[] {
  const document = completeDocument(coreDocument);
  const { overdueReminderDays } = document.profile;
  const today = toDateString(now);
  const earliestDueDate = addDays(today, -overdueReminderDays);
  const getOverdueTime = memoizeByKey((dueDate) =>
    getOverdueReminderTime(dueDate, overdueReminderDays),
  );

  const pickups = getScheduledJobs(document.jobs)
    .filter((job) => job.start >= today)
    .map((job) => ({ job, fireAt: getPickupReminderTime(job) }));
  const overdues = getOpenInvoices(document.invoices)
    .filter((invoice) => invoice.dueDate >= earliestDueDate)
    .map((invoice) => ({ invoice, fireAt: getOverdueTime(invoice.dueDate) }));

  return [...pickups, ...overdues]
    .filter(({ fireAt }) => fireAt.getTime() > now.getTime())
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT)
    .map((entry) => ({
      fireAt: entry.fireAt,
      ...('job' in entry
        ? describePickup(document, entry.job, entry.fireAt, formatter)
        : describeOverdue(document, entry.invoice, formatter)),
    }));
}
