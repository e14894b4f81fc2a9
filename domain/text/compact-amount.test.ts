import { formatCompactAmount } from './compact-amount';

test.each([
  [0, '0'],
  [33000, '330'],
  [99950, '1.0k'],
  [2134000, '21.3k'],
  [21340000, '213k'],
  [-150000, '-1.5k'],
  [999999999, '10.0M'],
])('formats %i cents as %s', (amount, expectedText) => {
  expect(formatCompactAmount(amount, { currency: 'USD', locale: 'en-US' })).toBe(expectedText);
});
