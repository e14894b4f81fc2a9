import { memoizeByIdentity } from './memoize';

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

export function sumAmounts(records: readonly { amount: number }[]): number {
  return sumBy(records, ({ amount }) => amount);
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
