import { addDays } from '../dates';
import { isResourceActive, type Resource } from '../fleet/resources';
import { getJobEnd } from '../jobs/job-time';
import { getActiveJobs, getUpcomingJobs } from '../schedule/active-jobs';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';

/** The active jobs that were due to end before today, earliest first. */
export function findUnfinishedJobs(jobs: readonly Job[], today: string): Job[] {
  const yesterday = addDays(today, -1);
  const midnight = `${today}T00:00`;
  // The string comparisons limit getJobEnd, which is slow, to the jobs of one day.
  return getActiveJobs(jobs).filter(
    (job) => job.start < yesterday || (job.start < today && getJobEnd(job) <= midnight),
  );
}

/** A business without active resources of a kind has nothing to assign, so none is missing. */
function isResourceMissing(
  resources: readonly Resource[],
  assignedIds: readonly (string | null)[],
) {
  return (
    resources.some(({ active }) => active) &&
    !assignedIds.some((id) => isResourceActive(resources, id))
  );
}

/** The upcoming scheduled jobs without an active truck or without an active crew member. */
export function findUnassignedJobs(
  { jobs, trucks, crewMembers }: BusinessDocument,
  today: string,
): Job[] {
  return getUpcomingJobs(jobs, today).filter(
    (job) =>
      job.status === 'scheduled' &&
      (isResourceMissing(trucks, [job.truckId]) || isResourceMissing(crewMembers, job.crewIds)),
  );
}
