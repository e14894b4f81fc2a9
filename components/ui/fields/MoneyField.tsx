import type { FieldValues } from 'react-hook-form';

import { MAX_AMOUNT } from '@/constants/limits';
import { useFormatter } from '@/context/FormatterProvider';
import { getCurrencyDecimalCount } from '@/domain/currencies';
import { getCurrencySymbol, parseAmountText, toDecimalString } from '@/domain/money';
import { localizeDecimalMark } from '@/domain/text/number-text';

import { NumericField, type NumericFieldProps } from './NumericField';

/** The form value is integer minor units. */
export function MoneyField<Values extends FieldValues>(props: NumericFieldProps<Values>) {
  const formatter = useFormatter();
  const { currency, locale } = formatter;
  const syntax = {
    decimalCount: getCurrencyDecimalCount(currency),
    maximumText: formatter.formatAmount(MAX_AMOUNT),
    prefix: getCurrencySymbol(formatter),
    parseText: (text: string) => parseAmountText(text, formatter),
    formatValue: (amount: number) => localizeDecimalMark(toDecimalString(amount, currency), locale),
  };

  return <NumericField syntax={syntax} placeholder={syntax.formatValue(0)} {...props} />;
}
