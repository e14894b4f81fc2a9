import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { useServices } from '@/context/services-context';
import { toDateTimeString } from '@/domain/dates';
import { getInitialMinute, type ScheduleTimeline } from '@/domain/schedule/schedule-timeline';
import { PAGE_PADDING } from '@/theme';

import { createTimelineGeometry } from './timeline-geometry';
import { TimelineGrid } from './TimelineGrid';
import { TimelineHeader } from './TimelineHeader';
import { TimelineTruckColumn } from './TimelineTruckColumn';

/** The hour labels stay fixed while the columns scroll sideways, and the header while they scroll down. */
export function ScheduleTimelineView({ timeline }: { timeline: ScheduleTimeline }) {
  const { clock } = useServices();
  const geometry = createTimelineGeometry(timeline, useWindowDimensions());
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const scrollX = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));

  function scrollToInitialMinute() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const minuteOfDay = getInitialMinute(timeline, toDateTimeString(clock.getNow()));
    scrollViewRef.current?.scrollTo({ y: geometry.getOffset(minuteOfDay), animated: false });
  }

  return (
    <>
      <TimelineHeader columns={timeline.columns} geometry={geometry} scrollX={scrollX} />
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={scrollToInitialMinute}
        contentContainerStyle={{ paddingTop: 14, paddingBottom: ADD_BUTTON_CLEARANCE }}
      >
        <View style={{ height: geometry.height }}>
          <TimelineGrid timeline={timeline} geometry={geometry} />
          <Animated.FlatList
            horizontal
            data={timeline.columns}
            extraData={geometry}
            keyExtractor={({ truckId }) => String(truckId)}
            renderItem={({ item }) => (
              <TimelineTruckColumn date={timeline.date} column={item} geometry={geometry} />
            )}
            initialNumToRender={4}
            windowSize={3}
            onScroll={trackScroll}
            scrollEventThrottle={16}
            showsHorizontalScrollIndicator={false}
            style={{ marginLeft: geometry.gutterWidth }}
            contentContainerStyle={{ paddingRight: PAGE_PADDING }}
          />
        </View>
      </ScrollView>
    </>
  );
}
