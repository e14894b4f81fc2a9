import { addDays, addMonths, type DateRange, getMonthRange, isInRange } from '../dates';
import type { Formatter } from '../formatter';

export type PeriodKind = 'month' | 'quarter' | 'year' | 'custom';

export interface Period {
  kind: PeriodKind;
  range: DateRange;
}

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };
const CALENDAR_KINDS = ['month', 'quarter', 'year'] as const;
type CalendarKind = (typeof CALENDAR_KINDS)[number];

function getMonthIndex(date: string): number {
  return Number(date.slice(5, 7)) - 1;
}

/** The calendar month, quarter or year that contains date. */
export function createPeriod(kind: CalendarKind, date: string): Period {
  const monthCount = MONTH_COUNTS[kind];
  const from = addMonths(getMonthRange(date).from, -(getMonthIndex(date) % monthCount));
  return { kind, range: { from, to: addDays(addMonths(from, monthCount), -1) } };
}

/** The calendar period that equals range, or else a custom period. */
export function createPeriodFromRange(range: DateRange): Period {
  const calendarPeriod = CALENDAR_KINDS.map((kind) => createPeriod(kind, range.from)).find(
    (period) => period.range.from === range.from && period.range.to === range.to,
  );
  return calendarPeriod ?? { kind: 'custom', range };
}

/** The result contains today if period does, and otherwise the first day of period. */
export function changePeriodKind(period: Period, kind: PeriodKind, today: string): Period {
  const { range } = period;
  if (kind === 'custom') return { kind, range };
  return createPeriod(kind, isInRange(today, range) ? today : range.from);
}

/** Sets one end of a custom period, and moves the other end if the two would cross. */
export function changePeriodEnd({ range }: Period, end: keyof DateRange, date: string): Period {
  const nextRange = { ...range, [end]: date };
  const isOrdered = nextRange.from <= nextRange.to;
  return { kind: 'custom', range: isOrdered ? nextRange : { from: date, to: date } };
}

/** The previous (-1) or next (1) calendar period. A custom period has neither. */
export function shiftPeriod(period: Period, direction: -1 | 1): Period {
  const { kind, range } = period;
  if (kind === 'custom') return period;
  return createPeriod(kind, addMonths(range.from, direction * MONTH_COUNTS[kind]));
}

/** `March 2027`, `Q1 2027`, `2027` or `Mar 1, 2027 – Mar 15, 2027`. */
export function formatPeriod({ kind, range }: Period, formatter: Formatter): string {
  const year = range.from.slice(0, 4);
  switch (kind) {
    case 'month':
      return formatter.formatMonthYear(range.from);
    case 'quarter':
      return `Q${getMonthIndex(range.from) / 3 + 1} ${year}`;
    case 'year':
      return year;
    case 'custom':
      return `${formatter.formatDate(range.from)} – ${formatter.formatDate(range.to)}`;
  }
}
