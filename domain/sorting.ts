import { getNormalizedName } from './text/text-search';

/** Orders by UTF-16 code unit, which sorts ISO dates chronologically. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function compareByDate(left: { date: string }, right: { date: string }): number {
  return compareStrings(left.date, right.date);
}

export function compareByStart(left: { start: string }, right: { start: string }): number {
  return compareStrings(left.start, right.start);
}

export function compareByDueDate(left: { dueDate: string }, right: { dueDate: string }): number {
  return compareStrings(left.dueDate, right.dueDate);
}

/** Of the records with one date, the last in records comes first. */
export function sortNewestFirst<Item extends { date: string }>(records: readonly Item[]): Item[] {
  return [...records].sort(compareByDate).reverse();
}

/** Sorts by normalized name, which is much faster than Intl.Collator on a large collection. */
export function sortByName<Item extends { name: string }>(records: readonly Item[]): Item[] {
  return records
    .map((record) => ({ record, key: getNormalizedName(record) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ record }) => record);
}
