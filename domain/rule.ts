import type { BusinessDocument } from './schemas/document';

export interface RuleContext {
  now: Date;
  createId: () => string;
}

/** A pure state transition: returns the next document or throws a DomainError. */
export type Rule<Input> = (
  document: BusinessDocument,
  input: Input,
  context: RuleContext,
) => BusinessDocument;
