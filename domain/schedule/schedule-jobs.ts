import { addDays, type DateRange, getDatePart, getWeekStart } from '../dates';
import { isJobBooked } from '../jobs/job-status';
import { getJobEnd } from '../jobs/job-time';
import type { Job } from '../schemas/job';
import { compareByStart } from '../sorting';

/** A null id matches every job. */
export interface ScheduleFilter {
  truckId: string | null;
  crewMemberId: string | null;
}

export const NO_SCHEDULE_FILTER: ScheduleFilter = { truckId: null, crewMemberId: null };

export function filterJobs(jobs: readonly Job[], { truckId, crewMemberId }: ScheduleFilter): Job[] {
  return jobs.filter(
    (job) =>
      (truckId === null || job.truckId === truckId) &&
      (crewMemberId === null || job.crewIds.includes(crewMemberId)),
  );
}

export function getJobsStartingInRange(jobs: readonly Job[], { from, to }: DateRange): Job[] {
  const lastMinute = `${to}T23:59`;
  return jobs.filter(({ start }) => start >= from && start <= lastMinute);
}

/** The jobs that overlap range, earliest first, including those that cross midnight into it. */
function getJobsInRange(jobs: readonly Job[], { from, to }: DateRange): Job[] {
  // A job lasts at most 24 hours, so only one that starts on the previous day can reach from.
  return getJobsStartingInRange(jobs, { from: addDays(from, -1), to })
    .filter((job) => job.start >= from || getJobEnd(job) > `${from}T00:00`)
    .sort(compareByStart);
}

export interface ScheduleDay {
  date: string;
  /** Excludes cancelled jobs. */
  bookedJobCount: number;
  jobs: Job[];
}

export interface ScheduleWeek {
  jobs: Job[];
  days: ScheduleDay[];
}

interface WeekQuery {
  date: string;
  firstWeekday: number;
  filter: ScheduleFilter;
}

/** The week that contains date. A job that crosses midnight belongs to both of its days. */
export function getScheduleWeek(
  allJobs: readonly Job[],
  { date, firstWeekday, filter }: WeekQuery,
): ScheduleWeek {
  const from = getWeekStart(date, firstWeekday);
  const jobs = filterJobs(getJobsInRange(allJobs, { from, to: addDays(from, 6) }), filter);
  const days = Array.from({ length: 7 }, (_, offset) => {
    const dayDate = addDays(from, offset);
    const dayJobs = getJobsInRange(jobs, { from: dayDate, to: dayDate });
    return { date: dayDate, jobs: dayJobs, bookedJobCount: dayJobs.filter(isJobBooked).length };
  });
  return { jobs, days };
}

/** Inserts the start date before the first job of each date. jobs must be sorted by start. */
export function insertDateHeadings(jobs: readonly Job[]): (string | Job)[] {
  return jobs.flatMap((job, index) => {
    const date = getDatePart(job.start);
    return jobs[index - 1]?.start.startsWith(date) ? [job] : [date, job];
  });
}
