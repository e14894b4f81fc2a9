import {
  calculateInvoiceBalance,
  isInvoiceOpen,
  isInvoiceOverdue,
} from '@/domain/billing/balances';
import type { Formatter } from '@/domain/formatter';
import { isJobActive } from '@/domain/jobs/job-status';
import { getLatestArrival } from '@/domain/jobs/job-time';
import { findRecord, getRecord } from '@/domain/records';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { Invoice } from '@/domain/schemas/invoice';
import type { Job } from '@/domain/schemas/job';

/** A prefilled text. The user edits and sends it in the messages app. */
export interface MessageTemplate {
  label: string;
  body: string;
}

/** Uses the whole name, because a customer can be a company. */
function formatGreeting({ customers, profile }: BusinessDocument, customerId: string): string {
  const greeting = `Hi ${getRecord(customers, customerId).name}, this is ${profile.name}`;
  return greeting.endsWith('.') ? greeting : `${greeting}.`;
}

function createBookingMessage(
  document: BusinessDocument,
  job: Job,
  { formatLongDate, formatTime }: Formatter,
): MessageTemplate {
  const arrival =
    job.arrivalWindowMin > 0
      ? `between ${formatTime(job.start)} and ${formatTime(getLatestArrival(job))}`
      : `at ${formatTime(job.start)}`;
  const greeting = formatGreeting(document, job.customerId);
  const lines = [
    `${greeting} Your pickup is booked for ${formatLongDate(job.start)} ${arrival}.`,
    job.address && `Address: ${job.address}`,
    'Reply here if anything changes.',
  ];
  return { label: 'Booking confirmation', body: lines.filter(Boolean).join('\n') };
}

function createOnMyWayMessage(document: BusinessDocument, job: Job): MessageTemplate {
  const greeting = formatGreeting(document, job.customerId);
  const destination = job.address ? ` to ${job.address}` : '';
  return { label: 'On my way', body: `${greeting} We’re on our way${destination}. See you soon!` };
}

export function createPaymentReminderMessage(
  document: BusinessDocument,
  invoice: Invoice,
  { formatAmount, formatDate }: Formatter,
  today: string,
): MessageTemplate {
  const { paymentInstructions, paymentLink } = document.profile;
  const greeting = formatGreeting(document, invoice.customerId);
  const balance = formatAmount(calculateInvoiceBalance(document, invoice));
  const due = `${isInvoiceOverdue(invoice, today) ? 'was' : 'is'} due ${formatDate(invoice.dueDate)}`;
  const lines = [
    `${greeting} A reminder that ${balance} on invoice ${invoice.number} ${due}.`,
    paymentInstructions,
    paymentLink && `Pay here: ${paymentLink}`,
    'Thank you!',
  ];
  return { label: 'Payment reminder', body: lines.filter(Boolean).join('\n') };
}

/** The texts that apply to job in its current state. */
export function getJobMessages(
  document: BusinessDocument,
  job: Job,
  formatter: Formatter,
  today: string,
): MessageTemplate[] {
  if (isJobActive(job)) {
    return [createOnMyWayMessage(document, job), createBookingMessage(document, job, formatter)];
  }
  const invoice = findRecord(document.invoices, job.invoiceId);
  return invoice && isInvoiceOpen(invoice)
    ? [createPaymentReminderMessage(document, invoice, formatter, today)]
    : [];
}
