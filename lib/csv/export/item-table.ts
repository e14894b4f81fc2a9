import { ITEM_FATE_LABELS } from '@/domain/items/item-text';
import { getRecord } from '@/domain/records';
import { findItemsInRange, getCountedFee, listItemEntries } from '@/domain/reports/item-entries';
import { compareByDate } from '@/domain/sorting';

import { createExportTable, type ExportQuery } from './export-table';

/** A sale is its own row, because it can fall in a later period than the job. */
export function createItemTable({ document, range }: ExportQuery) {
  function listRows() {
    const { hauled, sales } = listItemEntries(document, range);
    return [...hauled, ...sales].sort(compareByDate);
  }

  const { hauledItems, soldItems } = findItemsInRange(document, range);
  const rows = { length: hauledItems.length + soldItems.length, listRows };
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
