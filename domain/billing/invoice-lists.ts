import { getOpenInvoices, isInvoiceOverdue, sumInvoiceBalances } from '../balances';
import { memoizeByIdentity } from '../memoize';
import { compareStrings, findRecord, sumBy } from '../records';
import type { Customer } from '../schemas/customer';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Job } from '../schemas/job';
import { createTextMatcher, normalizeText } from '../text-search';

export type InvoiceFilter = 'unpaid' | 'overdue' | 'paid' | 'all';

const getUnpaidInvoices = memoizeByIdentity((invoices: readonly Invoice[]) =>
  [...getOpenInvoices(invoices)].sort((left, right) => compareStrings(left.dueDate, right.dueDate)),
);
const getAllInvoices = memoizeByIdentity((invoices: readonly Invoice[]) => [...invoices].reverse());
const getPaidInvoices = memoizeByIdentity((invoices: readonly Invoice[]) =>
  getAllInvoices(invoices).filter(({ status }) => status === 'paid'),
);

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
      return getUnpaidInvoices(invoices).filter((invoice) => isInvoiceOverdue(invoice, today));
    case 'paid':
      return getPaidInvoices(invoices);
    case 'all':
      return getAllInvoices(invoices);
  }
}

const getSearchTextLookup = memoizeByIdentity((customers: readonly Customer[]) =>
  memoizeByIdentity((invoices: readonly Invoice[]) =>
    invoices.map(({ number, customerId, billToName, poNumber }) =>
      normalizeText(
        `${number} ${findRecord(customers, customerId)?.name ?? ''} ${billToName} ${poNumber}`,
      ),
    ),
  ),
);

/** Matches by number, customer, bill-to name or PO number. Keeps the order. */
export function searchInvoices(
  invoices: readonly Invoice[],
  customers: readonly Customer[],
  query: string,
): readonly Invoice[] {
  if (query.trim() === '') return invoices;
  const searchTexts = getSearchTextLookup(customers)(invoices);
  const matchesQuery = createTextMatcher(query);
  return invoices.filter((_invoice, index) => matchesQuery(searchTexts[index] ?? ''));
}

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
    .sort((left, right) => compareStrings(right.start, left.start)),
);
