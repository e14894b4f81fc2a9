import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

// Dates are `YYYY-MM-DD` and wall-clock times are `YYYY-MM-DDTHH:mm`; both compare as strings.
// Their arithmetic runs in UTC, where daylight saving time cannot shift a result.
dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

/** Both ends are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Reports and reminders call this for each record, where dayjs would be ten times slower. */
export function toDateString(instant: Date): string {
  const parts = [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export function toDateTimeString(instant: Date): string {
  return dayjs(instant).format(DATE_TIME_FORMAT);
}

/** Resolves a date or wall-clock time in the device's current time zone. */
export function toInstant(dateOrDateTime: string): Date {
  return dayjs(dateOrDateTime).toDate();
}

export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: string): string {
  return dateTime.slice(11, 16);
}

/** Returns `YYYY-MM`. */
export function getMonthPart(date: string): string {
  return date.slice(0, 7);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Clamps the day to the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function addMinutes(dateTime: string, minuteCount: number): string {
  return dayjs.utc(dateTime).add(minuteCount, 'minute').format(DATE_TIME_FORMAT);
}

/** Negative when toDate precedes fromDate. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');
}

/** Ignores the day of the month. Negative when the month of toDate precedes that of fromDate. */
export function countMonthsBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(getMonthPart(toDate)).diff(dayjs.utc(getMonthPart(fromDate)), 'month');
}

/** firstWeekday is 0 for Sunday through 6 for Saturday. */
export function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((dayjs.utc(date).day() - firstWeekday + 7) % 7));
}

export function getMonthRange(date: string): DateRange {
  return {
    from: `${getMonthPart(date)}-01`,
    to: dayjs.utc(date).endOf('month').format(DATE_FORMAT),
  };
}

export function isInRange(date: string, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}
