import { DeletePriceEntryButton } from '@/components/pricing/DeletePriceEntryButton';
import { SavePriceListButton } from '@/components/pricing/SavePriceListButton';
import { UnitField } from '@/components/pricing/UnitField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { saveExtra } from '@/domain/pricing/price-list-rules';
import { getPriceList } from '@/domain/pricing/suggested-price-list';
import { DEFAULT_UNIT } from '@/domain/pricing/units';
import { findRecord } from '@/domain/records';
import { extraSchema } from '@/domain/schemas/price-list';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordId } from '@/hooks/useRecordId';

export function ExtraFormScreen({ route }: StackScreenProps<'ExtraForm'>) {
  const id = useRecordId(route.params.extraId);
  const commit = useCommit();
  const extra = useDocumentValue((document) =>
    findRecord(getPriceList(document).extras, route.params.extraId),
  );
  const defaultValues = extra ?? { id, name: '', unit: DEFAULT_UNIT, price: null };
  const form = useRecordForm({
    schema: extraSchema,
    defaultValues,
    errorFields: { priceNameTaken: 'name' },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={route.params.extraId ? 'Edit extra' : 'New extra'}
      headerActions={
        extra && (
          <DeletePriceEntryButton
            entryId={id}
            description={extra.name}
            onDeleted={form.discardChanges}
          />
        )
      }
      footer={<SavePriceListButton form={form} onSave={(values) => commit(saveExtra, values)} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Piano, hot tub, paint cans…"
        isRequired
        autoFocus={!extra}
      />
      <UnitField control={control} name="unit" initialUnit={defaultValues.unit} />
      <MoneyField
        control={control}
        name="price"
        label="Price"
        hint="For one unit. Leave it blank to be asked the first time you use it."
        isLarge
      />
    </FormScreen>
  );
}
