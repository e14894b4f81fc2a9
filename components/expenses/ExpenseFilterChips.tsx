import { View } from 'react-native';

import { MenuChip } from '@/components/ui/MenuChip';
import type { ExpenseFilter } from '@/domain/expenses/expense-list';
import { formatResourceName, sortResources } from '@/domain/fleet/resources';
import { useDocumentValue } from '@/hooks/useDocument';

import { EXPENSE_CATEGORY_OPTIONS } from './expense-categories';

const CATEGORY_OPTIONS = [{ value: null, label: 'All costs' }, ...EXPENSE_CATEGORY_OPTIONS];

interface ExpenseFilterChipsProps {
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
}

export function ExpenseFilterChips({ filter, onChange }: ExpenseFilterChipsProps) {
  const trucks = useDocumentValue((document) => document.trucks);
  const truckOptions = sortResources(trucks).map((truck) => ({
    value: truck.id,
    label: formatResourceName(truck),
  }));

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
          options={[{ value: null, label: 'All trucks' }, ...truckOptions]}
          value={filter.truckId}
          onChange={(truckId) => onChange({ ...filter, truckId })}
        />
      )}
    </View>
  );
}
