import { getSelectableResources } from '../fleet/resources';
import { isJobBooked } from '../jobs/job-status';
import type { Truck } from '../schemas/fleet';
import type { Job } from '../schemas/job';
import type { ScheduleFilter } from './schedule-jobs';
import {
  createTimelineBlocks,
  findFreeSlots,
  floorToHour,
  getMinuteOfDay,
  type MinuteInterval,
  MINUTES_PER_HOUR,
  type TimelineBlock,
} from './timeline-blocks';
import { UNASSIGNED_LABEL } from './truck-schedule';

const DEFAULT_RANGE = { startMin: 6 * MINUTES_PER_HOUR, endMin: 20 * MINUTES_PER_HOUR };
const DEFAULT_INITIAL_MIN = 8 * MINUTES_PER_HOUR;
const VISIBLE_PAST_MIN = 90;

export interface TimelineColumn {
  /** Null for the jobs that have no truck. */
  truckId: string | null;
  name: string;
  blocks: TimelineBlock[];
  freeSlots: MinuteInterval[];
}

export interface ScheduleTimeline {
  date: string;
  /** Whole hours that contain the working day and every block. */
  range: MinuteInterval;
  columns: TimelineColumn[];
}

interface TimelineQuery {
  date: string;
  /** The jobs that overlap date and match filter, sorted by start. */
  jobs: readonly Job[];
  trucks: readonly Truck[];
  filter: ScheduleFilter;
}

function getColumnHeaders(jobs: readonly Job[], trucks: readonly Truck[], filter: ScheduleFilter) {
  const usedTruckIds = jobs.map(({ truckId }) => truckId);
  const truckHeaders = getSelectableResources(trucks, [...usedTruckIds, filter.truckId]).map(
    ({ id, name }) => ({ truckId: id, name }),
  );
  const unassignedHeader = { truckId: null, name: UNASSIGNED_LABEL };
  // Jobs without a truck come first, because the last column of a large fleet is off screen.
  const headers = usedTruckIds.includes(null)
    ? [unassignedHeader, ...truckHeaders]
    : [...truckHeaders, unassignedHeader];

  if (filter.truckId !== null) return headers.filter(({ truckId }) => truckId === filter.truckId);
  if (filter.crewMemberId === null) return headers;
  return headers.filter(({ truckId }) => usedTruckIds.includes(truckId));
}

function getHourRange(blocks: readonly TimelineBlock[]): MinuteInterval {
  const startMin = Math.min(DEFAULT_RANGE.startMin, ...blocks.map((block) => block.startMin));
  const endMin = Math.max(DEFAULT_RANGE.endMin, ...blocks.map((block) => block.endMin));
  return {
    startMin: floorToHour(startMin),
    endMin: Math.ceil(endMin / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  };
}

/** Cancelled jobs are omitted, so their time is free. */
export function createScheduleTimeline({
  date,
  jobs,
  trucks,
  filter,
}: TimelineQuery): ScheduleTimeline {
  const bookedJobs = jobs.filter(isJobBooked);
  const columns = getColumnHeaders(bookedJobs, trucks, filter).map((header) => {
    const columnJobs = bookedJobs.filter(({ truckId }) => truckId === header.truckId);
    return { ...header, blocks: createTimelineBlocks(columnJobs, date) };
  });
  const range = getHourRange(columns.flatMap(({ blocks }) => blocks));

  return {
    date,
    range,
    columns: columns.map((column) => ({
      ...column,
      freeSlots: findFreeSlots(column.blocks, range),
    })),
  };
}

/** The hour to show first: that of the first job, or shortly before currentMinute on its own date. */
export function getInitialMinute(
  { date, columns }: ScheduleTimeline,
  currentMinute: string,
): number {
  const startMinutes = columns.flatMap(({ blocks }) => blocks.map(({ startMin }) => startMin));
  if (startMinutes.length === 0) return DEFAULT_INITIAL_MIN;
  const recentMin = currentMinute.startsWith(date)
    ? getMinuteOfDay(currentMinute) - VISIBLE_PAST_MIN
    : 0;
  const minuteOfDay = Math.min(
    Math.max(recentMin, Math.min(...startMinutes)),
    Math.max(...startMinutes),
  );
  return floorToHour(minuteOfDay);
}
