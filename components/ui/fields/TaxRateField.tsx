import type { FieldValues } from 'react-hook-form';

import { TAX_RATE_DECIMAL_COUNT } from '@/constants/limits';

import { QuantityField } from './QuantityField';
import type { FieldProps } from './useField';

/** The form value is a percentage. Blank text is zero. */
export function TaxRateField<Values extends FieldValues>(props: Omit<FieldProps<Values>, 'label'>) {
  return (
    <QuantityField
      label="Tax rate"
      decimalCount={TAX_RATE_DECIMAL_COUNT}
      emptyValue={0}
      placeholder="0"
      suffix="%"
      {...props}
    />
  );
}
