import { calculateNetAmount, getCustomerLedger } from '../billing/ledger';
import { getCustomerPayments } from '../billing/payment-lists';
import { getCustomerInvoices, getCustomerJobs, getCustomerQuotes } from '../indexes';
import type { BusinessDocument } from '../schemas/document';
import { compareByStart } from '../sorting';

export type HistoryKind = 'jobs' | 'payments' | 'invoices' | 'quotes';

/** The customer's records of one kind, newest first. */
export function listCustomerHistory(
  document: BusinessDocument,
  customerId: string,
  kind: HistoryKind,
) {
  switch (kind) {
    case 'jobs':
      return [...getCustomerJobs(document.jobs, customerId)]
        .sort((left, right) => compareByStart(right, left))
        .map((record) => ({ kind, record }));
    case 'payments':
      return getCustomerPayments(document, customerId).map((record) => ({ kind, record }));
    case 'invoices':
      return getCustomerInvoices(document.invoices, customerId)
        .map((record) => ({ kind, record }))
        .reverse();
    case 'quotes':
      return getCustomerQuotes(document.quotes, customerId)
        .map((record) => ({ kind, record }))
        .reverse();
  }
}

export type HistoryEntry = ReturnType<typeof listCustomerHistory>[number];

/** Payments and deposits less refunds. Tips are excluded. */
export function calculatePaidToDate(document: BusinessDocument, customerId: string): number {
  return calculateNetAmount(getCustomerLedger(document, customerId));
}
