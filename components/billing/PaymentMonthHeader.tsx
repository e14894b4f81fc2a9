import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import type { MonthLedger } from '@/domain/billing/payment-lists';
import { getMonthRange } from '@/domain/dates';
import { calculateRevenue } from '@/domain/revenue';

/** The month's name and its revenue. */
export function PaymentMonthHeader({ ledger }: { ledger: MonthLedger }) {
  const { formatAmount, formatMonthYear } = useFormatter();
  const range = getMonthRange(`${ledger.month}-01`);
  const monthText = formatMonthYear(range.from);
  const revenueText = formatAmount(calculateRevenue(ledger, range));

  return (
    <View
      accessible
      role="heading"
      aria-label={`${monthText} ${revenueText}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3 pt-2"
    >
      <Text variant="section">{monthText}</Text>
      <Text variant="section" color="success" isTabular>
        {revenueText}
      </Text>
    </View>
  );
}
