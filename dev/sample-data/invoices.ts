import { getPaymentTermsDays } from '@/domain/customers/customer-terms';
import { formatDocumentNumber } from '@/domain/numbering';
import type { Customer } from '@/domain/schemas/customer';
import type { Invoice } from '@/domain/schemas/invoice';
import type { Job } from '@/domain/schemas/job';
import { calculateTotals } from '@/domain/totals';

import type { SampleContext } from './context';
import type { JobOutcome } from './outcomes';
import { addPayment, addRefund } from './payments';

/** Both are below the smallest total that createPricing can produce. */
export const DEPOSIT_AMOUNT = 4000;
const REFUND_AMOUNT = 2500;

export function addInvoice(
  { document, random, getDate, getPastInstant }: SampleContext,
  job: Job,
  customer: Customer,
  dayOffset: number,
): Invoice {
  const { profile } = document;
  const invoice: Invoice = {
    id: random.createId(),
    number: formatDocumentNumber(profile.invoicePrefix, profile.nextInvoiceNo++),
    customerId: customer.id,
    jobId: job.id,
    lines: job.lines,
    discount: job.discount,
    taxRatePct: job.taxRatePct,
    total: calculateTotals(job).total,
    issueDate: getDate(dayOffset),
    dueDate: getDate(dayOffset + getPaymentTermsDays(profile, customer)),
    status: 'unpaid',
    reminderNotificationId: null,
    billToName: customer.name,
    billToAddress: customer.address,
    notes: '',
    poNumber: job.poNumber,
    taxExempt: job.taxExempt,
    sentAt: dayOffset < 0 ? getPastInstant(dayOffset) : null,
    writeOff: null,
  };
  job.invoiceId = invoice.id;
  document.invoices.push(invoice);
  return invoice;
}

/** Adds the payments and refunds of outcome, and sets the invoice's status to match. */
export function settleInvoice(
  context: SampleContext,
  invoice: Invoice,
  outcome: JobOutcome,
  dayOffset: number,
): void {
  const { random } = context;
  const { id: invoiceId, jobId, total } = invoice;
  const getDateAfter = (dayCount: number) => context.getDate(Math.min(dayOffset + dayCount, 0));

  function payRemainder(amount: number) {
    const tip = random.nextBoolean(0.25) ? random.pickItem([1000, 2000, 2500, 4000]) : 0;
    const date = getDateAfter(random.nextBoolean(0.75) ? 0 : random.nextInteger(1, 6));
    addPayment(context, { invoiceId, amount, date, tip });
    invoice.status = 'paid';
  }

  function payDeposit() {
    addPayment(context, { invoiceId, jobId, amount: DEPOSIT_AMOUNT, date: getDateAfter(-3) });
  }

  switch (outcome) {
    case 'paid':
      payRemainder(total);
      break;
    case 'paidWithDeposit':
      payDeposit();
      payRemainder(total - DEPOSIT_AMOUNT);
      break;
    case 'paidWithRefundedDeposit':
      payDeposit();
      addRefund(context, {
        invoiceId: null,
        jobId,
        amount: REFUND_AMOUNT,
        date: getDateAfter(-1),
        note: 'Smaller load than booked',
      });
      payRemainder(total - DEPOSIT_AMOUNT + REFUND_AMOUNT);
      break;
    case 'refunded':
      payRemainder(total);
      addRefund(context, {
        invoiceId,
        jobId: null,
        amount: REFUND_AMOUNT,
        date: getDateAfter(8),
        note: 'Scuffed door frame',
      });
      break;
    case 'partial':
      addPayment(context, {
        invoiceId,
        amount: Math.floor(total / 2000) * 1000,
        date: invoice.issueDate,
      });
      invoice.status = 'partial';
      break;
    case 'writtenOff':
      invoice.writeOff = { amount: total, date: getDateAfter(75) };
      break;
    case 'void':
      invoice.status = 'void';
      break;
    case 'unsent':
      invoice.sentAt = null;
      break;
  }
}
