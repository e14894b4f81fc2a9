import { sumBy } from '../aggregation';
import { memoizeByIdentity } from '../memoize';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Job } from '../schemas/job';
import { compareByDueDate, compareByStart } from '../sorting';
import { createRecordSearch } from '../text/record-search';
import { getOpenInvoices, isInvoiceOverdue, sumInvoiceBalances } from './balances';

export type InvoiceFilter = 'unpaid' | 'overdue' | 'paid' | 'all';

const getUnpaidInvoices = memoizeByIdentity((invoices: readonly Invoice[]) =>
  [...getOpenInvoices(invoices)].sort(compareByDueDate),
);
const getAllInvoices = memoizeByIdentity((invoices: readonly Invoice[]) => [...invoices].reverse());
const getPaidInvoices = memoizeByIdentity((invoices: readonly Invoice[]) =>
  getAllInvoices(invoices).filter(({ status }) => status === 'paid'),
);

/** Earliest dueDate first. */
export function getOverdueInvoices(invoices: readonly Invoice[], today: string): Invoice[] {
  return getUnpaidInvoices(invoices).filter((invoice) => isInvoiceOverdue(invoice, today));
}

/** Open invoices are ordered by due date, and the other lists by the latest number first. */
export function filterInvoices(
  invoices: readonly Invoice[],
  filter: InvoiceFilter,
  today: string,
): readonly Invoice[] {
  switch (filter) {
    case 'unpaid':
      return getUnpaidInvoices(invoices);
    case 'overdue':
      return getOverdueInvoices(invoices, today);
    case 'paid':
      return getPaidInvoices(invoices);
    case 'all':
      return getAllInvoices(invoices);
  }
}

/** Matches by customer, number, bill-to name or PO number. */
export const searchInvoices = createRecordSearch<Invoice>(
  ({ number, billToName, poNumber }) => `${number} ${billToName} ${poNumber}`,
);

/** Sums the balances of an open list and the totals of any other. Void invoices are excluded. */
export function summarizeInvoices(
  document: BusinessDocument,
  invoices: readonly Invoice[],
  filter: InvoiceFilter,
) {
  if (filter === 'unpaid' || filter === 'overdue') {
    return { invoiceCount: invoices.length, amount: sumInvoiceBalances(document, invoices) };
  }
  const issuedInvoices = invoices.filter(({ status }) => status !== 'void');
  return {
    invoiceCount: issuedInvoices.length,
    amount: sumBy(issuedInvoices, ({ total }) => total),
  };
}

/** Completed jobs without an invoice, newest first. */
export const getUninvoicedJobs = memoizeByIdentity((jobs: readonly Job[]) =>
  jobs
    .filter(({ status, invoiceId }) => status === 'completed' && invoiceId === null)
    .sort((left, right) => compareByStart(right, left)),
);
