import { sumAmounts, sumBy } from '../aggregation';
import {
  getCustomerInvoices,
  getInvoicePayments,
  getInvoiceRefunds,
  getJobDepositRefunds,
} from '../indexes';
import { memoizeByIdentity } from '../memoize';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import { calculateNetAmount, getDepositLedger } from './ledger';

/** Deposits less deposit refunds. */
export function calculateNetDeposit(document: BusinessDocument, jobId: string): number {
  return calculateNetAmount(getDepositLedger(document, jobId));
}

/** Payments, with deposits net of their refunds. An invoice refund does not reduce this amount. */
export function calculatePaidAmount(document: BusinessDocument, invoice: Invoice): number {
  const depositRefunds = invoice.jobId ? getJobDepositRefunds(document.refunds, invoice.jobId) : [];
  return sumAmounts(getInvoicePayments(document.payments, invoice.id)) - sumAmounts(depositRefunds);
}

/** Excludes the refunds of a deposit, which calculatePaidAmount subtracts. */
export function calculateRefundedAmount({ refunds }: BusinessDocument, invoice: Invoice): number {
  return sumAmounts(getInvoiceRefunds(refunds, invoice.id));
}

/** True while the invoice has a balance to collect. */
export function isInvoiceOpen(invoice: Invoice): boolean {
  return (invoice.status === 'unpaid' || invoice.status === 'partial') && !invoice.writeOff;
}

export function isInvoiceOverdue(invoice: Invoice, today: string): boolean {
  return isInvoiceOpen(invoice) && today > invoice.dueDate;
}

export const getOpenInvoices = memoizeByIdentity((invoices: readonly Invoice[]) =>
  invoices.filter(isInvoiceOpen),
);

/** total − payments − write-off. A write-off always covers the whole remainder. */
export function calculateInvoiceBalance(document: BusinessDocument, invoice: Invoice): number {
  return isInvoiceOpen(invoice) ? invoice.total - calculatePaidAmount(document, invoice) : 0;
}

export function sumInvoiceBalances(
  document: BusinessDocument,
  invoices: readonly Invoice[],
): number {
  return sumBy(invoices, (invoice) => calculateInvoiceBalance(document, invoice));
}

export function calculateOutstandingBalance(document: BusinessDocument): number {
  return sumInvoiceBalances(document, getOpenInvoices(document.invoices));
}

export function calculateCustomerBalance(document: BusinessDocument, customerId: string): number {
  const openInvoices = getCustomerInvoices(getOpenInvoices(document.invoices), customerId);
  return sumInvoiceBalances(document, openInvoices);
}
