import { addDays, type DateRange, toDateString, toInstant } from '../dates';
import { getQuoteStatus } from '../quotes/quote-status';
import type { Quote, QuoteStatus } from '../schemas/quote';
import { createFixedFigures, getFigure, type ReportFigure, sumValues } from './figures';
import { calculatePercent } from './proportion';

const QUOTE_OUTCOMES = ['won', 'open', 'lost'] as const;
export type QuoteOutcome = (typeof QUOTE_OUTCOMES)[number];

const OUTCOMES_BY_STATUS: Record<QuoteStatus, QuoteOutcome> = {
  accepted: 'won',
  converted: 'won',
  draft: 'open',
  sent: 'open',
  declined: 'lost',
  expired: 'lost',
};

/** Counts the quotes created in range by their state today. Drafts were never offered. */
export function calculateQuoteOutcomes(
  quotes: readonly Quote[],
  range: DateRange,
  today: string,
): ReportFigure<QuoteOutcome>[] {
  const startTime = toInstant(range.from).getTime();
  const endTime = toInstant(addDays(range.to, 1)).getTime();
  const entries = quotes
    .filter(({ status, createdAt }) => {
      const createdTime = Date.parse(createdAt);
      return status !== 'draft' && createdTime >= startTime && createdTime < endTime;
    })
    .map((quote) => ({
      type: 'quote' as const,
      recordId: quote.id,
      date: toDateString(new Date(quote.createdAt)),
      value: 1,
      outcome: OUTCOMES_BY_STATUS[getQuoteStatus(quote, today)],
    }));
  return createFixedFigures(QUOTE_OUTCOMES, entries, ({ outcome }) => outcome);
}

export function summarizeQuoteOutcomes(figures: readonly ReportFigure<QuoteOutcome>[]) {
  const wonCount = getFigure(figures, 'won').value;
  const quoteCount = sumValues(figures);
  return { wonCount, quoteCount, wonPercent: calculatePercent(wonCount, quoteCount) };
}
