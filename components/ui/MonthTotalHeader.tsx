import { View } from 'react-native';

import { useFormatter } from '@/context/FormatterProvider';
import type { ColorName } from '@/theme';

import { Text } from './Text';

interface MonthTotalHeaderProps {
  /** `YYYY-MM` */
  month: string;
  amount: number;
  color?: ColorName;
}

/** The heading above one month's records in a list. */
export function MonthTotalHeader({ month, amount, color }: MonthTotalHeaderProps) {
  const { formatAmount, formatMonthYear } = useFormatter();
  const monthText = formatMonthYear(`${month}-01`);
  const amountText = formatAmount(amount);

  return (
    <View
      accessible
      role="heading"
      aria-label={`${monthText} ${amountText}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3 pt-2"
    >
      <Text variant="section">{monthText}</Text>
      <Text variant="section" color={color} isTabular>
        {amountText}
      </Text>
    </View>
  );
}
