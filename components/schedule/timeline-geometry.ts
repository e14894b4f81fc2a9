import type { ScheduleTimeline, TimelineColumn } from '@/domain/schedule/schedule-timeline';
import { type MinuteInterval, MINUTES_PER_HOUR } from '@/domain/schedule/timeline-blocks';
import { PAGE_PADDING } from '@/theme';

const HOUR_HEIGHT = 64;
/** Keeps a 30-minute block as tall as a touch target. */
const EXPANDED_HOUR_HEIGHT = 92;
const SHORT_BLOCK_MIN = 45;
const HOUR_LABEL_WIDTH = 44;
const MIN_COLUMN_WIDTH = 100;
const MIN_LANE_WIDTH = 88;

export const TIMELINE_MAX_FONT_SCALE = 1.5;

interface Viewport {
  width: number;
  fontScale: number;
}

/** Converts the timeline's minutes and lanes to points. The grid grows with the text size. */
export function createTimelineGeometry({ range, columns }: ScheduleTimeline, viewport: Viewport) {
  const scale = Math.min(Math.max(viewport.fontScale, 1), TIMELINE_MAX_FONT_SCALE);
  const hasShortBlock = columns.some(({ blocks }) =>
    blocks.some(({ startMin, endMin }) => endMin - startMin < SHORT_BLOCK_MIN),
  );
  const minuteHeight =
    (scale * (hasShortBlock ? EXPANDED_HOUR_HEIGHT : HOUR_HEIGHT)) / MINUTES_PER_HOUR;
  const gutterWidth = PAGE_PADDING + scale * HOUR_LABEL_WIDTH;
  const equalColumnWidth = (viewport.width - gutterWidth - PAGE_PADDING) / columns.length;
  const getOffset = (minuteOfDay: number) => (minuteOfDay - range.startMin) * minuteHeight;

  return {
    scale,
    gutterWidth,
    height: getOffset(range.endMin),
    getOffset,
    getFrame: ({ startMin, endMin }: MinuteInterval) => ({
      top: getOffset(startMin),
      height: (endMin - startMin) * minuteHeight,
    }),
    getColumnWidth: ({ blocks }: TimelineColumn) =>
      Math.max(
        equalColumnWidth,
        scale * MIN_COLUMN_WIDTH,
        ...blocks.map(({ laneCount }) => scale * MIN_LANE_WIDTH * laneCount),
      ),
  };
}

export type TimelineGeometry = ReturnType<typeof createTimelineGeometry>;
