import { countDaysBetween } from '../dates';
import { formatCount, type Formatter, joinDetails } from '../formatter';
import type { Truck } from '../schemas/fleet';
import type { TruckRenewal } from './truck-renewals';

const RENEWAL_LABELS = { registration: 'Registration', insurance: 'Insurance' };

/** `7HX 204 · 15 yd³` */
export function formatTruckDetail(
  { plate, capacityYd3 }: Truck,
  { formatDecimal }: Formatter,
): string {
  return joinDetails(plate, capacityYd3 > 0 && `${formatDecimal(capacityYd3)} yd³`);
}

/** `Insurance due Apr 2`, `Insurance due today` or `Insurance 3 days overdue`. */
export function formatRenewal(
  { kind, dueDate }: TruckRenewal,
  today: string,
  formatter: Formatter,
): string {
  const label = RENEWAL_LABELS[kind];
  if (dueDate < today)
    return `${label} ${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`;
  return `${label} due ${dueDate === today ? 'today' : formatter.formatShortDate(dueDate, today)}`;
}
