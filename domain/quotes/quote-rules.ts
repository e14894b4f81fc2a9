import { isExemptSale } from '../customers/customer-terms';
import { toDateString } from '../dates';
import { DomainError } from '../errors/domain-error';
import { formatDocumentNumber, QUOTE_PREFIX } from '../numbering';
import { mergeChanges } from '../record-changes';
import { findRecord, getRecord, removeRecord, upsertRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Quote } from '../schemas/quote';
import { assertValidPricing } from '../totals';
import { getNewQuoteInput, type QuoteInput } from './quote-input';
import { invalidatesSignature } from './quote-signature';
import { assertNotConverted } from './quote-status';

type IdentifiedInput = QuoteInput & { id: string };

function addQuote(document: BusinessDocument, input: IdentifiedInput, now: Date) {
  const { profile, quotes } = document;
  const quote: Quote = {
    ...input,
    number: formatDocumentNumber(QUOTE_PREFIX, profile.nextQuoteNo),
    status: 'draft',
    jobId: null,
    createdAt: now.toISOString(),
    signature: null,
  };
  return {
    ...document,
    profile: { ...profile, nextQuoteNo: profile.nextQuoteNo + 1 },
    quotes: [...quotes, quote],
  };
}

function editQuote(quote: Quote, input: QuoteInput): Quote {
  // The customer has not seen the new prices, so the quote is a draft again.
  if (invalidatesSignature(quote, input))
    return { ...quote, ...input, signature: null, status: 'draft' };
  // An imported backup may store 'expired', which would otherwise override a later validUntil.
  const isExtended = quote.status === 'expired' && input.validUntil > quote.validUntil;
  return isExtended ? { ...quote, ...input, status: 'sent' } : mergeChanges(quote, input);
}

/** Adds a draft with the next number, or updates the quote that has input.id. */
export const saveQuote: Rule<IdentifiedInput> = (document, input, { now }) => {
  assertValidPricing(input);
  const fields = {
    ...input,
    taxExempt: isExemptSale(input, getRecord(document.customers, input.customerId)),
  };
  const quote = findRecord(document.quotes, input.id);
  if (!quote) return addQuote(document, fields, now);

  assertNotConverted(quote);
  const nextQuote = editQuote(quote, fields);
  if (nextQuote === quote) return document;
  return { ...document, quotes: upsertRecord(document.quotes, nextQuote) };
};

/** The copy is a new draft: it keeps the prices, and takes the current tax rate and a new date. */
export const duplicateQuote: Rule<{ quoteId: string; copyId: string }> = (
  document,
  { quoteId, copyId },
  { now },
) => {
  if (findRecord(document.quotes, copyId)) return document;
  const { customerId, lines, discount, address, notes } = getRecord(document.quotes, quoteId);
  const defaults = getNewQuoteInput(document, { customerId, today: toDateString(now) });
  const input = { ...defaults, id: copyId, lines, discount, address, notes };
  assertValidPricing(input);
  return addQuote(document, input, now);
};

/** Leaves nextQuoteNo unchanged, so the draft's number is never reused. */
export const deleteQuote: Rule<string> = (document, quoteId) => {
  const quote = findRecord(document.quotes, quoteId);
  if (!quote) return document;
  if (quote.status !== 'draft') {
    const message = `status (${quote.status}) of quote ${quote.number} is not draft`;
    throw new DomainError('quoteNotDraft', message, {});
  }
  return { ...document, quotes: removeRecord(document.quotes, quoteId) };
};
