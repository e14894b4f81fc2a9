import { DomainError } from './errors/domain-error';
import { memoizeByIdentity } from './memoize';

export interface Identified {
  id: string;
}

/** Building an index costs about as much as this many scans. */
const MAX_SCAN_COUNT = 4;

/** A commit or a detail screen reads few records, so the index is built only for a larger demand. */
const getIdLookup = memoizeByIdentity((records: readonly Identified[]) => {
  const recordsById = new Map<string, Identified | undefined>();
  let isIndexed = false;

  return (id: string) => {
    if (isIndexed || recordsById.has(id)) return recordsById.get(id);
    if (recordsById.size < MAX_SCAN_COUNT) {
      // New and recently edited records are near the end.
      recordsById.set(
        id,
        records.findLast((record) => record.id === id),
      );
    } else {
      for (const record of records) recordsById.set(record.id, record);
      isIndexed = true;
    }
    return recordsById.get(id);
  };
});

export function findRecord<Item extends Identified>(
  records: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return id ? (getIdLookup(records)(id) as Item | undefined) : undefined;
}

export function getRecord<Item extends Identified>(records: readonly Item[], id: string): Item {
  const record = findRecord(records, id);
  if (!record) throw new DomainError('recordNotFound', `no record has id ${id}`, { id });
  return record;
}

/** Replaces the record with the same id, or appends it. Other records keep their identity. */
export function upsertRecord<Item extends Identified>(records: Item[], record: Item): Item[] {
  const storedRecord = findRecord(records, record.id);
  if (!storedRecord) return records.concat([record]);
  return replaceRecords(records, [storedRecord], () => record);
}

/** Applies getReplacement to each of targets, which must be elements of records. */
export function replaceRecords<Item>(
  records: Item[],
  targets: readonly Item[],
  getReplacement: (target: Item) => Item,
): Item[] {
  if (targets.length === 0) return records;
  const nextRecords = records.slice();
  // A comparison by identity reads no record, which makes it much faster than one by id.
  for (const target of targets) nextRecords[records.lastIndexOf(target)] = getReplacement(target);
  return nextRecords;
}

export function updateRecord<Item extends Identified>(
  records: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return upsertRecord(records, { ...getRecord(records, id), ...changes });
}

export function removeRecord<Item extends Identified>(records: Item[], id: string): Item[] {
  return records.filter((record) => record.id !== id);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

/** Orders by UTF-16 code unit, which sorts ISO dates chronologically. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function compareByName(left: { name: string }, right: { name: string }): number {
  return nameCollator.compare(left.name, right.name);
}

/** Groups items by key in their original order, and omits items whose key is null. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

const NO_RECORDS: readonly never[] = [];

/** Creates a lookup by key whose index is built once for each version of a collection. */
export function createGroupLookup<Item>(getKey: (item: Item) => string | null) {
  const getGroups = memoizeByIdentity((items: readonly Item[]) => groupBy(items, getKey));
  return (items: readonly Item[], key: string): readonly Item[] =>
    getGroups(items).get(key) ?? NO_RECORDS;
}
