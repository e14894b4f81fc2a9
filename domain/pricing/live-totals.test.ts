import { createLineItem } from '@/test/helpers/factories';

import { calculateLiveLineAmount, calculateLiveTotals } from './live-totals';

const lines = [createLineItem({ unitPrice: 35000 })];

test('applies a valid discount and tax rate', () => {
  expect(calculateLiveTotals({ lines, discount: 5000, taxRatePct: 10 })).toEqual({
    subtotal: 35000,
    discount: 5000,
    tax: 3000,
    total: 33000,
    isDiscountCapped: false,
  });
});

test.each([NaN, null])('counts a discount of %p as zero', (discount) => {
  expect(calculateLiveTotals({ lines, discount, taxRatePct: 10 }).total).toBe(38500);
});

test.each([NaN, null, Infinity])('counts a tax rate of %p as zero', (taxRatePct) => {
  expect(calculateLiveTotals({ lines, discount: 0, taxRatePct }).total).toBe(35000);
});

test('caps a discount above the subtotal and reports it', () => {
  const totals = calculateLiveTotals({ lines, discount: 35001, taxRatePct: 10 });

  expect(totals).toMatchObject({ total: 0, isDiscountCapped: true });
});

test.each([
  [1.5, 8750, 13125],
  [NaN, 8750, 0],
  [1.5, null, 0],
])('a line with qty %p and unitPrice %p has the amount %i', (qty, unitPrice, expectedAmount) => {
  expect(calculateLiveLineAmount(createLineItem({ qty, unitPrice }))).toBe(expectedAmount);
});
