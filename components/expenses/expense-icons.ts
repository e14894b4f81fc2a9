import type { IconName } from '@/components/ui/Icon';
import type { ExpenseCategory } from '@/domain/schemas/expense';

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  disposal: 'trash-2',
  fuel: 'droplet',
  labor: 'users',
  repairs: 'tool',
  other: 'tag',
};
