import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ItemFilter } from '@/domain/items/item-log';
import { ITEM_FATE_LABELS } from '@/domain/items/item-text';
import { ITEM_FATES } from '@/domain/schemas/haul-item';

const SALE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'unsold', label: 'Unsold' },
  { value: 'sold', label: 'Sold' },
] as const;

interface ItemFilterControlsProps {
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export function ItemFilterControls({ filter, onChange }: ItemFilterControlsProps) {
  return (
    <View className="gap-3 px-5 pt-4">
      <SegmentedControl
        options={SALE_OPTIONS}
        value={filter.sale}
        onChange={(sale) => onChange({ ...filter, sale })}
      />
      <ChipRow>
        {ITEM_FATES.map((fate) => (
          <Chip
            key={fate}
            role="checkbox"
            label={ITEM_FATE_LABELS[fate]}
            isSelected={fate === filter.fate}
            onPress={() => onChange({ ...filter, fate: fate === filter.fate ? null : fate })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
