import { sumAmounts } from './balances';
import { type DateRange, isInRange } from './dates';
import type { BusinessDocument } from './schemas/document';

/** Payments and deposits less refunds, each on its own date. Tips are excluded. */
export function calculateRevenue(
  { payments, refunds }: Pick<BusinessDocument, 'payments' | 'refunds'>,
  range: DateRange,
): number {
  const isDatedInRange = ({ date }: { date: string }) => isInRange(date, range);
  return sumAmounts(payments.filter(isDatedInRange)) - sumAmounts(refunds.filter(isDatedInRange));
}
