import type { IconName } from '@/components/ui/Icon';
import { EXPENSE_CATEGORY_LABELS } from '@/domain/expenses/expense-labels';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/schemas/expense';

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  disposal: 'trash-2',
  fuel: 'droplet',
  labor: 'users',
  repairs: 'tool',
  other: 'tag',
};

export const EXPENSE_CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({
  value,
  label: EXPENSE_CATEGORY_LABELS[value],
  icon: EXPENSE_ICONS[value],
}));
