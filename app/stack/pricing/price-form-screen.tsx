import * as z from 'zod';

import { Button } from '@/components/ui/Button';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { setEntryPrice } from '@/domain/pricing/price-list-rules';
import { amountSchema } from '@/domain/schemas/fields';
import { useCommit } from '@/hooks/useCommit';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useScreenResponse } from '@/hooks/useScreenResult';

const formSchema = z.object({ price: amountSchema });

export function PriceFormScreen({ route }: StackScreenProps<'PriceForm'>) {
  const { entryId, description } = route.params;
  const commit = useCommit();
  const { returnResult } = useScreenResponse('PriceForm');
  const form = useRecordForm({ schema: formSchema, defaultValues: {} });

  async function savePrice({ price }: { price: number }) {
    await commit(setEntryPrice, { entryId, price });
    return price;
  }

  return (
    <FormScreen
      form={form}
      title="Set a price"
      footer={
        <Button
          label="Save price"
          onPress={() => form.submit(savePrice, { onSaved: returnResult })}
        />
      }
    >
      <Text variant="title">{description}</Text>
      <MoneyField
        control={form.control}
        name="price"
        label="Price"
        hint="Saved to your price book, so next time it’s one tap."
        isRequired
        isLarge
        autoFocus
      />
    </FormScreen>
  );
}
