import { sumAmounts } from './balances';
import type { Ledger } from './billing/payment-targets';
import { type DateRange, isInRange } from './dates';

/** Payments and deposits less refunds, each on its own date. Tips are excluded. */
export function calculateRevenue({ payments, refunds }: Ledger, range: DateRange): number {
  const isDatedInRange = ({ date }: { date: string }) => isInRange(date, range);
  return sumAmounts(payments.filter(isDatedInRange)) - sumAmounts(refunds.filter(isDatedInRange));
}
