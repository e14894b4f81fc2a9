import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCurrentMinute } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { addMinutes } from '@/domain/dates';
import type { ScheduleTimeline } from '@/domain/schedule/schedule-timeline';
import { getMinuteOfDay, MINUTES_PER_HOUR } from '@/domain/schedule/timeline-blocks';

import { TIMELINE_MAX_FONT_SCALE, type TimelineGeometry } from './timeline-geometry';

interface TimelineGridProps {
  timeline: ScheduleTimeline;
  geometry: TimelineGeometry;
}

/** A separate component, so that a minute tick re-renders nothing else. */
function CurrentTimeLine({ timeline: { date, range }, geometry }: TimelineGridProps) {
  const currentMinute = useCurrentMinute();
  const { formatTime } = useFormatter();
  const minuteOfDay = getMinuteOfDay(currentMinute);
  const isInRange = minuteOfDay >= range.startMin && minuteOfDay <= range.endMin;
  if (!currentMinute.startsWith(date) || !isInRange) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${formatTime(currentMinute)}`}
      className="absolute right-0 -mt-1 h-2 flex-row items-center"
      style={{ top: geometry.getOffset(minuteOfDay), left: geometry.gutterWidth - 8 }}
    >
      <View className="h-2 w-2 rounded-full bg-danger" />
      <View className="h-0.5 flex-1 bg-danger" />
    </View>
  );
}

/** The hour labels, hour lines and current time, drawn behind the columns. */
export function TimelineGrid({ timeline, geometry }: TimelineGridProps) {
  const { formatHour } = useFormatter();
  const { date, range } = timeline;
  const hourCount = (range.endMin - range.startMin) / MINUTES_PER_HOUR + 1;
  const hourMinutes = Array.from(
    { length: hourCount },
    (_, index) => range.startMin + index * MINUTES_PER_HOUR,
  );

  return (
    <>
      {hourMinutes.map((minuteOfDay) => (
        <View
          key={minuteOfDay}
          aria-hidden
          className="absolute left-0 right-0 -mt-3 h-6 flex-row items-center"
          style={{ top: geometry.getOffset(minuteOfDay) }}
        >
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={TIMELINE_MAX_FONT_SCALE}
            className="pl-5"
            style={{ width: geometry.gutterWidth }}
          >
            {formatHour(addMinutes(date, minuteOfDay))}
          </Text>
          <View className="h-px flex-1 bg-border" />
        </View>
      ))}
      <CurrentTimeLine timeline={timeline} geometry={geometry} />
    </>
  );
}
