import {
  getInvoicePayments,
  getInvoiceRefunds,
  getJobDepositRefunds,
  getJobDeposits,
} from '../indexes';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Payment, Refund } from '../schemas/payment';

/** What a payment or refund applies to: an invoice, or the deposit of a job when jobId is set. */
export type PaymentTarget = Pick<Payment, 'invoiceId' | 'jobId'>;

export interface Ledger {
  payments: readonly Payment[];
  refunds: readonly Refund[];
}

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

export function getDepositLedger({ payments, refunds }: BusinessDocument, jobId: string): Ledger {
  return {
    payments: getJobDeposits(payments, jobId),
    refunds: getJobDepositRefunds(refunds, jobId),
  };
}

/** Includes the deposits of the invoice's job and their refunds. */
export function getInvoiceLedger(
  { payments, refunds }: BusinessDocument,
  invoice: Invoice,
): Ledger {
  const depositRefunds = invoice.jobId ? getJobDepositRefunds(refunds, invoice.jobId) : [];
  return {
    payments: getInvoicePayments(payments, invoice.id),
    refunds: [...depositRefunds, ...getInvoiceRefunds(refunds, invoice.id)],
  };
}

/** An invoiced deposit is in two ledgers: that of its job and that of the invoice. */
export function getTargetLedgers(document: BusinessDocument, target: PaymentTarget): Ledger[] {
  const invoice = findTargetInvoice(document, target);
  return [
    ...(target.jobId ? [getDepositLedger(document, target.jobId)] : []),
    ...(invoice ? [getInvoiceLedger(document, invoice)] : []),
  ];
}
