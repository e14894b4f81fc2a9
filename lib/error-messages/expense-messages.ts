import type { ExpenseErrors } from '@/domain/errors/expense-errors';

import type { MessageTable } from './message-table';

export const expenseMessages: MessageTable<ExpenseErrors> = {};
