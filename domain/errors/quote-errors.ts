import type { NoDetails } from './common-errors';

export interface QuoteErrors {
  quoteConverted: NoDetails;
  quoteExpired: NoDetails;
  quoteHasNoLines: NoDetails;
  quoteNotConvertible: NoDetails;
  quoteNotDraft: NoDetails;
}
