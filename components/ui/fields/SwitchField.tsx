import type { FieldValues } from 'react-hook-form';

import { SwitchRow } from '../SwitchRow';
import { type FieldProps, useField } from './useField';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const { value, onChange } = useField<boolean, Values>(control, name);
  return <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />;
}
