import { DomainError } from './errors/domain-error';
import { memoizeByIdentity } from './memoize';

export interface Identified {
  id: string;
}

/** Building an index costs about as much as this many scans. */
const MAX_SCAN_COUNT = 4;

/** Most callers read few records, so the index is built only after MAX_SCAN_COUNT scans. */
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

export function assertRecordExists(records: readonly Identified[], id: string): void {
  getRecord(records, id);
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
