import { type DateRange, getDatePart, isInRange } from '../dates';
import { areItemFeesIncluded } from '../expenses/disposal-costs';
import { getRecord } from '../records';
import { getJobsStartingInRange } from '../schedule/schedule-jobs';
import type { BusinessDocument } from '../schemas/document';
import type { HaulItem } from '../schemas/haul-item';
import type { Job } from '../schemas/job';
import type { EntryType, ReportEntry } from './figures';

export interface ItemEntry extends ReportEntry {
  item: HaulItem;
  job: Job;
}

export interface ItemEntries {
  /** The items of the jobs dated in the range. value is the quantity. */
  hauled: ItemEntry[];
  /** The items sold in the range. value is the sale price. */
  sales: ItemEntry[];
  /** The hauled items with a fee that no disposal expense includes. value is the negated fee. */
  fees: ItemEntry[];
}

/** The item's disposal fee, or 0 when a disposal expense already contains it. */
export function getCountedFee({ expenses }: BusinessDocument, item: HaulItem): number {
  return item.disposalFee && !areItemFeesIncluded(expenses, item.jobId) ? item.disposalFee : 0;
}

/** An item that was sold without a saleDate counts on the date of its job. */
export function findItemsInRange({ jobs, haulItems }: BusinessDocument, range: DateRange) {
  const jobIds = new Set(getJobsStartingInRange(jobs, range).map(({ id }) => id));
  return {
    hauledItems: haulItems.filter(({ jobId }) => jobIds.has(jobId)),
    soldItems: haulItems.filter(
      ({ sold, saleDate, jobId }) =>
        sold && (saleDate ? isInRange(saleDate, range) : jobIds.has(jobId)),
    ),
  };
}

export function listItemEntries(document: BusinessDocument, range: DateRange): ItemEntries {
  const { hauledItems, soldItems } = findItemsInRange(document, range);

  function createEntry(type: EntryType, item: HaulItem, value: number, date?: string | null) {
    const job = getRecord(document.jobs, item.jobId);
    return { type, recordId: item.id, date: date ?? getDatePart(job.start), value, item, job };
  }

  return {
    hauled: hauledItems.map((item) => createEntry('item', item, item.qty)),
    sales: soldItems.map((item) =>
      createEntry('itemSale', item, item.salePrice ?? 0, item.saleDate),
    ),
    fees: hauledItems
      .filter((item) => getCountedFee(document, item) > 0)
      .map((item) => createEntry('itemFee', item, -getCountedFee(document, item))),
  };
}
