import { sumAmounts } from '../aggregation';
import {
  getCustomerInvoices,
  getCustomerJobs,
  getInvoicePayments,
  getInvoiceRefunds,
  getJobDepositRefunds,
  getJobDeposits,
} from '../indexes';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Payment, Refund } from '../schemas/payment';

export interface Ledger {
  payments: readonly Payment[];
  refunds: readonly Refund[];
}

/** Money received or returned. */
export type LedgerEntry = Payment | Refund;

export function isPayment(entry: LedgerEntry): entry is Payment {
  return 'tip' in entry;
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

export function getCustomerLedger(document: BusinessDocument, customerId: string): Ledger {
  const ledgers = [
    ...getCustomerInvoices(document.invoices, customerId).map((invoice) =>
      getInvoiceLedger(document, invoice),
    ),
    ...getCustomerJobs(document.jobs, customerId)
      .filter((job) => job.invoiceId === null)
      .map((job) => getDepositLedger(document, job.id)),
  ];
  return {
    payments: ledgers.flatMap(({ payments }) => payments),
    refunds: ledgers.flatMap(({ refunds }) => refunds),
  };
}

export function filterLedger(
  { payments, refunds }: Ledger,
  isIncluded: (entry: LedgerEntry) => boolean,
): Ledger {
  return { payments: payments.filter(isIncluded), refunds: refunds.filter(isIncluded) };
}

/** Payments less refunds. Tips are excluded. */
export function calculateNetAmount({ payments, refunds }: Ledger): number {
  return sumAmounts(payments) - sumAmounts(refunds);
}
