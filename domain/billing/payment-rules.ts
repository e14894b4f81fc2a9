import type * as z from 'zod';

import { DomainError } from '../errors/domain-error';
import { assertNotInvoiced } from '../jobs/job-locks';
import { mergeChanges } from '../record-changes';
import { findRecord, getRecord, upsertRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';
import { paymentSchema } from '../schemas/payment';
import { calculateTotals } from '../totals';
import { calculateInvoiceBalance, calculateNetDeposit } from './balances';
import { assertNotFutureDate } from './date-checks';
import { assertTargetEditable, reconcileTargets } from './ledger-changes';
import { getPaymentParts } from './payment-lists';
import { getLastUsedMethod } from './payment-methods';
import { findTargetInvoice, type PaymentTarget } from './payment-targets';

export const paymentInputSchema = paymentSchema.omit({ batchId: true });
export type PaymentInput = z.infer<typeof paymentInputSchema>;

/** The invoice's balance, or for a job without an invoice its total less the net deposit. */
export function calculateTargetBalance(document: BusinessDocument, target: PaymentTarget): number {
  const invoice = findTargetInvoice(document, target);
  if (invoice) return calculateInvoiceBalance(document, invoice);
  const job = findRecord(document.jobs, target.jobId);
  return job ? Math.max(0, calculateTotals(job).total - calculateNetDeposit(document, job.id)) : 0;
}

/** job must have no invoice. */
export function canAcceptDeposit(document: BusinessDocument, job: Job): boolean {
  const balance = calculateTargetBalance(document, { invoiceId: null, jobId: job.id });
  return job.status !== 'cancelled' && balance > 0;
}

/** The largest amount that the payment with this id can have, whether it is stored or new. */
export function calculatePaymentLimit(
  document: BusinessDocument,
  payment: PaymentTarget & { id: string },
): number {
  return (
    calculateTargetBalance(document, payment) +
    (findRecord(document.payments, payment.id)?.amount ?? 0)
  );
}

/** The whole balance of an invoice, or no amount for a deposit, by the last-used method. */
export function getNewPaymentInput(
  document: BusinessDocument,
  target: PaymentTarget,
  today: string,
) {
  const amount = target.jobId ? undefined : calculateTargetBalance(document, target);
  return { ...target, amount, tip: 0, date: today, method: getLastUsedMethod(document), note: '' };
}

export function assertPositivePayment(amount: number): void {
  if (amount > 0) return;
  throw new DomainError('paymentNotPositive', `amount (${amount}) is not positive`, {});
}

export function assertWithinBalance(amount: number, balance: number): void {
  if (amount <= balance) return;
  throw new DomainError(
    'paymentExceedsBalance',
    `amount (${amount}) exceeds balance (${balance})`,
    { balance },
  );
}

/** Adds a payment on invoiceId or a deposit on jobId. For a stored id it edits that payment. */
export const recordPayment: Rule<PaymentInput> = (document, input, { now }) => {
  const { jobId, amount, tip, date, method, note } = input;
  const storedPayment = findRecord(document.payments, input.id);
  const payment = storedPayment
    ? mergeChanges(storedPayment, { amount, tip, date, method, note })
    : { ...input, batchId: null };
  if (payment === storedPayment) return document;

  if (payment.batchId) {
    throw new DomainError(
      'paymentInBatch',
      `payment ${payment.id} is in batch ${payment.batchId}`,
      {},
    );
  }
  if (!storedPayment && jobId) assertNotInvoiced(getRecord(document.jobs, jobId));
  assertTargetEditable(document, payment);
  // A deposit that was converted to a tip in full keeps its zero amount.
  if (storedPayment?.amount !== 0) assertPositivePayment(amount);
  assertWithinBalance(amount, calculatePaymentLimit(document, payment));
  assertNotFutureDate(date, now);

  return reconcileTargets({ ...document, payments: upsertRecord(document.payments, payment) }, [
    payment,
  ]);
};

/** Deletes the payment with every other part of its batch. */
export const deletePayment: Rule<{ paymentId: string }> = (document, { paymentId }) => {
  const payment = findRecord(document.payments, paymentId);
  if (!payment) return document;
  const parts = getPaymentParts(document.payments, payment);
  const payments = document.payments.filter((candidate) => !parts.includes(candidate));
  return reconcileTargets({ ...document, payments }, parts);
};

/** Keeps the sum of amount and tip. Null when there is no excess over limit, or nothing to pay. */
export function moveExcessToTip(
  { amount, tip }: Pick<PaymentInput, 'amount' | 'tip'>,
  limit: number,
) {
  const nextTip = tip + amount - limit;
  return limit > 0 && amount > limit && nextTip > 0 ? { amount: limit, tip: nextTip } : null;
}
