import { type LineItem, lineItemSchema, type Pricing } from '../schemas/fields';
import { calculateLineAmount, calculateSubtotal, calculateTotals } from '../totals';

/**
 * Calculates the totals of unvalidated form values. A null or NaN discount or taxRatePct counts
 * as zero, and discount is capped at the subtotal.
 */
export function calculateLiveTotals({ lines, discount, taxRatePct }: Pricing) {
  const subtotal = calculateSubtotal(lines);
  const totals = calculateTotals({
    lines,
    discount: Math.min(discount || 0, subtotal),
    taxRatePct: Number.isFinite(taxRatePct) ? taxRatePct : 0,
  });
  return { ...totals, isDiscountCapped: discount > subtotal };
}

const lineFactorsSchema = lineItemSchema.pick({ qty: true, unitPrice: true });

/** Zero while the qty or unitPrice of a form is missing or invalid. */
export function calculateLiveLineAmount(line: LineItem): number {
  return lineFactorsSchema.safeParse(line).success ? calculateLineAmount(line) : 0;
}
