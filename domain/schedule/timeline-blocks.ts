import { getTimePart } from '../dates';
import type { Job } from '../schemas/job';

export const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
/** A shorter job is drawn at this duration. */
const MIN_INTERVAL_MIN = 30;
/** A shorter slot would be drawn smaller than a touch target. */
const MIN_SLOT_MIN = 45;

/** Minutes since midnight. endMin is exclusive. */
export interface MinuteInterval {
  startMin: number;
  endMin: number;
}

export interface TimelineBlock extends MinuteInterval {
  job: Job;
  laneIndex: number;
  /** The number of lanes that this block's group of overlapping blocks occupies. */
  laneCount: number;
}

export function getMinuteOfDay(dateTime: string): number {
  const time = getTimePart(dateTime);
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function floorToHour(minuteOfDay: number): number {
  return Math.floor(minuteOfDay / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
}

/** The part of job that falls on date. job starts on date or on the previous day. */
function getJobInterval(job: Job, date: string): MinuteInterval {
  const jobStartMin = getMinuteOfDay(job.start) - (job.start < date ? MINUTES_PER_DAY : 0);
  const startMin = Math.min(Math.max(jobStartMin, 0), MINUTES_PER_DAY - MIN_INTERVAL_MIN);
  const endMin = Math.max(jobStartMin + job.durationMin, startMin + MIN_INTERVAL_MIN);
  return { startMin, endMin: Math.min(endMin, MINUTES_PER_DAY) };
}

/** Gives each job the first lane that is free at its start. jobs must be sorted by start. */
export function createTimelineBlocks(jobs: readonly Job[], date: string): TimelineBlock[] {
  const groups: { laneEnds: number[]; blocks: Omit<TimelineBlock, 'laneCount'>[] }[] = [];
  for (const job of jobs) {
    const interval = getJobInterval(job, date);
    const isLaneFree = (laneEnd: number) => laneEnd <= interval.startMin;
    let group = groups.at(-1);
    if (!group || group.laneEnds.every(isLaneFree)) {
      group = { laneEnds: [], blocks: [] };
      groups.push(group);
    }
    const freeLaneIndex = group.laneEnds.findIndex(isLaneFree);
    const laneIndex = freeLaneIndex === -1 ? group.laneEnds.length : freeLaneIndex;
    group.laneEnds[laneIndex] = interval.endMin;
    group.blocks.push({ job, laneIndex, ...interval });
  }
  return groups.flatMap(({ laneEnds, blocks }) =>
    blocks.map((block) => ({ ...block, laneCount: laneEnds.length })),
  );
}

/** The parts of range that no block covers, split on the hour. blocks must be sorted by start. */
export function findFreeSlots(
  blocks: readonly MinuteInterval[],
  range: MinuteInterval,
): MinuteInterval[] {
  const slots: MinuteInterval[] = [];
  let startMin = range.startMin;
  for (const block of [...blocks, { startMin: range.endMin, endMin: range.endMin }]) {
    while (startMin < block.startMin) {
      const nextHourMin = floorToHour(startMin + MIN_SLOT_MIN - 1) + MINUTES_PER_HOUR;
      const endMin = Math.min(nextHourMin, block.startMin);
      if (endMin - startMin >= MIN_SLOT_MIN) slots.push({ startMin, endMin });
      startMin = endMin;
    }
    startMin = Math.max(startMin, block.endMin);
  }
  return slots;
}
