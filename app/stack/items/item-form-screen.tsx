import { ITEM_FATE_STYLES } from '@/components/items/item-badge';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ChipField } from '@/components/ui/fields/ChipField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { PhotoField } from '@/components/ui/fields/PhotoField';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { getNewItemInput, itemInputSchema, saveItem } from '@/domain/items/item-rules';
import { ITEM_FATE_LABELS } from '@/domain/items/item-text';
import { ITEM_FATES } from '@/domain/schemas/haul-item';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordId } from '@/hooks/useRecordId';

const FATE_OPTIONS = ITEM_FATES.map((fate) => ({
  value: fate,
  label: ITEM_FATE_LABELS[fate],
  icon: ITEM_FATE_STYLES[fate].icon,
}));

export function ItemFormScreen({ route }: StackScreenProps<'ItemForm'>) {
  const { jobId, itemId } = route.params;
  const navigation = useAppNavigation();
  const commit = useCommit();
  const id = useRecordId(itemId);
  const item = useRecord('haulItems', itemId);
  const form = useRecordForm({
    schema: itemInputSchema,
    defaultValues: item ?? getNewItemInput(id, jobId),
    errorFields: { itemAlreadySold: 'fate' },
  });
  const { control } = form;

  const submitForm = (onSaved: () => void) =>
    form.submit((input) => commit(saveItem, input), { successMessage: 'Item saved', onSaved });

  const footer = (
    <Columns>
      {!item && (
        <Button
          label="Add another"
          accessibilityLabel="Save and add another"
          variant="secondary"
          onPress={() => submitForm(() => navigation.replace('ItemForm', { jobId }))}
        />
      )}
      <Button label="Save item" onPress={() => submitForm(() => navigation.goBack())} />
    </Columns>
  );

  return (
    <FormScreen form={form} title={item ? 'Edit item' : 'New item'} footer={footer}>
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Sofa, fridge, scrap metal"
        isRequired
        autoFocus={!item}
      />
      <ChipField
        control={control}
        name="fate"
        label="Where it goes"
        options={FATE_OPTIONS}
        chipClassName="min-h-[52px] grow basis-2/5"
      />
      <Columns>
        <QuantityField control={control} name="qty" label="Quantity" decimalCount={0} isRequired />
        <MoneyField
          control={control}
          name="disposalFee"
          label="Disposal fee"
          hint="The total, not each."
        />
      </Columns>
      <PhotoField control={control} name="photoUri" label="Photo" />
    </FormScreen>
  );
}
