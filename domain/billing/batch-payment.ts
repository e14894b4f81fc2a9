import * as z from 'zod';

import { sumAmounts, sumBy } from '../aggregation';
import { DomainError } from '../errors/domain-error';
import { getCustomerInvoices } from '../indexes';
import { mergeChanges } from '../record-changes';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import { amountSchema, idSchema } from '../schemas/fields';
import type { Invoice } from '../schemas/invoice';
import { type Payment, paymentSchema } from '../schemas/payment';
import { compareStrings } from '../sorting';
import { calculateInvoiceBalance, getOpenInvoices } from './balances';
import { assertNotFutureDate } from './date-checks';
import { assertTargetEditable, reconcileTargets } from './ledger-changes';
import { getBatchPayments } from './payment-lists';
import { getLastUsedMethod } from './payment-methods';
import { assertPositivePayment, assertWithinBalance } from './payment-rules';
import { findTargetInvoice } from './payment-targets';

export const batchInputSchema = paymentSchema
  .pick({ amount: true, tip: true, date: true, method: true, note: true })
  .extend({
    batchId: idSchema,
    customerId: idSchema,
    allocations: z.array(z.object({ invoiceId: idSchema, amount: amountSchema })),
  });
export type BatchInput = z.infer<typeof batchInputSchema>;
type Allocation = BatchInput['allocations'][number];

export interface PayableInvoice {
  invoice: Invoice;
  /** The balance without this batch. */
  amount: number;
  /** The part of this batch that is stored on the invoice. */
  storedPart: Payment | undefined;
}

/** The customer's invoices that are open or already in the batch, oldest first. */
export function getPayableInvoices(
  document: BusinessDocument,
  { customerId, batchId }: Pick<BatchInput, 'customerId' | 'batchId'>,
): PayableInvoice[] {
  const storedParts = getBatchPayments(document.payments, batchId);
  const invoices = new Set([
    ...storedParts.flatMap((part) => findTargetInvoice(document, part) ?? []),
    ...getCustomerInvoices(getOpenInvoices(document.invoices), customerId),
  ]);
  return [...invoices]
    .map((invoice) => {
      const storedPart = storedParts.find(({ invoiceId }) => invoiceId === invoice.id);
      const amount = calculateInvoiceBalance(document, invoice) + (storedPart?.amount ?? 0);
      return { invoice, amount, storedPart };
    })
    .sort((left, right) => compareStrings(left.invoice.issueDate, right.invoice.issueDate));
}

/** Fills each invoice in order until amount is used up. */
export function allocateAmount(payableInvoices: PayableInvoice[], amount: number): Allocation[] {
  let remainder = amount;
  return payableInvoices.map((payable) => {
    const share = Math.min(remainder, payable.amount);
    remainder -= share;
    return { invoiceId: payable.invoice.id, amount: share };
  });
}

/** Negative when allocations exceed amount. */
export function calculateUnallocatedAmount({
  amount,
  allocations,
}: Pick<BatchInput, 'amount' | 'allocations'>): number {
  return amount - sumAmounts(allocations);
}

/** The stored batch, or for a new batchId a payment of every open invoice. */
export function getBatchInput(
  document: BusinessDocument,
  batch: Pick<BatchInput, 'customerId' | 'batchId'>,
  today: string,
): BatchInput {
  const storedParts = getBatchPayments(document.payments, batch.batchId);
  const allocations = getPayableInvoices(document, batch).map(
    ({ invoice, amount, storedPart }) => ({
      invoiceId: invoice.id,
      amount: storedParts.length > 0 ? (storedPart?.amount ?? 0) : amount,
    }),
  );
  const { date = today, method = getLastUsedMethod(document), note = '' } = storedParts[0] ?? {};
  const tip = sumBy(storedParts, (part) => part.tip);
  return { ...batch, amount: sumAmounts(allocations), tip, date, method, note, allocations };
}

function getAllocatedAmount(
  { allocations }: BatchInput,
  { invoice, amount: balance }: PayableInvoice,
): number {
  const amount = sumAmounts(allocations.filter(({ invoiceId }) => invoiceId === invoice.id));
  if (amount <= balance) return amount;
  const { number } = invoice;
  throw new DomainError(
    'allocationExceedsBalance',
    `amount (${amount}) exceeds balance (${balance}) of invoice ${number}`,
    { number, balance },
  );
}

/** Stores one payment for each invoice with a share, in place of the batch's earlier parts. */
export const recordBatchPayment: Rule<BatchInput> = (document, input, { now, createId }) => {
  const { batchId, amount, tip, date, method, note } = input;
  const storedParts = getBatchPayments(document.payments, batchId);
  for (const part of storedParts) assertTargetEditable(document, part);
  const payableInvoices = getPayableInvoices(document, input);
  assertPositivePayment(amount);
  assertWithinBalance(amount, sumAmounts(payableInvoices));
  assertNotFutureDate(date, now);

  const parts = payableInvoices
    .map((payable) => ({ ...payable, amount: getAllocatedAmount(input, payable) }))
    .filter((share) => share.amount > 0)
    .map(({ invoice, amount: partAmount, storedPart }, index): Payment => {
      const fields = { amount: partAmount, tip: index === 0 ? tip : 0, date, method, note };
      if (storedPart) return mergeChanges(storedPart, fields);
      return { id: createId(), invoiceId: invoice.id, jobId: null, batchId, ...fields };
    });
  const allocatedAmount = sumAmounts(parts);
  if (allocatedAmount !== amount) {
    throw new DomainError(
      'allocationMismatch',
      `allocatedAmount (${allocatedAmount}) differs from amount (${amount})`,
      { amount, allocatedAmount },
    );
  }
  if (parts.length === storedParts.length && parts.every((part) => storedParts.includes(part)))
    return document;

  const payments = [
    ...document.payments.filter((payment) => payment.batchId !== batchId),
    ...parts,
  ];
  return reconcileTargets({ ...document, payments }, [...storedParts, ...parts]);
};
