import { addDays } from '../dates';
import { getJobItems, getJobsOnDate } from '../indexes';
import { calculateItemTotals } from '../items/item-log';
import { isFeeLine } from '../jobs/job-fees';
import { isJobBooked } from '../jobs/job-status';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Expense } from '../schemas/expense';
import type { Job } from '../schemas/job';
import { compareByStart } from '../sorting';
import { getJobDisposalShares } from './disposal-costs';

type DisposalTrip = Pick<Expense, 'id' | 'date' | 'truckId'>;

/**
 * The truck's started jobs of the day that no other disposal expense carried, earliest first. A job
 * with only a fee hauled nothing.
 */
export function suggestJobIds(document: BusinessDocument, trip: DisposalTrip): string[] {
  if (trip.truckId === null) return [];
  const isOnOtherTrip = (jobId: string) =>
    getJobDisposalShares(document.expenses, jobId).some(({ expense }) => expense.id !== trip.id);

  return getJobsOnDate(document.jobs, trip.date)
    .filter(({ status }) => status === 'completed' || status === 'in_progress')
    .filter(({ lines }) => lines.length === 0 || !lines.every(isFeeLine))
    .filter(({ id, truckId }) => truckId === trip.truckId && !isOnOtherTrip(id))
    .sort(compareByStart)
    .map(({ id }) => id);
}

/**
 * Lists the jobs in selectedIds and those that the truck can have carried on date or in the
 * earlierDayCount days before it, earliest first. A job without a truck matches every truck.
 */
export function listCandidateJobs(
  { jobs }: BusinessDocument,
  { date, truckId }: DisposalTrip,
  { selectedIds, earlierDayCount }: { selectedIds: readonly string[]; earlierDayCount: number },
): Job[] {
  const datedJobs = Array.from({ length: earlierDayCount + 1 }, (_, dayCount) =>
    getJobsOnDate(jobs, addDays(date, -dayCount)),
  )
    .flat()
    .filter(isJobBooked)
    .filter((job) => !truckId || !job.truckId || job.truckId === truckId);
  const selectedJobs = selectedIds.flatMap((id) => findRecord(jobs, id) ?? []);
  return [...new Set([...datedJobs, ...selectedJobs])].sort(compareByStart);
}

export function sumItemFees({ haulItems }: BusinessDocument, jobIds: readonly string[]): number {
  const items = jobIds.flatMap((jobId) => getJobItems(haulItems, jobId));
  return calculateItemTotals(items).disposalFees;
}
