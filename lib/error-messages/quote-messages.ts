import type { QuoteErrors } from '@/domain/errors/quote-errors';

import type { MessageTable } from './message-table';

export const quoteMessages: MessageTable<QuoteErrors> = {
  quoteConverted: () => 'This quote is already a job. Make the change on the job.',
  quoteExpired: () => 'This quote has expired. Give it a new date first.',
  quoteHasNoLines: () => 'Choose a load size or add a line first.',
  quoteNotConvertible: () => 'Only a sent or accepted quote can become a job.',
  quoteNotDraft: () => 'Only a draft can be deleted.',
};
