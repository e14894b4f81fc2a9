import { addDays, getDatePart } from '../dates';
import { getJobsOnDate } from '../indexes';
import { findRecord } from '../records';
import { getActiveJobs } from '../schedule/active-jobs';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';
import { getJobEnd } from './job-time';

export type Booking = Pick<Job, 'id' | 'start' | 'durationMin' | 'truckId' | 'crewIds'>;

export interface Conflict {
  job: Job;
  /** The truck, then the crew members, that both jobs use. */
  resourceNames: string[];
}

function getSharedResourceNames(document: BusinessDocument, booking: Booking, job: Job): string[] {
  const truck = job.truckId === booking.truckId && findRecord(document.trucks, job.truckId);
  const crewMembers = booking.crewIds
    .filter((id) => job.crewIds.includes(id))
    .map((id) => findRecord(document.crewMembers, id));
  return [truck, ...crewMembers].flatMap((resource) => (resource ? resource.name : []));
}

/** The other active jobs that use the truck or a crew member of booking at the same time. */
export function findConflicts(document: BusinessDocument, booking: Booking): Conflict[] {
  if (booking.truckId === null && booking.crewIds.length === 0) return [];
  const date = getDatePart(booking.start);
  const end = getJobEnd(booking);

  // A job lasts at most one day, so an overlapping job starts within a day of booking.
  return [addDays(date, -1), date, addDays(date, 1)]
    .flatMap((nearbyDate) => getJobsOnDate(getActiveJobs(document.jobs), nearbyDate))
    .filter((job) => job.id !== booking.id && job.start < end)
    .map((job) => ({ job, resourceNames: getSharedResourceNames(document, booking, job) }))
    .filter(({ job, resourceNames }) => resourceNames.length > 0 && getJobEnd(job) > booking.start);
}

/** The conflicts of visits that move together, which therefore cannot overlap one another. */
export function findSeriesConflicts(document: BusinessDocument, visits: Booking[]): Conflict[] {
  const visitIds = new Set(visits.map(({ id }) => id));
  return visits
    .flatMap((visit) => findConflicts(document, visit))
    .filter(({ job }) => !visitIds.has(job.id));
}
