/** Returns the entries of fields whose value differs from that of record. */
export function getChangedFields<Item extends object>(
  record: Item,
  fields: Partial<Item>,
): Partial<Item> {
  const changes: Partial<Item> = {};
  for (const name in fields) {
    if (JSON.stringify(fields[name]) !== JSON.stringify(record[name])) changes[name] = fields[name];
  }
  return changes;
}

/** Returns record itself when it already has every value of fields. */
export function mergeChanges<Item extends object>(record: Item, fields: Partial<Item>): Item {
  const changes = getChangedFields(record, fields);
  return Object.keys(changes).length > 0 ? { ...record, ...changes } : record;
}
