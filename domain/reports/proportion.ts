/**
 * Returns value × numerator ÷ denominator with a half rounded away from zero, or 0 when
 * denominator is 0. The product of two amounts can exceed 2^53, so the arithmetic uses BigInt.
 */
export function calculateProportion(value: number, numerator: number, denominator: number): number {
  if (denominator === 0) return 0;
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const half = product < 0n ? -divisor : divisor;
  return Number((2n * product + half) / (2n * divisor));
}

export function calculatePercent(numerator: number, denominator: number): number {
  return calculateProportion(100, numerator, denominator);
}
