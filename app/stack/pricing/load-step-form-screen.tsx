import { type Control, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { DeletePriceEntryButton } from '@/components/pricing/DeletePriceEntryButton';
import { SavePriceListButton } from '@/components/pricing/SavePriceListButton';
import { Columns } from '@/components/ui/Columns';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { TruckIllustration } from '@/components/ui/TruckIllustration';
import { getLoadDescription } from '@/domain/pricing/load-lines';
import { convertFractionToPercent, convertPercentToFraction } from '@/domain/pricing/load-volume';
import { saveLoadStep } from '@/domain/pricing/price-list-rules';
import { getPriceList } from '@/domain/pricing/suggested-price-list';
import { findRecord } from '@/domain/records';
import { loadStepSchema } from '@/domain/schemas/price-list';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordId } from '@/hooks/useRecordId';

const formSchema = loadStepSchema
  .pick({ label: true, price: true })
  .extend({ percent: z.number().positive().max(100) });
type FormValues = z.infer<typeof formSchema>;

function TruckPreview({ control }: { control: Control<FormValues> }) {
  const percent = useWatch({ control, name: 'percent' });
  return <TruckIllustration fillFraction={Math.min(percent || 0, 100) / 100} />;
}

export function LoadStepFormScreen({ route }: StackScreenProps<'LoadStepForm'>) {
  const id = useRecordId(route.params.stepId);
  const commit = useCommit();
  const step = useDocumentValue((document) =>
    findRecord(getPriceList(document).loadSteps, route.params.stepId),
  );
  const form = useRecordForm({
    schema: formSchema,
    defaultValues: {
      label: step?.label ?? '',
      percent: step && convertFractionToPercent(step.fraction),
      price: step?.price ?? null,
    },
    errorFields: { priceNameTaken: 'label' },
  });
  const { control } = form;

  const saveValues = ({ percent, ...values }: FormValues) =>
    commit(saveLoadStep, { id, ...values, fraction: convertPercentToFraction(percent) });

  return (
    <FormScreen
      form={form}
      title={route.params.stepId ? 'Edit load size' : 'New load size'}
      headerActions={
        step && (
          <DeletePriceEntryButton
            entryId={id}
            description={getLoadDescription(step)}
            onDeleted={form.discardChanges}
          />
        )
      }
      footer={<SavePriceListButton form={form} onSave={saveValues} />}
    >
      <TruckPreview control={control} />
      <Columns>
        <TextField control={control} name="label" label="Name" placeholder="1/3" isRequired />
        <QuantityField
          control={control}
          name="percent"
          label="Truck filled"
          placeholder="33"
          suffix="%"
          isRequired
        />
      </Columns>
      <MoneyField
        control={control}
        name="price"
        label="Price"
        hint="Leave it blank to be asked the first time you use it."
        isLarge
      />
    </FormScreen>
  );
}
