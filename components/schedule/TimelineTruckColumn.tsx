import { Pressable, View } from 'react-native';

import { useFormatter } from '@/context/FormatterProvider';
import { addMinutes, getTimePart } from '@/domain/dates';
import type { TimelineColumn } from '@/domain/schedule/schedule-timeline';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import type { TimelineGeometry } from './timeline-geometry';
import { TimelineJobBlock } from './TimelineJobBlock';

interface TimelineTruckColumnProps {
  date: string;
  column: TimelineColumn;
  geometry: TimelineGeometry;
}

export function TimelineTruckColumn({ date, column, geometry }: TimelineTruckColumnProps) {
  const navigation = useAppNavigation();
  const { formatTime } = useFormatter();
  const width = geometry.getColumnWidth(column);
  const truckId = column.truckId ?? undefined;

  return (
    <View style={{ width, height: geometry.height }}>
      <View className="absolute bottom-0 right-0 top-0 w-px bg-border opacity-50" />
      {column.blocks.map((block) => (
        <TimelineJobBlock
          key={block.job.id}
          job={block.job}
          columnName={column.name}
          fontScale={geometry.scale}
          left={(width * block.laneIndex) / block.laneCount}
          width={width / block.laneCount}
          {...geometry.getFrame(block)}
        />
      ))}
      {column.freeSlots.map((slot) => {
        const start = addMinutes(date, slot.startMin);
        return (
          <Pressable
            key={start}
            role="button"
            aria-label={`Book ${formatTime(start)}, ${column.name}`}
            onPress={() =>
              navigation.navigate('JobForm', { date, time: getTimePart(start), truckId })
            }
            className="absolute left-0 right-0 rounded-lg active:bg-success-tint"
            style={geometry.getFrame(slot)}
          />
        );
      })}
    </View>
  );
}
