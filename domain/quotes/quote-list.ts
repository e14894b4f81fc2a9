import { sumBy } from '../aggregation';
import { memoizeByIdentity } from '../memoize';
import type { BusinessDocument } from '../schemas/document';
import type { Quote, QuoteStatus } from '../schemas/quote';
import { compareStrings } from '../sorting';
import { createRecordSearch } from '../text/record-search';
import { calculateTotals } from '../totals';
import { getQuoteStatus } from './quote-status';

export type QuoteFilter = QuoteStatus | 'all';

const searchQuotes = createRecordSearch<Quote>(({ number }) => number);

const getSortedQuotes = memoizeByIdentity((quotes: readonly Quote[]) =>
  [...quotes].sort((left, right) => compareStrings(left.createdAt, right.createdAt)).reverse(),
);

function filterQuotes(quotes: readonly Quote[], filter: QuoteFilter, today: string) {
  if (filter === 'all') return quotes;
  return quotes.filter((quote) => getQuoteStatus(quote, today) === filter);
}

/** Returns the quotes that match filter and query (customer name or number), newest first. */
export function listQuotes(
  { quotes, customers }: Pick<BusinessDocument, 'quotes' | 'customers'>,
  { filter, query, today }: { filter: QuoteFilter; query: string; today: string },
): readonly Quote[] {
  return filterQuotes(searchQuotes(getSortedQuotes(quotes), customers, query), filter, today);
}

/** The count and total of the sent quotes that have no answer and have not expired. */
export function summarizeSentQuotes(quotes: readonly Quote[], today: string) {
  const sentQuotes = filterQuotes(quotes, 'sent', today);
  return {
    quoteCount: sentQuotes.length,
    total: sumBy(sentQuotes, (quote) => calculateTotals(quote).total),
  };
}
