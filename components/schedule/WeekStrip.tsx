import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/context/services-context';
import { addDays } from '@/domain/dates';
import type { ScheduleDay } from '@/domain/schedule/schedule-jobs';

import { WeekStripDay } from './WeekStripDay';

const SWIPE_DISTANCE = 24;
/** A narrower window has no space for arrows beside seven touch targets. */
const ARROWS_MIN_WINDOW_WIDTH = 375;

interface WeekStripProps {
  days: ScheduleDay[];
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function WeekStrip({ days, selectedDate, onSelectDate }: WeekStripProps) {
  const { haptics } = useServices();
  const hasArrows = useWindowDimensions().width >= ARROWS_MIN_WINDOW_WIDTH;

  function selectDate(date: string) {
    haptics.playFeedback('selection');
    onSelectDate(date);
  }

  const moveByWeeks = (weekCount: number) => selectDate(addDays(selectedDate, 7 * weekCount));
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => moveByWeeks(translationX < 0 ? 1 : -1));

  return (
    <View className={hasArrows ? 'flex-row items-center' : 'flex-row px-1.5'}>
      {hasArrows && (
        <IconButton
          icon="chevron-left"
          color="muted"
          accessibilityLabel="Previous week"
          className="-mr-2.5 pr-1.5"
          onPress={() => moveByWeeks(-1)}
        />
      )}
      <GestureDetector gesture={swipeGesture}>
        <View role="tablist" collapsable={false} className="z-10 flex-1 flex-row">
          {days.map((day) => (
            <WeekStripDay
              key={day.date}
              day={day}
              isSelected={day.date === selectedDate}
              onPress={() => selectDate(day.date)}
            />
          ))}
        </View>
      </GestureDetector>
      {hasArrows && (
        <IconButton
          icon="chevron-right"
          color="muted"
          accessibilityLabel="Next week"
          className="-ml-2.5 pl-1.5"
          onPress={() => moveByWeeks(1)}
        />
      )}
    </View>
  );
}
