import { ITEM_FATE_LABELS } from '@/domain/items/item-text';
import { getRecord } from '@/domain/records';
import { getCountedFee, listItemEntries } from '@/domain/reports/item-entries';
import { compareByDate } from '@/domain/sorting';

import { createExportTable, type ExportQuery } from './export-table';

/** A sale is its own row, because it can fall in a later period than the job. */
export function createItemTable({ document, range }: ExportQuery) {
  const { hauled, sales } = listItemEntries(document, range);
  const rows = [...hauled, ...sales].sort(compareByDate);
  return createExportTable(rows, {
    Date: ({ date }) => date,
    Type: ({ type }) => (type === 'item' ? 'Hauled' : 'Sold'),
    Item: ({ item }) => item.description,
    Customer: ({ job }) => getRecord(document.customers, job.customerId).name,
    Fate: ({ item }) => ITEM_FATE_LABELS[item.fate],
    'Quantity hauled': ({ type, value }) => (type === 'item' ? value : null),
    'Disposal fee': ({ type, item }) =>
      type === 'item' ? { amount: getCountedFee(document, item) } : null,
    'Sale price': ({ type, value }) => (type === 'item' ? null : { amount: value }),
  });
}
