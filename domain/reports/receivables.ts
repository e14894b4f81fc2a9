import { calculateInvoiceBalance, getOpenInvoices } from '../billing/balances';
import { addDays } from '../dates';
import type { BusinessDocument } from '../schemas/document';
import { createFixedFigures, createRankedFigures } from './figures';

const AGE_BUCKETS = ['notDue', 'days1To30', 'days31To60', 'days61To90', 'over90Days'] as const;
export type AgeBucket = (typeof AGE_BUCKETS)[number];

/** The most days past due of each bucket but the last. */
const MAX_DAYS_PAST_DUE = [0, 30, 60, 90];

/** Groups today's open balances by days past due and by customer. Each sums to outstanding. */
export function calculateReceivables(document: BusinessDocument, today: string) {
  const earliestDueDates = MAX_DAYS_PAST_DUE.map((dayCount) => addDays(today, -dayCount));
  const entries = getOpenInvoices(document.invoices).map((invoice) => ({
    type: 'invoice' as const,
    recordId: invoice.id,
    date: invoice.issueDate,
    value: calculateInvoiceBalance(document, invoice),
    invoice,
  }));

  function getAgeBucket(dueDate: string): AgeBucket {
    return AGE_BUCKETS[earliestDueDates.findIndex((date) => dueDate >= date)] ?? 'over90Days';
  }

  return {
    owedByAge: createFixedFigures(AGE_BUCKETS, entries, ({ invoice }) =>
      getAgeBucket(invoice.dueDate),
    ),
    owedByCustomer: createRankedFigures(entries, ({ invoice }) => invoice.customerId),
  };
}
