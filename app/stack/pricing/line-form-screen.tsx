import { type Control, useWatch } from 'react-hook-form';

import { UnitField } from '@/components/pricing/UnitField';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import { calculateLiveLineAmount } from '@/domain/pricing/live-totals';
import { DEFAULT_UNIT } from '@/domain/pricing/units';
import { type LineItem, lineItemSchema } from '@/domain/schemas/fields';
import { assertValidPricing } from '@/domain/totals';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useScreenResponse } from '@/hooks/useScreenResult';

function validateLine(line: LineItem): LineItem {
  assertValidPricing({ lines: [line], discount: 0, taxRatePct: 0 });
  return line;
}

function LineAmount({ control }: { control: Control<LineItem> }) {
  const { formatAmount } = useFormatter();
  const amount = useWatch({ control, compute: calculateLiveLineAmount });
  return <ValueRow isTotal label="Line total" value={formatAmount(amount)} />;
}

export function LineFormScreen({ route }: StackScreenProps<'LineForm'>) {
  const { line } = route.params;
  const { returnResult } = useScreenResponse('LineForm');
  const form = useRecordForm({
    schema: lineItemSchema,
    defaultValues: line ?? { description: '', qty: 1, unit: DEFAULT_UNIT },
    errorFields: { totalTooLarge: 'unitPrice' },
  });
  const { control } = form;

  function removeLine() {
    form.discardChanges();
    returnResult(null);
  }

  return (
    <FormScreen
      form={form}
      title={line ? 'Edit line' : 'New line'}
      footer={
        <>
          <LineAmount control={control} />
          <Columns>
            {line && <Button label="Remove line" variant="danger" onPress={removeLine} />}
            <Button
              label="Save line"
              onPress={() => form.submit(validateLine, { onSaved: returnResult })}
            />
          </Columns>
        </>
      }
    >
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Hot tub, shed teardown, labor…"
        isRequired
        autoFocus={!line}
      />
      <Columns>
        <QuantityField control={control} name="qty" label="Quantity" isRequired />
        <UnitField control={control} name="unit" initialUnit={line?.unit ?? DEFAULT_UNIT} />
      </Columns>
      <MoneyField control={control} name="unitPrice" label="Unit price" isRequired isLarge />
    </FormScreen>
  );
}
