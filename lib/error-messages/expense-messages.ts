import type { ExpenseErrors } from '@/domain/errors/expense-errors';

import type { MessageTable } from './message-table';

export const expenseMessages: MessageTable<ExpenseErrors> = {
  sharesDifferFromAmount: ({ amount, shareSum }, { formatAmount }) =>
    `The shares add up to ${formatAmount(shareSum)}, but the amount is ${formatAmount(amount)}.`,
};
