import { type DateRange, isInRange } from '../dates';
import { calculateNetAmount, filterLedger, type Ledger } from './ledger';

/** Payments and deposits less refunds, each on its own date. Tips are excluded. */
export function calculateRevenue(ledger: Ledger, range: DateRange): number {
  return calculateNetAmount(filterLedger(ledger, ({ date }) => isInRange(date, range)));
}
