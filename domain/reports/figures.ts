import { groupBy, sumBy } from '../aggregation';

export type EntryType =
  'payment' | 'refund' | 'invoice' | 'quote' | 'job' | 'item' | 'itemSale' | 'itemFee' | 'expense';

/** One record's contribution to a figure. */
export interface ReportEntry {
  type: EntryType;
  recordId: string;
  date: string;
  /** Signed minor units, minutes or a count, in the unit of the figure. */
  value: number;
}

export interface ReportFigure<Key extends string = string> {
  key: Key;
  /** Always the sum of the values of entries. */
  value: number;
  entries: readonly ReportEntry[];
}

/** The key of the figure for entries without a truck or crew. */
const UNASSIGNED_KEY = 'unassigned';

export function sumValues(items: readonly { value: number }[]): number {
  return sumBy(items, ({ value }) => value);
}

export function createFigure<Key extends string>(
  key: Key,
  entries: readonly ReportEntry[],
): ReportFigure<Key> {
  return { key, value: sumValues(entries), entries };
}

export function replaceValue({ type, recordId, date }: ReportEntry, value: number): ReportEntry {
  return { type, recordId, date, value };
}

/** One figure for each of keys, in that order, including those without entries. */
export function createFixedFigures<Key extends string, Entry extends ReportEntry>(
  keys: readonly Key[],
  entries: readonly Entry[],
  getKey: (entry: Entry) => Key,
): ReportFigure<Key>[] {
  const groups = groupBy(entries, getKey);
  return keys.map((key) => createFigure(key, groups.get(key) ?? []));
}

/** One figure for each key in use, highest value first and the unassigned one last. */
export function createRankedFigures<Entry extends ReportEntry>(
  entries: readonly Entry[],
  getKey: (entry: Entry) => string | null,
): ReportFigure[] {
  const groups = groupBy(entries, (entry) => getKey(entry) ?? UNASSIGNED_KEY);
  const getRank = ({ key }: ReportFigure) => (key === UNASSIGNED_KEY ? 1 : 0);
  return Array.from(groups, ([key, group]) => createFigure(key, group)).sort(
    (left, right) => getRank(left) - getRank(right) || right.value - left.value,
  );
}

/** A key without entries in the period gives a figure of zero. */
export function getFigure(figures: readonly ReportFigure[], key: string): ReportFigure {
  return figures.find((figure) => figure.key === key) ?? createFigure(key, []);
}
