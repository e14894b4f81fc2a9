import { createGroupLookup } from '../aggregation';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getDatePart,
  getTimePart,
} from '../dates';
import type { Job, JobStatus, SeriesInterval } from '../schemas/job';
import { compareByStart } from '../sorting';

/** Whether a change applies to one visit, or also to the later visits of its series. */
export type SeriesScope = 'single' | 'following';

const getSeriesJobs = createGroupLookup<Job>((job) => job.seriesId);

/** Each date is an offset from firstDate, so a shorter month clamps only its own visit. */
export function getVisitDates(
  firstDate: string,
  interval: SeriesInterval,
  visitCount: number,
): string[] {
  return Array.from({ length: visitCount }, (_, index) =>
    interval === 'monthly'
      ? addMonths(firstDate, index)
      : addDays(firstDate, index * (interval === 'weekly' ? 7 : 14)),
  );
}

/** Every visit of the series in date order. Empty for a job that does not repeat. */
export function getVisits(jobs: readonly Job[], { seriesId }: Job): Job[] {
  if (seriesId === null) return [];
  return [...getSeriesJobs(jobs, seriesId)].sort(compareByStart);
}

export function getLaterVisits(jobs: readonly Job[], job: Job, status: JobStatus): Job[] {
  return getVisits(jobs, job).filter((visit) => visit.start > job.start && visit.status === status);
}

function getMovedVisitDate(visit: Job, previousDate: string, nextDate: string): string {
  const visitDate = getDatePart(visit.start);
  if (previousDate === nextDate) return visitDate;
  return visit.seriesInterval === 'monthly'
    ? addMonths(nextDate, countMonthsBetween(previousDate, visitDate))
    : addDays(visitDate, countDaysBetween(previousDate, nextDate));
}

/** The start of visit after an earlier visit moved from previousStart to nextStart. */
export function getMovedVisitStart(visit: Job, previousStart: string, nextStart: string): string {
  const date = getMovedVisitDate(visit, getDatePart(previousStart), getDatePart(nextStart));
  const isTimeChanged = getTimePart(previousStart) !== getTimePart(nextStart);
  return `${date}T${getTimePart(isTimeChanged ? nextStart : visit.start)}`;
}
