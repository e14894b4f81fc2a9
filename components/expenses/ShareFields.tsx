import { type Control, useWatch } from 'react-hook-form';

import { FieldError } from '@/components/ui/fields/FieldFrame';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import type { ExpenseInput } from '@/domain/expenses/expense-input';
import {
  calculateEvenPart,
  calculateUnsharedAmount,
  createEvenShares,
} from '@/domain/expenses/shares';
import { getRecord } from '@/domain/records';
import { useDocument } from '@/hooks/useDocument';
import type { RecordForm } from '@/hooks/useRecordForm';

interface ControlProps {
  control: Control<ExpenseInput>;
}

function EvenShares({ control, labels }: ControlProps & { labels: string[] }) {
  const { formatAmount } = useFormatter();
  // The value is null while its text is blank and NaN while its text is invalid.
  const amount = useWatch({ control, name: 'amount' }) || 0;
  return labels.map((label, index) => (
    <ValueRow
      key={index}
      label={label}
      value={formatAmount(calculateEvenPart(amount, labels.length, index))}
    />
  ));
}

function ShareRemainder({ control }: ControlProps) {
  const { formatAmount } = useFormatter();
  const [amount, shareAmounts] = useWatch({ control, name: ['amount', 'shareAmounts'] });
  const remainder = calculateUnsharedAmount(amount, shareAmounts);
  if (remainder === 0)
    return (
      <Text variant="control" color="success">
        The shares add up.
      </Text>
    );
  const direction = remainder > 0 ? 'left to share' : 'too much';
  return <FieldError message={`${formatAmount(Math.abs(remainder))} ${direction}`} />;
}

interface ShareFieldsProps {
  form: RecordForm<ExpenseInput>;
  jobIds: string[];
}

export function ShareFields({ form, jobIds }: ShareFieldsProps) {
  const { control } = form;
  const { jobs, customers } = useDocument();
  const isEven = useWatch({
    control,
    name: 'shareAmounts',
    compute: (shares) => shares.length === 0,
  });
  const labels = jobIds.map((id) => getRecord(customers, getRecord(jobs, id).customerId).name);

  function changeSplit(isNextEven: boolean) {
    const shares = isNextEven ? [] : createEvenShares(form.getValues('amount') || 0, jobIds);
    // Adjusted shares belong to these jobs, so the selection stops following the suggestion.
    form.changeValues({ jobIds, shareAmounts: shares.map(({ amount }) => amount) });
  }

  return (
    <>
      <SwitchRow label="Split evenly" value={isEven} onChange={changeSplit} />
      {isEven ? (
        <EvenShares control={control} labels={labels} />
      ) : (
        <>
          {labels.map((label, index) => (
            <MoneyField
              key={jobIds[index]}
              control={control}
              name={`shareAmounts.${index}`}
              label={`Share for ${label}`}
              emptyValue={0}
            />
          ))}
          <ShareRemainder control={control} />
        </>
      )}
    </>
  );
}
