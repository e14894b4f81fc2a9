/** Returns record itself when it already has every value of changes. */
export function mergeChanges<Item extends object>(record: Item, changes: Partial<Item>): Item {
  const mergedRecord = { ...record, ...changes };
  return JSON.stringify(mergedRecord) === JSON.stringify(record) ? record : mergedRecord;
}
