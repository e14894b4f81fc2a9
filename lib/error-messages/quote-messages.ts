import type { QuoteErrors } from '@/domain/errors/quote-errors';

import type { MessageTable } from './message-table';

export const quoteMessages: MessageTable<QuoteErrors> = {};
