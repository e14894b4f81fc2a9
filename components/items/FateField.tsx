import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { type FieldProps, useField } from '@/components/ui/fields/useField';
import { ITEM_FATE_LABELS } from '@/domain/items/item-text';
import { ITEM_FATES, type ItemFate } from '@/domain/schemas/haul-item';

import { ITEM_FATE_STYLES } from './item-badges';

export function FateField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { value, onChange, error, containerRef } = useField<ItemFate, Values>(control, name);

  return (
    <FieldFrame ref={containerRef} label={label} errorMessage={error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {ITEM_FATES.map((fate) => (
          <Chip
            key={fate}
            role="radio"
            icon={ITEM_FATE_STYLES[fate].icon}
            label={ITEM_FATE_LABELS[fate]}
            isSelected={fate === value}
            className="min-h-[52px] grow basis-2/5"
            onPress={() => onChange(fate)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
