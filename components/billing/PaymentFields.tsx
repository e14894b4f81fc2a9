import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { DateField } from '@/components/ui/fields/DateField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { TextField } from '@/components/ui/fields/TextField';
import { useFormatter } from '@/context/FormatterProvider';
import { moveExcessToTip } from '@/domain/billing/payment-rules';
import type { Payment } from '@/domain/schemas/payment';
import type { RecordForm } from '@/hooks/useRecordForm';

import { PaymentMethodField } from './PaymentMethodField';

type PaymentValues = Pick<Payment, 'amount' | 'tip' | 'date' | 'method' | 'note'>;

interface PaymentFieldsProps<Values extends PaymentValues> {
  form: RecordForm<Values>;
  /** The largest amount that the payment can have. */
  limit: number;
  /** Submits the form. It is called when the user accepts the excess as a tip. */
  onSave: () => Promise<unknown>;
}

function TipOffer({ form, limit, onSave }: PaymentFieldsProps<PaymentValues>) {
  const { control } = form;
  const { formatAmount } = useFormatter();
  const { errors } = useFormState({ control, name: 'amount' });
  const [amount, tip] = useWatch({ control, name: ['amount', 'tip'] });
  const offer = moveExcessToTip({ amount, tip }, limit);
  if (errors.amount?.type !== 'paymentExceedsBalance' || !offer) return null;

  const acceptOffer = () => {
    form.changeValues(offer);
    return onSave();
  };
  const label = `Record ${formatAmount(offer.amount)} and a ${formatAmount(offer.tip)} tip`;
  return (
    <Button
      variant="link"
      size="small"
      label={label}
      className="-mb-2 self-start"
      onPress={acceptOffer}
    />
  );
}

/** The fields that a single payment and a batch payment share. */
export function PaymentFields<Values extends PaymentValues>(props: PaymentFieldsProps<Values>) {
  // RecordForm is invariant in its values, although only the fields of PaymentValues are accessed.
  const form = props.form as unknown as RecordForm<PaymentValues>;
  const { control } = form;

  return (
    <>
      <View>
        <MoneyField control={control} name="amount" label="Amount" isLarge />
        <TipOffer {...props} form={form} />
      </View>
      <PaymentMethodField control={control} name="method" />
      <Columns>
        <DateField control={control} name="date" label="Date" />
        <MoneyField control={control} name="tip" label="Tip" emptyValue={0} />
      </Columns>
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Cheque number or reference"
      />
    </>
  );
}
