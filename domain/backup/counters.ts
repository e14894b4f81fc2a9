import { formatDocumentNumber, QUOTE_PREFIX } from '../numbering';
import type { BusinessDocument } from '../schemas/document';
import type { BusinessProfile } from '../schemas/profile';

export type Counters = Pick<BusinessProfile, 'nextInvoiceNo' | 'nextQuoteNo'>;

/** A longer run of digits cannot have come from a counter that has a successor. */
const COUNTER_PATTERN = /^\d{4,8}$/;

function getCounterAfter(records: readonly { number: string }[], prefix: string): number {
  let highestCounter = 0;
  for (const { number } of records) {
    const digits = number.startsWith(prefix) ? number.slice(prefix.length) : '';
    if (COUNTER_PATTERN.test(digits)) highestCounter = Math.max(highestCounter, Number(digits));
  }
  return highestCounter + 1;
}

/** Raises the counters of document to knownCounters, and past the numbers of its own records. */
export function raiseCounters(
  document: BusinessDocument,
  knownCounters: readonly Counters[],
): BusinessDocument {
  const { profile, invoices, quotes } = document;
  const getHighest = (name: keyof Counters) =>
    Math.max(profile[name], ...knownCounters.map((counters) => counters[name]));
  // A counter that follows the last invoice is intact, and `INV-2026` + `0012` must not raise it.
  const lastDigits = formatDocumentNumber('', profile.nextInvoiceNo - 1);
  const isCounterIntact = invoices.at(-1)?.number.endsWith(lastDigits);
  const nextInvoiceNo = Math.max(
    getHighest('nextInvoiceNo'),
    isCounterIntact ? 0 : getCounterAfter(invoices, profile.invoicePrefix),
  );
  const nextQuoteNo = Math.max(getHighest('nextQuoteNo'), getCounterAfter(quotes, QUOTE_PREFIX));
  return { ...document, profile: { ...profile, nextInvoiceNo, nextQuoteNo } };
}
