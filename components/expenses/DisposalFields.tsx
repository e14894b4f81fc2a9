import { useWatch } from 'react-hook-form';

import { Columns } from '@/components/ui/Columns';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { TextField } from '@/components/ui/fields/TextField';
import type { ExpenseInput } from '@/domain/expenses/expense-input';
import type { RecordForm } from '@/hooks/useRecordForm';

import { DisposalJobsCard } from './DisposalJobsCard';

const WEIGHT_UNIT_OPTIONS = [
  { value: 'lb', label: 'Pounds' },
  { value: 'ton', label: 'US tons' },
  { value: 'kg', label: 'Kilograms' },
  { value: 'tonne', label: 'Metric tons' },
];

/** Renders nothing unless the category is disposal. */
export function DisposalFields({ form }: { form: RecordForm<ExpenseInput> }) {
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  if (category !== 'disposal') return null;

  return (
    <>
      <DisposalJobsCard form={form} />
      <TextField
        control={control}
        name="facility"
        label="Facility"
        kind="title"
        placeholder="Transfer station or landfill"
      />
      <Columns>
        <QuantityField control={control} name="weight" label="Weight" />
        <ChoiceField
          control={control}
          name="weightUnit"
          label="Unit"
          options={WEIGHT_UNIT_OPTIONS}
        />
      </Columns>
    </>
  );
}
