import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Payment } from '../schemas/payment';
import { getDepositLedger, getInvoiceLedger, type Ledger } from './ledger';

/** What a payment or refund applies to: an invoice, or the deposit of a job when jobId is set. */
export type PaymentTarget = Pick<Payment, 'invoiceId' | 'jobId'>;

export function toPaymentTarget({
  invoiceId = null,
  jobId = null,
}: Partial<PaymentTarget>): PaymentTarget {
  return { invoiceId, jobId };
}

/** Undefined for the deposit of a job that has no invoice yet. */
export function findTargetInvoice(
  { invoices, jobs }: BusinessDocument,
  { invoiceId, jobId }: PaymentTarget,
): Invoice | undefined {
  return findRecord(invoices, invoiceId ?? findRecord(jobs, jobId)?.invoiceId);
}

export function findTargetCustomerId(document: BusinessDocument, target: PaymentTarget) {
  return (findTargetInvoice(document, target) ?? findRecord(document.jobs, target.jobId))
    ?.customerId;
}

/** An invoiced deposit is in two ledgers: that of its job and that of the invoice. */
export function getTargetLedgers(document: BusinessDocument, target: PaymentTarget): Ledger[] {
  const invoice = findTargetInvoice(document, target);
  return [
    ...(target.jobId ? [getDepositLedger(document, target.jobId)] : []),
    ...(invoice ? [getInvoiceLedger(document, invoice)] : []),
  ];
}
