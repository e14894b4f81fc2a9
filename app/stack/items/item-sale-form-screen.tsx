import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/fields/DateField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { FormScreen } from '@/components/ui/FormScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { itemSaleSchema, markItemSold } from '@/domain/items/item-rules';
import { formatItemTitle } from '@/domain/items/item-text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';

export function ItemSaleFormScreen({ route }: StackScreenProps<'ItemSaleForm'>) {
  const { itemId } = route.params;
  const navigation = useAppNavigation();
  const commit = useCommit();
  const today = useToday();
  const item = useRecord('haulItems', itemId);
  const form = useRecordForm({
    schema: itemSaleSchema,
    defaultValues: {
      itemId,
      salePrice: item?.salePrice ?? undefined,
      saleDate: item?.saleDate ?? today,
    },
    errorFields: { dateInFuture: 'saleDate' },
  });
  if (!item) return <MissingRecordScreen recordName="Item" />;

  const submitForm = () =>
    form.submit((sale) => commit(markItemSold, sale), {
      successMessage: 'Sale saved',
      onSaved: () => navigation.goBack(),
    });

  return (
    <FormScreen
      form={form}
      title="Item sale"
      footer={<Button label="Save sale" onPress={submitForm} />}
    >
      <Text variant="section" numberOfLines={3}>
        {formatItemTitle(item)}
      </Text>
      <MoneyField
        control={form.control}
        name="salePrice"
        label="Sale price"
        hint={item.qty > 1 ? `The total for all ${item.qty}.` : undefined}
        isRequired
        isLarge
        autoFocus
      />
      <DateField control={form.control} name="saleDate" label="Sale date" />
    </FormScreen>
  );
}
