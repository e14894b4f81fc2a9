import { addDays, countDaysBetween, type DateRange } from '../dates';
import type { ReportEntry } from './figures';
import { createPeriod } from './period';

export type TrendInterval = 'week' | 'month' | 'year';

const MAX_WEEKLY_DAY_COUNT = 42;
const MAX_POINT_COUNT = 12;

function getIntervalEnd(interval: TrendInterval, from: string): string {
  return interval === 'week' ? addDays(from, 6) : createPeriod(interval, from).range.to;
}

/** Stops after one more than MAX_POINT_COUNT parts. */
function splitRange(range: DateRange, interval: TrendInterval): DateRange[] {
  const parts: DateRange[] = [];
  let { from } = range;
  while (from <= range.to && parts.length <= MAX_POINT_COUNT) {
    const end = getIntervalEnd(interval, from);
    parts.push({ from, to: end < range.to ? end : range.to });
    from = addDays(end, 1);
  }
  return parts;
}

/** Sums entries over the shortest interval that fits a chart. Null when no interval fits. */
export function calculateTrend(entries: readonly ReportEntry[], range: DateRange) {
  const isShort = countDaysBetween(range.from, range.to) < MAX_WEEKLY_DAY_COUNT;
  const intervals: TrendInterval[] = isShort ? ['week'] : ['month', 'year'];

  for (const interval of intervals) {
    const points = splitRange(range, interval).map((part) => ({ range: part, value: 0 }));
    if (points.length < 2 || points.length > MAX_POINT_COUNT) continue;
    for (const { date, value } of entries) {
      const point = points.find((candidate) => date <= candidate.range.to);
      if (point) point.value += value;
    }
    return { interval, points };
  }
  return null;
}
