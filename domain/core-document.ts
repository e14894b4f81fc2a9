import type { BusinessDocument } from './schemas/document';

type OptionalField = 'priceList' | 'refunds' | 'expenses';

/** A document that may omit the top-level fields for which documentSchema has a default. */
export type CoreDocument = Omit<BusinessDocument, OptionalField> &
  Partial<Pick<BusinessDocument, OptionalField>>;

/** Applies those defaults without the cost of validating every record. */
export function completeDocument(document: CoreDocument): BusinessDocument {
  return { priceList: null, refunds: [], expenses: [], ...document };
}
