import { Pressable, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDateTimePicker } from '@/components/ui/useDateTimePicker';
import { useFormatter } from '@/context/FormatterProvider';

const FULL_MONTH_MIN_WINDOW_WIDTH = 375;

interface MonthButtonProps {
  date: string;
  onSelectDate: (date: string) => void;
}

/** Shows the month of date and opens the date picker. */
export function MonthButton({ date, onSelectDate }: MonthButtonProps) {
  const { formatMonthYear, formatShortMonth } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_MONTH_MIN_WINDOW_WIDTH;
  const monthText = isNarrow
    ? `${formatShortMonth(date)} ${date.slice(0, 4)}`
    : formatMonthYear(date);
  const { pickDate } = useDateTimePicker();

  return (
    <Pressable
      role="button"
      aria-label={`Go to date, ${monthText}`}
      onPress={() => pickDate({ title: 'Go to date', value: date, onPick: onSelectDate })}
      className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
    >
      <Text
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className="shrink"
      >
        {monthText}
      </Text>
      <Icon name="chevron-down" />
    </Pressable>
  );
}
