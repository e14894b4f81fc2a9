import type { Expense, ExpenseCategory } from '../schemas/expense';

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  disposal: 'Dump fee',
  fuel: 'Fuel',
  labor: 'Labor',
  repairs: 'Repairs',
  other: 'Other',
};

export function getExpenseTitle({ category, disposal }: Expense): string {
  return disposal?.shares.length ? 'Dump run' : EXPENSE_CATEGORY_LABELS[category];
}
