import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { useField } from '@/components/ui/fields/useField';
import type { ExpenseInput } from '@/domain/expenses/expense-input';
import { EXPENSE_CATEGORY_LABELS } from '@/domain/expenses/expense-labels';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/schemas/expense';

import { EXPENSE_ICONS } from './expense-icons';

export function CategoryField({ control }: { control: Control<ExpenseInput> }) {
  const { value, onChange } = useField<ExpenseCategory, ExpenseInput>(control, 'category');
  return (
    <FieldFrame label="Category">
      <View role="radiogroup" aria-label="Category" className="flex-row flex-wrap gap-2">
        {EXPENSE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            icon={EXPENSE_ICONS[category]}
            label={EXPENSE_CATEGORY_LABELS[category]}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
