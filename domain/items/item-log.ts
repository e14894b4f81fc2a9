import { sumBy } from '../aggregation';
import { addDays } from '../dates';
import { isJobBooked } from '../jobs/job-status';
import type { HaulItem, ItemFate } from '../schemas/haul-item';
import type { Job } from '../schemas/job';
import { compareByStart } from '../sorting';
import { createRecordSearch } from '../text/record-search';

export interface ItemFilter {
  /** Null matches every fate. */
  fate: ItemFate | null;
  sale: 'all' | 'sold' | 'unsold';
}

export const NO_ITEM_FILTER: ItemFilter = { fate: null, sale: 'all' };

/** The matching items, most recently logged first. */
export function filterItems(items: readonly HaulItem[], { fate, sale }: ItemFilter): HaulItem[] {
  return items
    .filter(
      (item) =>
        (fate === null || item.fate === fate) &&
        (sale === 'all' || item.sold === (sale === 'sold')),
    )
    .reverse();
}

export function calculateItemTotals(items: readonly HaulItem[]) {
  return {
    quantity: sumBy(items, ({ qty }) => qty),
    sales: sumBy(items, ({ sold, salePrice }) => (sold ? (salePrice ?? 0) : 0)),
    disposalFees: sumBy(items, ({ disposalFee }) => disposalFee ?? 0),
  };
}

/** The jobs that can have hauled items by today, latest first. */
export function getHauledJobs(jobs: readonly Job[], today: string): Job[] {
  const tomorrow = addDays(today, 1);
  return jobs
    .filter((job) => isJobBooked(job) && (job.start < tomorrow || job.status !== 'scheduled'))
    .sort(compareByStart)
    .reverse();
}

/** A job has no text of its own to match. */
export const searchJobsByCustomer = createRecordSearch<Job>(() => '');
