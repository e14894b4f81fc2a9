import type { FieldValues } from 'react-hook-form';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import type { FieldProps } from '@/components/ui/fields/useField';
import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import { PAYMENT_METHODS } from '@/domain/schemas/payment';

const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

export function PaymentMethodField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  return <ChoiceField label="Method" options={METHOD_OPTIONS} {...props} />;
}
