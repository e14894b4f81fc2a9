import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatCount } from '@/domain/formatter';
import type { ScheduleDay } from '@/domain/schedule/schedule-jobs';

interface WeekStripDayProps {
  day: ScheduleDay;
  isSelected: boolean;
  onPress: () => void;
}

export function WeekStripDay({
  day: { date, bookedJobCount },
  isSelected,
  onPress,
}: WeekStripDayProps) {
  const { formatLongDate, formatWeekday } = useFormatter();
  const isToday = useToday() === date;
  const unselectedColor = isToday ? 'success' : undefined;
  const textProps = {
    color: isSelected ? 'on-primary' : unselectedColor,
    maxFontSizeMultiplier: 1.3,
    numberOfLines: 1,
  } as const;

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${formatLongDate(date)}${isToday ? ', today' : ''}, ${formatCount(bookedJobCount, 'job')}`}
      onPress={onPress}
      className={mergeClasses(
        'flex-1 items-center gap-0.5 rounded-2xl bg-background py-2 active:opacity-70',
        isToday && 'bg-success-tint',
        isSelected && 'bg-primary',
      )}
    >
      <Text variant="caption" {...textProps}>
        {formatWeekday(date)}
      </Text>
      <Text variant="strong" {...textProps}>
        {Number(date.slice(8))}
      </Text>
      <View
        className={mergeClasses(
          'h-1.5 w-1.5 rounded-full',
          isSelected ? 'bg-on-primary' : 'bg-brand',
          bookedJobCount === 0 && 'opacity-0',
        )}
      />
    </Pressable>
  );
}
