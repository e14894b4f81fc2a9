import Big from 'big.js';

import { MAX_AMOUNT, MAX_LINE_COUNT } from '@/constants/limits';

import { sumBy } from './aggregation';
import { DomainError } from './errors/domain-error';
import type { LineItem, Pricing } from './schemas/fields';

export interface Totals {
  subtotal: number;
  discount: number;
  tax: number;
  total: number;
}

function roundHalfUp(value: Big): number {
  return value.round(0, Big.roundHalfUp).toNumber();
}

export function calculateLineAmount({ qty, unitPrice }: LineItem): number {
  // A product of two integers within the limits is exact without decimal arithmetic.
  return Number.isInteger(qty) ? qty * unitPrice : roundHalfUp(new Big(qty).times(unitPrice));
}

export function calculateSubtotal(lines: readonly LineItem[]): number {
  return sumBy(lines, calculateLineAmount);
}

/** Throws a DomainError when discount exceeds the subtotal. */
export function calculateTotals({ lines, discount, taxRatePct }: Pricing): Totals {
  const subtotal = calculateSubtotal(lines);
  if (discount > subtotal) {
    throw new DomainError(
      'discountExceedsSubtotal',
      `discount (${discount}) exceeds subtotal (${subtotal})`,
      { subtotal },
    );
  }
  const tax = roundHalfUp(new Big(subtotal - discount).times(taxRatePct).times('0.01'));
  return { subtotal, discount, tax, total: subtotal - discount + tax };
}

/** Checks the rules that every saved quote, job and invoice must satisfy. */
export function assertValidPricing(pricing: Pricing): void {
  const lineCount = pricing.lines.length;
  if (lineCount > MAX_LINE_COUNT) {
    throw new DomainError('tooManyLines', `lineCount (${lineCount}) exceeds ${MAX_LINE_COUNT}`, {});
  }
  const { subtotal, total } = calculateTotals(pricing);
  if (Math.max(subtotal, total) > MAX_AMOUNT) {
    throw new DomainError(
      'totalTooLarge',
      `subtotal (${subtotal}) or total (${total}) exceeds ${MAX_AMOUNT}`,
      {},
    );
  }
}
