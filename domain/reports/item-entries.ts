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

function createEntry(type: EntryType, item: HaulItem, job: Job, date: string, value: number) {
  return { type, recordId: item.id, date, value, item, job };
}

export function listItemEntries(document: BusinessDocument, range: DateRange): ItemEntries {
  const entries: ItemEntries = { hauled: [], sales: [], fees: [] };
  const jobIds = new Set(getJobsStartingInRange(document.jobs, range).map(({ id }) => id));
  const items = document.haulItems.filter(
    ({ jobId, saleDate }) => jobIds.has(jobId) || (saleDate && isInRange(saleDate, range)),
  );
  for (const item of items) {
    const job = getRecord(document.jobs, item.jobId);
    const jobDate = getDatePart(job.start);
    const saleDate = item.saleDate ?? jobDate;
    if (item.sold && isInRange(saleDate, range)) {
      entries.sales.push(createEntry('itemSale', item, job, saleDate, item.salePrice ?? 0));
    }
    if (!isInRange(jobDate, range)) continue;
    entries.hauled.push(createEntry('item', item, job, jobDate, item.qty));
    const fee = getCountedFee(document, item);
    if (fee > 0) entries.fees.push(createEntry('itemFee', item, job, jobDate, -fee));
  }
  return entries;
}
