import { toDateString } from '../dates';
import { DomainError } from '../errors/domain-error';
import { getRecord, updateRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Quote, QuoteStatus } from '../schemas/quote';

export function isUnansweredStatus(status: QuoteStatus): boolean {
  return status === 'draft' || status === 'sent';
}

/** The stored status, or 'expired' for a draft or sent quote past its validUntil. */
export function getQuoteStatus({ status, validUntil }: Quote, today: string): QuoteStatus {
  return isUnansweredStatus(status) && today > validUntil ? 'expired' : status;
}

export function isConvertibleStatus(status: QuoteStatus): boolean {
  return status === 'sent' || status === 'accepted';
}

export function assertNotConverted({ number, status, jobId }: Quote): void {
  if (status === 'converted') {
    throw new DomainError('quoteConverted', `quote ${number} is converted to job ${jobId}`, {});
  }
}

function updateQuote(document: BusinessDocument, quoteId: string, changes: Partial<Quote>) {
  return { ...document, quotes: updateRecord(document.quotes, quoteId, changes) };
}

export interface QuoteStatusChange {
  quoteId: string;
  status: QuoteStatus;
}

/** Records the customer's answer, or restores the previous status for Undo. */
export const setQuoteStatus: Rule<QuoteStatusChange> = (document, { quoteId, status }, { now }) => {
  const quote = getRecord(document.quotes, quoteId);
  assertNotConverted(quote);
  if (status === 'accepted' && getQuoteStatus(quote, toDateString(now)) === 'expired') {
    const message = `validUntil (${quote.validUntil}) of quote ${quote.number} has passed`;
    throw new DomainError('quoteExpired', message, {});
  }
  return quote.status === status ? document : updateQuote(document, quoteId, { status });
};

/** Sending another copy of a quote that is not a draft leaves its status unchanged. */
export const markQuoteSent: Rule<string> = (document, quoteId) =>
  getRecord(document.quotes, quoteId).status === 'draft'
    ? updateQuote(document, quoteId, { status: 'sent' })
    : document;

export const markQuoteConverted: Rule<{ quoteId: string; jobId: string }> = (
  document,
  { quoteId, jobId },
  { now },
) => {
  const quote = getRecord(document.quotes, quoteId);
  if (quote.jobId === jobId) return document;
  assertNotConverted(quote);
  const status = getQuoteStatus(quote, toDateString(now));
  if (!isConvertibleStatus(status)) {
    const message = `status (${status}) of quote ${quote.number} is neither sent nor accepted`;
    throw new DomainError('quoteNotConvertible', message, {});
  }
  return updateQuote(document, quoteId, { status: 'converted', jobId });
};
