import type { FieldValues } from 'react-hook-form';

import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';

import { useDateTimePicker } from '../useDateTimePicker';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';
import { type FieldProps, useField } from './useField';

/** The form value is `HH:mm`. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  ...frameProps
}: FieldProps<Values>) {
  const { value, onChange, error, containerRef } = useField<string, Values>(control, name);
  const { formatTime } = useFormatter();
  const { pickTime } = useDateTimePicker();
  const today = useToday();
  const { label } = frameProps;

  return (
    <FieldFrame ref={containerRef} errorMessage={error?.message} {...frameProps}>
      <SelectBox
        label={label}
        text={formatTime(`${today}T${value}`)}
        icon="clock"
        hasChevron={false}
        isInvalid={Boolean(error)}
        onPress={() => pickTime({ title: label, value, onPick: onChange })}
      />
    </FieldFrame>
  );
}
