import { isJobActive } from '../jobs/job-status';
import { memoizeByIdentity } from '../memoize';
import type { Job } from '../schemas/job';
import { compareByStart } from '../sorting';

/** The scheduled and in-progress jobs, earliest first. */
export const getActiveJobs = memoizeByIdentity((jobs: readonly Job[]) =>
  jobs.filter(isJobActive).sort(compareByStart),
);

/** The active jobs that start today or later. */
export function getUpcomingJobs(jobs: readonly Job[], today: string): Job[] {
  return getActiveJobs(jobs).filter(({ start }) => start >= today);
}
