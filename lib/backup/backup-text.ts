import { toDateTimeString } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';

/** `Mar 23, 2027 at 9:41 AM`, in the device's time zone. */
export function formatInstant(instant: string, { formatDate, formatTime }: Formatter): string {
  const dateTime = toDateTimeString(new Date(instant));
  return `${formatDate(dateTime)} at ${formatTime(dateTime)}`;
}

/** month is `YYYY-MM`. */
export function formatMonth(month: string, { formatMonthYear }: Formatter): string {
  return formatMonthYear(`${month}-01`);
}
