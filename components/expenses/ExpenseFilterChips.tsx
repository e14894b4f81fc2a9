import { View } from 'react-native';

import { getResourceOptions } from '@/components/fleet/resource-options';
import { MenuChip } from '@/components/ui/MenuChip';
import type { ExpenseFilter } from '@/domain/expenses/expense-list';
import { useDocumentValue } from '@/hooks/useDocument';

import { EXPENSE_CATEGORY_OPTIONS } from './expense-categories';

const CATEGORY_OPTIONS = [{ value: null, label: 'All costs' }, ...EXPENSE_CATEGORY_OPTIONS];

interface ExpenseFilterChipsProps {
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
}

export function ExpenseFilterChips({ filter, onChange }: ExpenseFilterChipsProps) {
  const trucks = useDocumentValue((document) => document.trucks);

  return (
    <View className="flex-row gap-2">
      <MenuChip
        label="Category"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      {trucks.length > 0 && (
        <MenuChip
          label="Truck"
          options={getResourceOptions('All trucks', trucks)}
          value={filter.truckId}
          onChange={(truckId) => onChange({ ...filter, truckId })}
        />
      )}
    </View>
  );
}
