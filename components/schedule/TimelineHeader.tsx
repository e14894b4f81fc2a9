import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { TimelineColumn } from '@/domain/schedule/schedule-timeline';

import { TIMELINE_MAX_FONT_SCALE, type TimelineGeometry } from './timeline-geometry';

interface TimelineHeaderProps {
  columns: TimelineColumn[];
  geometry: TimelineGeometry;
  /** The horizontal scroll offset of the columns. */
  scrollX: SharedValue<number>;
}

export function TimelineHeader({ columns, geometry, scrollX }: TimelineHeaderProps) {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View className="border-b border-border" style={{ paddingLeft: geometry.gutterWidth }}>
      <View className="flex-row overflow-hidden">
        <Animated.View style={[{ flexDirection: 'row', alignItems: 'flex-end' }, scrollStyle]}>
          {columns.map((column) => (
            <Text
              key={column.truckId}
              variant="label"
              numberOfLines={2}
              maxFontSizeMultiplier={TIMELINE_MAX_FONT_SCALE}
              className="mb-2 px-1 text-center"
              style={{ width: geometry.getColumnWidth(column) }}
            >
              {column.name}
            </Text>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}
