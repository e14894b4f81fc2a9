import { calculateUnsharedAmount } from './shares';

test.each([
  [10001, [4000, 5000], 1001],
  [10001, [NaN, 5000], 5001],
  [null, [4000], -4000],
])('an amount of %p with the shares %p leaves %i', (amount, shareAmounts, expectedAmount) => {
  expect(calculateUnsharedAmount(amount, shareAmounts)).toBe(expectedAmount);
});
