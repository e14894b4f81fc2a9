import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import type { Option } from '../option';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface ChipFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly (Option<string> & { icon?: IconName })[];
  chipClassName?: string;
}

/** One choice among a few options, all of which are visible. */
export function ChipField<Values extends FieldValues>({
  control,
  name,
  options,
  chipClassName,
  ...frameProps
}: ChipFieldProps<Values>) {
  const { value, onChange, error, containerRef } = useField<string, Values>(control, name);

  return (
    <FieldFrame ref={containerRef} errorMessage={error?.message} {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            icon={option.icon}
            label={option.label}
            isSelected={option.value === value}
            className={chipClassName}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
