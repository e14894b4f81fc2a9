import { sortResources } from '../fleet/resources';
import type { Formatter } from '../formatter';
import { getJobsOnDate } from '../indexes';
import { isJobBooked } from '../jobs/job-status';
import { formatJobTime } from '../jobs/job-time';
import { findRecord, getRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';
import { compareByStart } from '../sorting';

export const UNASSIGNED_LABEL = 'Unassigned';

export interface TruckScheduleQuery {
  /** Null selects the jobs that have no truck. */
  truckId: string | null;
  date: string;
}

/** Display text. An absent value is an empty string. Prices are omitted. */
export interface TruckScheduleEntry {
  time: string;
  customerName: string;
  address: string;
  phone: string;
  crew: string;
  load: string;
  notes: string;
}

export interface TruckSchedule {
  truckName: string;
  dateText: string;
  entries: TruckScheduleEntry[];
}

/** The jobs that start on date and are not cancelled, earliest first. */
function getTruckScheduleJobs(jobs: readonly Job[], { truckId, date }: TruckScheduleQuery): Job[] {
  return getJobsOnDate(jobs, date)
    .filter((job) => job.truckId === truckId && isJobBooked(job))
    .sort(compareByStart);
}

export interface TruckScheduleSummary {
  truckId: string | null;
  truckName: string;
  jobCount: number;
}

/** One summary for each truck that has jobs on date, then one for the jobs without a truck. */
export function listTruckSchedules(
  { trucks, jobs }: BusinessDocument,
  date: string,
): TruckScheduleSummary[] {
  return [...sortResources(trucks), { id: null, name: UNASSIGNED_LABEL }]
    .map(({ id: truckId, name }) => ({
      truckId,
      truckName: name,
      jobCount: getTruckScheduleJobs(jobs, { truckId, date }).length,
    }))
    .filter(({ jobCount }) => jobCount > 0);
}

function createEntry(
  document: BusinessDocument,
  job: Job,
  formatter: Formatter,
): TruckScheduleEntry {
  const customer = getRecord(document.customers, job.customerId);
  const lineTexts = job.lines.map(({ description, qty }) =>
    qty === 1 ? description : `${description} × ${formatter.formatDecimal(qty)}`,
  );
  return {
    time: formatJobTime(job, formatter),
    customerName: customer.name,
    address: job.address,
    phone: customer.phone,
    crew: job.crewIds.map((id) => getRecord(document.crewMembers, id).name).join(', '),
    load: lineTexts.join(', '),
    notes: job.notes,
  };
}

export function createTruckSchedule(
  document: BusinessDocument,
  query: TruckScheduleQuery,
  formatter: Formatter,
): TruckSchedule {
  return {
    truckName: findRecord(document.trucks, query.truckId)?.name ?? UNASSIGNED_LABEL,
    dateText: formatter.formatLongDate(query.date),
    entries: getTruckScheduleJobs(document.jobs, query).map((job) =>
      createEntry(document, job, formatter),
    ),
  };
}

function formatEntryText(entry: TruckScheduleEntry, index: number): string {
  const textLines = [
    `${index + 1}. ${entry.time}`,
    entry.customerName,
    entry.address,
    entry.phone,
    entry.crew && `Crew: ${entry.crew}`,
    entry.load && `Load: ${entry.load}`,
    entry.notes && `Notes: ${entry.notes}`,
  ];
  return textLines.filter(Boolean).join('\n');
}

/** Plain text for a messaging app. */
export function formatTruckScheduleText({ truckName, dateText, entries }: TruckSchedule): string {
  return [`Run sheet: ${truckName}\n${dateText}`, ...entries.map(formatEntryText)].join('\n\n');
}
