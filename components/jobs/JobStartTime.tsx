import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';

const CLOCK_PATTERN = /\d+[:.]\d+/;

/** The clock digits above the day period, which a 24-hour clock omits. */
export function JobStartTime({ start }: { start: string }) {
  const timeText = useFormatter().formatTime(start);
  const clockText = CLOCK_PATTERN.exec(timeText)?.[0] ?? timeText;
  const dayPeriod = timeText.replace(clockText, '').trim();

  return (
    <View className="min-w-12 gap-0.5">
      <Text variant="strong" isTabular>
        {clockText}
      </Text>
      {dayPeriod ? <Text variant="detail">{dayPeriod}</Text> : null}
    </View>
  );
}
