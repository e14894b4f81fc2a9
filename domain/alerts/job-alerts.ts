import { addDays } from '../dates';
import type { Resource } from '../fleet/resources';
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
function createMissingResourceCheck(resources: readonly Resource[]) {
  const activeIds = new Set<string | null>(
    resources.filter(({ active }) => active).map(({ id }) => id),
  );
  return (assignedIds: readonly (string | null)[]) =>
    activeIds.size > 0 && !assignedIds.some((id) => activeIds.has(id));
}

/** The upcoming scheduled jobs without an active truck or without an active crew member. */
export function findUnassignedJobs(
  { jobs, trucks, crewMembers }: BusinessDocument,
  today: string,
): Job[] {
  const isTruckMissing = createMissingResourceCheck(trucks);
  const isCrewMissing = createMissingResourceCheck(crewMembers);
  return getUpcomingJobs(jobs, today).filter(
    (job) =>
      job.status === 'scheduled' && (isTruckMissing([job.truckId]) || isCrewMissing(job.crewIds)),
  );
}
