import { memoizeByIdentity } from '../memoize';
import { compareStrings, sumBy } from '../records';
import type { Customer } from '../schemas/customer';
import type { Quote, QuoteStatus } from '../schemas/quote';
import { createTextMatcher, getNormalizedName } from '../text-search';
import { calculateTotals } from '../totals';
import { getQuoteStatus } from './quote-status';

export type QuoteFilter = QuoteStatus | 'all';

const sortNewestFirst = memoizeByIdentity((quotes: readonly Quote[]) =>
  quotes
    .slice()
    .sort((left, right) => compareStrings(left.createdAt, right.createdAt))
    .reverse(),
);

/** Returns the quotes that have the status on today, newest first. */
export function listQuotes(quotes: readonly Quote[], filter: QuoteFilter, today: string): Quote[] {
  const sortedQuotes = sortNewestFirst(quotes);
  if (filter === 'all') return sortedQuotes;
  return sortedQuotes.filter((quote) => getQuoteStatus(quote, today) === filter);
}

/** Matches by customer name or quote number, ignoring case and accents. Keeps the order. */
export function searchQuotes(quotes: Quote[], customers: readonly Customer[], query: string) {
  const numberQuery = query.trim().toUpperCase();
  if (numberQuery === '') return quotes;
  const matchesName = createTextMatcher(query);
  const customerIds = new Set<string>();
  for (const customer of customers) {
    if (matchesName(getNormalizedName(customer))) customerIds.add(customer.id);
  }
  return quotes.filter(
    ({ customerId, number }) => customerIds.has(customerId) || number.includes(numberQuery),
  );
}

/** The count and total of the sent quotes that have no answer and have not expired. */
export function summarizeSentQuotes(quotes: readonly Quote[], today: string) {
  const sentQuotes = listQuotes(quotes, 'sent', today);
  return {
    quoteCount: sentQuotes.length,
    total: sumBy(sentQuotes, (quote) => calculateTotals(quote).total),
  };
}
