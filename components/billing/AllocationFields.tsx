import { type Control, useWatch } from 'react-hook-form';

import { MoneyField } from '@/components/ui/fields/MoneyField';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import {
  type BatchInput,
  calculateUnallocatedAmount,
  type PayableInvoice,
} from '@/domain/billing/batch-payment';
import { joinDetails } from '@/domain/formatter';

interface AllocationFieldsProps {
  control: Control<BatchInput>;
  /** In the order of the form's allocations. */
  payableInvoices: PayableInvoice[];
}

export function AllocationFields({ control, payableInvoices }: AllocationFieldsProps) {
  const { formatAmount, formatShortDate } = useFormatter();
  const today = useToday();

  return (
    <SectionCard title="Apply to" detail="Oldest first">
      {payableInvoices.map(({ invoice, amount }, index) => (
        <MoneyField
          key={invoice.id}
          control={control}
          name={`allocations.${index}.amount`}
          label={invoice.number}
          hint={joinDetails(
            `${formatAmount(amount)} owed`,
            `issued ${formatShortDate(invoice.issueDate, today)}`,
            invoice.poNumber,
          )}
          emptyValue={0}
        />
      ))}
    </SectionCard>
  );
}

/** Compares the sum of the allocations with the amount received. */
export function AllocationStatus({ control }: Pick<AllocationFieldsProps, 'control'>) {
  const { formatAmount } = useFormatter();
  const [amount, allocations] = useWatch({ control, name: ['amount', 'allocations'] });
  const remainder = calculateUnallocatedAmount({ amount, allocations });
  if (Number.isNaN(remainder) || remainder === 0) return null;

  return (
    <Text role="status" variant="control" color="warning" className="text-center">
      {remainder > 0
        ? `${formatAmount(remainder)} left to apply`
        : `${formatAmount(-remainder)} more than the payment`}
    </Text>
  );
}
