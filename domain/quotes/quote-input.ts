import type * as z from 'zod';

import { DEFAULT_QUOTE_VALIDITY_DAYS } from '@/constants/defaults';

import { getDefaultTax } from '../customers/customer-terms';
import { addDays } from '../dates';
import { DomainError } from '../errors/domain-error';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import { type Quote, quoteSchema } from '../schemas/quote';

/** The fields of a quote that its editor changes. */
export const quoteInputSchema = quoteSchema.pick({
  customerId: true,
  lines: true,
  discount: true,
  taxRatePct: true,
  taxExempt: true,
  address: true,
  validUntil: true,
  notes: true,
});
export type QuoteInput = z.infer<typeof quoteInputSchema>;

export function getDefaultValidUntil(today: string): string {
  return addDays(today, DEFAULT_QUOTE_VALIDITY_DAYS);
}

export function getNewQuoteInput(
  { profile, customers }: BusinessDocument,
  { customerId, today }: { customerId: string; today: string },
): QuoteInput {
  return {
    customerId,
    lines: [],
    discount: 0,
    ...getDefaultTax(profile, findRecord(customers, customerId)),
    address: '',
    validUntil: getDefaultValidUntil(today),
    notes: '',
  };
}

export function toQuoteInput(quote: Quote): QuoteInput {
  return quoteInputSchema.parse(quote);
}

/** A draft may be saved without lines, but it cannot be shown to the customer. */
export function assertHasLines({ lines }: QuoteInput): void {
  if (lines.length === 0) throw new DomainError('quoteHasNoLines', 'lines is empty', {});
}
