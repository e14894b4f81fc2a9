import { addDays, getDatePart } from './dates';
import { memoizeByKey } from './memoize';
import { formatAmount, type MoneyFormat } from './money';
import { localizeDecimalMark } from './text/number-text';

export interface FormatOptions extends MoneyFormat {
  /** Undefined selects the locale's convention. */
  uses24HourClock?: boolean;
}

/** Builds each Intl formatter on first use and reuses it. Wall-clock values are read as UTC. */
function createDateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  const getFormat = memoizeByKey(
    (key) => new Intl.DateTimeFormat(key, { ...options, timeZone: 'UTC' }),
  );
  return (dateOrDateTime: string) => {
    const dateTime = dateOrDateTime.includes('T') ? dateOrDateTime : `${dateOrDateTime}T00:00`;
    return getFormat(locale).format(new Date(`${dateTime}:00Z`));
  };
}

const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Groups digits as English does, because a count is part of an English phrase. */
export function formatInteger(count: number): string {
  return COUNT_FORMAT.format(count);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** 90 gives `1 hr 30 min`. */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Creates the display formats of one region. Date formats take `YYYY-MM-DD[THH:mm]`. */
export function createFormatter({ currency, locale, uses24HourClock }: FormatOptions) {
  const clockOptions: Intl.DateTimeFormatOptions =
    uses24HourClock === undefined ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };
  const formatDate = createDateFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  const formatMonthDay = createDateFormat(locale, { month: 'short', day: 'numeric' });

  /** `Mar 23`, with the year when it differs from that of today. */
  function formatShortDate(date: string, today: string): string {
    return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatDate(date);
  }

  /** `Today`, `Tomorrow`, `Yesterday` or the short date. */
  function formatRelativeDate(dateOrDateTime: string, today: string): string {
    const date = getDatePart(dateOrDateTime);
    if (date === today) return 'Today';
    if (date === addDays(today, 1)) return 'Tomorrow';
    if (date === addDays(today, -1)) return 'Yesterday';
    return formatShortDate(date, today);
  }

  return {
    currency,
    locale,
    formatAmount: (amount: number) => formatAmount(amount, { currency, locale }),
    /** A quantity or rate, without grouping. */
    formatDecimal: (value: number) => localizeDecimalMark(String(value), locale),
    /** `Mar 23, 2027` */
    formatDate,
    formatShortDate,
    formatRelativeDate,
    /** `Tuesday, March 23` */
    formatLongDate: createDateFormat(locale, { weekday: 'long', month: 'long', day: 'numeric' }),
    /** `Tue` */
    formatWeekday: createDateFormat(locale, { weekday: 'short' }),
    /** `March 2027` */
    formatMonthYear: createDateFormat(locale, { month: 'long', year: 'numeric' }),
    /** `Mar` */
    formatShortMonth: createDateFormat(locale, { month: 'short' }),
    /** `10:30 AM` */
    formatTime: createDateFormat(locale, { hour: 'numeric', minute: '2-digit', ...clockOptions }),
    /** `10 AM` */
    formatHour: createDateFormat(locale, { hour: 'numeric', ...clockOptions }),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
