import { MAX_AMOUNT, MAX_LINE_COUNT } from '@/constants/limits';
import type { CommonErrors } from '@/domain/errors/common-errors';

import type { MessageTable } from './message-table';

export const commonMessages: MessageTable<CommonErrors> = {
  recordNotFound: () => 'That record is no longer here.',
  discountExceedsSubtotal: ({ subtotal }, { formatAmount }) =>
    `The discount can’t be more than the ${formatAmount(subtotal)} subtotal.`,
  totalTooLarge: (_details, { formatAmount }) =>
    `The total can’t be more than ${formatAmount(MAX_AMOUNT)}.`,
  tooManyLines: () => `You can have up to ${MAX_LINE_COUNT} lines.`,
  customerHasHistory: () => 'This customer has jobs or invoices. Archive them instead.',
  saveFailed: () => 'Could not save. Check that your phone has free space, then try again.',
};
