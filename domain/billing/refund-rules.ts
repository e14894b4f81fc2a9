import { DomainError } from '../errors/domain-error';
import { assertNotInvoiced } from '../jobs/job-locks';
import { mergeChanges } from '../record-changes';
import { findRecord, getRecord, removeRecord, upsertRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Refund } from '../schemas/payment';
import { calculateInvoiceBalance } from './balances';
import { assertNotFutureDate } from './date-checks';
import { calculateNetAmount } from './ledger';
import { assertTargetEditable, reconcileTargets } from './ledger-changes';
import { findTargetInvoice, getTargetLedgers, type PaymentTarget } from './payment-targets';

/** Payments less the refunds already made. Tips are not refundable. */
export function calculateRefundableAmount(
  document: BusinessDocument,
  target: PaymentTarget,
): number {
  const netAmounts = getTargetLedgers(document, target).map(calculateNetAmount);
  return netAmounts.length > 0 ? Math.min(...netAmounts) : 0;
}

/** The largest amount that the refund with this id can have, whether it is stored or new. */
export function calculateRefundLimit(
  document: BusinessDocument,
  refund: PaymentTarget & { id: string },
): number {
  return (
    calculateRefundableAmount(document, refund) +
    (findRecord(document.refunds, refund.id)?.amount ?? 0)
  );
}

/** A full refund, by the method of the last payment. */
export function getNewRefundInput(
  document: BusinessDocument,
  target: PaymentTarget,
  today: string,
): Omit<Refund, 'id'> {
  const method = getTargetLedgers(document, target)[0]?.payments.at(-1)?.method ?? 'cash';
  return {
    ...target,
    amount: calculateRefundableAmount(document, target),
    date: today,
    method,
    note: '',
  };
}

/** Lowering a deposit refund raises the amount paid on the job's invoice. */
function assertReductionFitsBalance(
  document: BusinessDocument,
  refund: Refund,
  reduction: number,
): void {
  const invoice = findTargetInvoice(document, refund);
  if (!refund.jobId || !invoice || reduction <= calculateInvoiceBalance(document, invoice)) return;
  throw new DomainError(
    'refundReductionOverpays',
    `reduction (${reduction}) of refund ${refund.id} exceeds the balance of invoice ${invoice.number}`,
    {},
  );
}

/** Adds a refund on invoiceId or on the deposit of jobId. For a stored id it edits that refund. */
export const saveRefund: Rule<Refund> = (document, input, { now }) => {
  const { jobId, amount, date, method, note } = input;
  const storedRefund = findRecord(document.refunds, input.id);
  const refund = storedRefund ? mergeChanges(storedRefund, { amount, date, method, note }) : input;
  if (refund === storedRefund) return document;

  if (!storedRefund && jobId) assertNotInvoiced(getRecord(document.jobs, jobId));
  assertTargetEditable(document, refund);
  const refundableAmount = calculateRefundLimit(document, refund);
  if (amount > refundableAmount) {
    throw new DomainError(
      'refundExceedsPaid',
      `amount (${amount}) exceeds refundableAmount (${refundableAmount})`,
      { refundableAmount },
    );
  }
  if (storedRefund) assertReductionFitsBalance(document, refund, storedRefund.amount - amount);
  assertNotFutureDate(date, now);

  return reconcileTargets({ ...document, refunds: upsertRecord(document.refunds, refund) }, [
    refund,
  ]);
};

export const deleteRefund: Rule<{ refundId: string }> = (document, { refundId }) => {
  const refund = findRecord(document.refunds, refundId);
  if (!refund) return document;
  assertTargetEditable(document, refund);
  assertReductionFitsBalance(document, refund, refund.amount);
  return reconcileTargets({ ...document, refunds: removeRecord(document.refunds, refundId) }, [
    refund,
  ]);
};
