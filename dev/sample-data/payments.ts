import { groupBy } from '@/domain/aggregation';
import { addMonths, getMonthPart, getMonthRange } from '@/domain/dates';
import type { Invoice } from '@/domain/schemas/invoice';
import type { Payment, PaymentMethod, Refund } from '@/domain/schemas/payment';

import type { SampleContext } from './context';

/** Repeats each method in proportion to its use. */
const WEIGHTED_METHODS: PaymentMethod[] = [
  ...Array<PaymentMethod>(8).fill('card'),
  ...Array<PaymentMethod>(5).fill('cash'),
  ...Array<PaymentMethod>(3).fill('transfer'),
  'cheque',
  'other',
];

export function addPayment(
  { document, random }: SampleContext,
  fields: Pick<Payment, 'invoiceId' | 'amount' | 'date'> & Partial<Payment>,
): void {
  document.payments.push({
    id: random.createId(),
    method: random.pickItem(WEIGHTED_METHODS),
    note: '',
    jobId: null,
    tip: 0,
    batchId: null,
    ...fields,
  });
}

export function addRefund(
  { document, random }: SampleContext,
  fields: Omit<Refund, 'id' | 'method'>,
): void {
  document.refunds.push({ id: random.createId(), method: 'card', ...fields });
}

/** Pays each customer's invoices of a month with one cheque, on the first day of the next month. */
export function addMonthlyPayments(context: SampleContext, invoices: Invoice[]): void {
  const { random, getDate } = context;
  const batches = groupBy(
    invoices,
    ({ customerId, issueDate }) => `${customerId} ${getMonthPart(issueDate)}`,
  );

  for (const batch of batches.values()) {
    const batchId = batch.length > 1 ? random.createId() : null;
    const note = `Cheque ${random.nextInteger(1000, 9999)}`;
    for (const invoice of batch) {
      const date = addMonths(getMonthRange(invoice.issueDate).from, 1);
      if (date > getDate(0)) continue;
      const { id: invoiceId, total: amount } = invoice;
      addPayment(context, { invoiceId, amount, date, method: 'cheque', note, batchId });
      invoice.status = 'paid';
    }
  }
}
