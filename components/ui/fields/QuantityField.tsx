import type { FieldValues } from 'react-hook-form';

import { QUANTITY_DECIMAL_COUNT } from '@/constants/limits';
import { useFormatter } from '@/context/FormatterProvider';
import { parseDecimalText } from '@/domain/text/number-text';

import { NumericField, type NumericFieldProps } from './NumericField';

interface QuantityFieldProps<Values extends FieldValues> extends NumericFieldProps<Values> {
  /** Zero for a whole number. */
  decimalCount?: number;
}

/** A quantity, rate or count. */
export function QuantityField<Values extends FieldValues>({
  decimalCount = QUANTITY_DECIMAL_COUNT,
  ...props
}: QuantityFieldProps<Values>) {
  const { formatDecimal } = useFormatter();
  const syntax = {
    decimalCount,
    parseText: (text: string) => parseDecimalText(text, decimalCount),
    formatValue: formatDecimal,
  };

  return <NumericField syntax={syntax} {...props} />;
}
