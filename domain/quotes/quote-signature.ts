import { toDateString } from '../dates';
import { updateRecord } from '../records';
import type { Rule } from '../rule';
import type { LineItem } from '../schemas/fields';
import type { Quote, Signature } from '../schemas/quote';
import type { QuoteInput } from './quote-input';
import { setQuoteStatus } from './quote-status';

function isSameLine(left: LineItem, right: LineItem | undefined): boolean {
  return (
    left.description === right?.description &&
    left.qty === right.qty &&
    left.unit === right.unit &&
    left.unitPrice === right.unitPrice
  );
}

/** A signature is valid only for the customer, lines, discount and tax rate that were signed. */
export function invalidatesSignature(quote: Quote, input: QuoteInput): boolean {
  const isSameOffer =
    quote.customerId === input.customerId &&
    quote.discount === input.discount &&
    quote.taxRatePct === input.taxRatePct &&
    quote.lines.length === input.lines.length &&
    quote.lines.every((line, index) => isSameLine(line, input.lines[index]));
  return quote.signature !== null && !isSameOffer;
}

interface SignatureInput extends Pick<Signature, 'name' | 'imageUri'> {
  quoteId: string;
}

/** Accepts the quote, and copies the profile's terms so that later edits do not alter them. */
export const signQuote: Rule<SignatureInput> = (document, { quoteId, name, imageUri }, context) => {
  const { quotes } = setQuoteStatus(document, { quoteId, status: 'accepted' }, context);
  const date = toDateString(context.now);
  const signature = { name, imageUri, date, terms: document.profile.quoteTerms };
  return { ...document, quotes: updateRecord(quotes, quoteId, { signature }) };
};
