import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import type { MonthTotal } from '@/domain/expenses/expense-list';

export function MonthTotalRow({ month, amount }: MonthTotal) {
  const { formatAmount, formatMonthYear } = useFormatter();
  const monthText = formatMonthYear(`${month}-01`);
  return (
    <View
      accessible
      role="heading"
      aria-label={`${monthText} ${formatAmount(amount)}`}
      className="flex-row items-center justify-between gap-3 pt-2"
    >
      <Text variant="section" className="shrink">
        {monthText}
      </Text>
      <Text variant="section" isTabular>
        {formatAmount(amount)}
      </Text>
    </View>
  );
}
