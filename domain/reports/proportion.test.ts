import { calculateProportion } from './proportion';

test('rounds a half up', () => {
  expect(calculateProportion(5, 1, 2)).toBe(3);
});

test('rounds a negative half away from zero', () => {
  expect(calculateProportion(-5, 1, 2)).toBe(-3);
});

test('rounds down a quotient that floating point would round to a half', () => {
  // 999,999,998 × 500,000,000 ÷ 999,999,999 = 499,999,999.4999999995
  expect(calculateProportion(999_999_998, 500_000_000, 999_999_999)).toBe(499_999_999);
});

test('returns zero for a denominator of zero', () => {
  expect(calculateProportion(100, 0, 0)).toBe(0);
});
