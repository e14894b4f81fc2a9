import { memoizeByIdentity } from '../memoize';
import { findRecord } from '../records';
import type { Customer } from '../schemas/customer';
import { createTextMatcher, normalizeText } from './text-search';

/**
 * Creates a search that matches getText(record) and the name of the record's customer, and keeps
 * the order. Its index is built once for each version of records and customers.
 */
export function createRecordSearch<Item extends { customerId: string }>(
  getText: (record: Item) => string,
) {
  const getIndexLookup = memoizeByIdentity((customers: readonly Customer[]) =>
    memoizeByIdentity((records: readonly Item[]) =>
      records.map((record) =>
        normalizeText(`${getText(record)} ${findRecord(customers, record.customerId)?.name ?? ''}`),
      ),
    ),
  );

  return (records: readonly Item[], customers: readonly Customer[], query: string) => {
    if (query.trim() === '') return records;
    const searchTexts = getIndexLookup(customers)(records);
    const matchesQuery = createTextMatcher(query);
    return records.filter((_record, index) => matchesQuery(searchTexts[index] ?? ''));
  };
}
