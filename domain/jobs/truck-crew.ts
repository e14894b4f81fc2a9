import { isResourceActive } from '../fleet/resources';
import { getJobsOnDate } from '../indexes';
import type { BusinessDocument } from '../schemas/document';
import type { JobInput } from './job-input';
import { isJobBooked } from './job-status';

/** The active crew of the truck's last-booked job on date, since a crew keeps its truck all day. */
export function suggestCrewIds(
  { jobs, crewMembers }: BusinessDocument,
  truckId: string | null | undefined,
  date: string,
): string[] {
  if (!truckId) return [];
  const jobWithCrew = getJobsOnDate(jobs, date).findLast(
    (job) => job.truckId === truckId && job.crewIds.length > 0 && isJobBooked(job),
  );
  return jobWithCrew?.crewIds.filter((id) => isResourceActive(crewMembers, id)) ?? [];
}

/** Keeps crewIds unless it is empty or is the suggestion for previousTruckId. */
export function getCrewForTruck(
  document: BusinessDocument,
  { date, truckId, crewIds }: Pick<JobInput, 'date' | 'truckId' | 'crewIds'>,
  previousTruckId: string | null,
): string[] {
  const previousSuggestion = suggestCrewIds(document, previousTruckId, date);
  if (crewIds.length > 0 && crewIds.join() !== previousSuggestion.join()) return crewIds;

  const suggestion = suggestCrewIds(document, truckId, date);
  return suggestion.length > 0 ? suggestion : crewIds;
}
