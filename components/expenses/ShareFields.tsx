import { type Control, useWatch } from 'react-hook-form';

import { FieldError } from '@/components/ui/fields/FieldFrame';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import type { ExpenseInput } from '@/domain/expenses/expense-input';
import { calculateEvenPart, createEvenShares } from '@/domain/expenses/shares';
import { getRecord, sumBy } from '@/domain/records';
import { useDocument } from '@/hooks/useDocument';
import type { RecordForm } from '@/hooks/useRecordForm';

interface ControlProps {
  control: Control<ExpenseInput>;
}

/** A form amount is null while its text is blank and NaN while its text is invalid. */
function useAmount(control: Control<ExpenseInput>): number {
  return useWatch({ control, name: 'amount' }) || 0;
}

function EvenShares({ control, labels }: ControlProps & { labels: string[] }) {
  const { formatAmount } = useFormatter();
  const amount = useAmount(control);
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
  const shareAmounts = useWatch({ control, name: 'shareAmounts' });
  const remainder = useAmount(control) - sumBy(shareAmounts, (share) => share || 0);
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
    form.changeValue('jobIds', jobIds);
    form.changeValue(
      'shareAmounts',
      shares.map(({ amount }) => amount),
    );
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
