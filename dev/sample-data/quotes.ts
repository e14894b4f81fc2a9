import { DEFAULT_QUOTE_VALIDITY_DAYS } from '@/constants/defaults';
import { formatDocumentNumber, QUOTE_PREFIX } from '@/domain/numbering';
import type { Job } from '@/domain/schemas/job';
import type { Quote, QuoteStatus } from '@/domain/schemas/quote';
import { compareStrings } from '@/domain/sorting';

import type { SampleContext } from './context';
import { addCustomer } from './customers';
import { createPricing } from './pricing';

type QuoteSource = Pick<
  Job,
  'customerId' | 'address' | 'lines' | 'discount' | 'taxRatePct' | 'taxExempt'
>;

/** A sent quote is about to expire after 28 days, and has expired after 36. */
const RECENT_QUOTES: { dayOffset: number; status: QuoteStatus }[] = [
  { dayOffset: -36, status: 'sent' },
  { dayOffset: -28, status: 'sent' },
  { dayOffset: -8, status: 'declined' },
  { dayOffset: -4, status: 'accepted' },
  { dayOffset: -2, status: 'sent' },
  { dayOffset: -1, status: 'draft' },
];

function addQuote(
  { document, random, getDate, getPastInstant }: SampleContext,
  { customerId, address, lines, discount, taxRatePct, taxExempt }: QuoteSource,
  dayOffset: number,
  state: Pick<Quote, 'status' | 'jobId'>,
): Quote {
  const quote = {
    id: random.createId(),
    number: '',
    customerId,
    lines,
    discount,
    taxRatePct,
    notes: random.nextBoolean(0.3) ? 'Includes loading, disposal and a sweep-up.' : '',
    validUntil: getDate(dayOffset + DEFAULT_QUOTE_VALIDITY_DAYS),
    ...state,
    createdAt: getPastInstant(dayOffset),
    address,
    taxExempt,
    signature: null,
  };
  document.quotes.push(quote);
  return quote;
}

export function addConvertedQuote(context: SampleContext, job: Job, jobDayOffset: number): void {
  const dayOffset = Math.min(jobDayOffset - 3, -1);
  job.quoteId = addQuote(context, job, dayOffset, { status: 'converted', jobId: job.id }).id;
}

/** Adds a new customer with a quote that has no job. */
export function addUnconvertedQuote(
  context: SampleContext,
  dayOffset: number,
  status: QuoteStatus,
): void {
  const customer = addCustomer(context, dayOffset, {
    archived: status === 'declined' && dayOffset < -60,
  });
  const source = { customerId: customer.id, address: '', ...createPricing(context, customer) };
  addQuote(context, source, dayOffset, { status, jobId: null });
}

export function addRecentQuotes(context: SampleContext): void {
  for (const { dayOffset, status } of RECENT_QUOTES) {
    addUnconvertedQuote(context, dayOffset, status);
  }
}

export function assignQuoteNumbers({ document }: SampleContext): void {
  document.quotes.sort((left, right) => compareStrings(left.createdAt, right.createdAt));
  for (const quote of document.quotes) {
    quote.number = formatDocumentNumber(QUOTE_PREFIX, document.profile.nextQuoteNo++);
  }
}
