import { type Control, useWatch } from 'react-hook-form';

import { QuantityField } from '@/components/ui/fields/QuantityField';
import { formatDocumentNumber } from '@/domain/numbering';
import type { BusinessProfile } from '@/domain/schemas/profile';

interface NextNumberFieldProps {
  control: Control<BusinessProfile>;
  name: 'nextInvoiceNo' | 'nextQuoteNo';
  label: string;
  prefix: string;
}

export function NextNumberField({ control, name, label, prefix }: NextNumberFieldProps) {
  const counter = useWatch({ control, name });
  const hint = counter
    ? `The next one will be ${formatDocumentNumber(prefix, counter)}.`
    : undefined;
  return <QuantityField control={control} name={name} label={label} decimalCount={0} hint={hint} />;
}
