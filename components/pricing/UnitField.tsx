import type { FieldValues } from 'react-hook-form';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import type { FieldProps } from '@/components/ui/fields/useField';
import { UNIT_PLURALS } from '@/domain/pricing/units';

interface UnitFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  /** Stays among the options when it is not one of the app's units, as in an imported backup. */
  initialUnit: string;
}

export function UnitField<Values extends FieldValues>({
  initialUnit,
  ...fieldProps
}: UnitFieldProps<Values>) {
  const units = [...new Set([...UNIT_PLURALS.keys(), initialUnit])];
  const options = units.map((unit) => ({ value: unit, label: unit || 'None' }));
  return <ChoiceField label="Unit" options={options} {...fieldProps} />;
}
