import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';

import { IconButton } from '../IconButton';
import { useDateTimePicker } from '../useDateTimePicker';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';
import { type FieldProps, useField } from './useField';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** The form value is `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  isClearable = false,
  ...frameProps
}: DateFieldProps<Values>) {
  const { value, onChange, error, containerRef } = useField<string | null, Values>(control, name);
  const { formatRelativeDate } = useFormatter();
  const { pickDate } = useDateTimePicker();
  const today = useToday();
  const { label } = frameProps;

  return (
    <FieldFrame ref={containerRef} errorMessage={error?.message} {...frameProps}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <SelectBox
            label={label}
            text={value ? formatRelativeDate(value, today) : undefined}
            placeholder="Not set"
            icon="calendar"
            hasChevron={false}
            isInvalid={Boolean(error)}
            onPress={() => pickDate({ title: label, value: value ?? today, onPick: onChange })}
          />
        </View>
        {isClearable && value !== null && (
          <IconButton
            icon="x"
            color="muted"
            accessibilityLabel={`Clear ${label}`}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
