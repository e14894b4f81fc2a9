import fc from 'fast-check';

import { formatAmount, parseAmount, parseAmountText, toDecimalString } from './money';

const US_DOLLARS = { currency: 'USD', locale: 'en-US' };

test.each([
  ['87.50', 'USD', 'en-US', 8750],
  ['87,50', 'USD', 'en-US', 8750],
  [' $ 87.5 ', 'USD', 'en-US', 8750],
  ['.5', 'USD', 'en-US', 50],
  ['12.', 'USD', 'en-US', 1200],
  ['1,250.00', 'USD', 'en-US', 125000],
  ['1,250', 'USD', 'en-US', 125000],
  ['1.250,00', 'EUR', 'de-DE', 125000],
  ['1.250 €', 'EUR', 'de-DE', 125000],
  ['1 250,00', 'EUR', 'fr-FR', 125000],
  ['1,25,000', 'INR', 'en-IN', 12500000],
  ['1.250', 'KWD', 'en-US', 1250],
  ['¥12,345', 'JPY', 'en-US', 12345],
  ['20 usd', 'USD', 'en-US', 2000],
  ['$20.00 USD', 'USD', 'en-US', 2000],
  ['US$20', 'USD', 'en-US', 2000],
  ['20 kr', 'DKK', 'da-DK', 2000],
  ['\u202A$1,250.00\u202C', 'USD', 'en-US', 125000],
  ['１２，３４５', 'JPY', 'ja-JP', 12345],
  ['١٢٫٥٠٠', 'KWD', 'ar-KW', 12500],
])('parses %j as %s in %s', (text, currency, locale, expectedAmount) => {
  expect(parseAmount(text, { currency, locale })).toBe(expectedAmount);
});

test.each([
  ['', 'notANumber'],
  ['.', 'notANumber'],
  ['12abc', 'notANumber'],
  ['50¢', 'notANumber'],
  ['5²', 'notANumber'],
  ['1e3', 'notANumber'],
  ['12 50', 'notANumber'],
  ['1,25,000', 'notANumber'],
  ['0,125', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['-5', 'negative'],
  ['$-5', 'negative'],
  ['1.250', 'tooManyDecimals'],
  ['10,000,000.00', 'tooLarge'],
])('rejects %j as %s', (text, problem) => {
  expect(parseAmountText(text, US_DOLLARS)).toEqual({ problem });
});

test('formats a currency without minor units', () => {
  expect(formatAmount(13580, { currency: 'JPY', locale: 'en-US' })).toBe('¥13,580');
});

test('formats negative zero without a sign', () => {
  expect(formatAmount(-0, US_DOLLARS)).toBe('$0.00');
});

test('formats a negative amount with a minus sign', () => {
  expect(formatAmount(-2500, US_DOLLARS)).toBe('−$25.00');
});

test('converts minor units to a decimal string', () => {
  expect(toDecimalString(-125005, 'USD')).toBe('-1250.05');
});

test('parses every formatted amount back to the same minor units', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 999_999_999 }),
    fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'INR', 'CHF', 'BRL', 'SEK'),
    fc.constantFrom(
      'en-US',
      'en-GB',
      'en-IN',
      'de-DE',
      'de-CH',
      'fr-FR',
      'pt-BR',
      'es-ES',
      'da-DK',
      'he-IL',
      'ar-KW',
      'fa-IR',
    ),
    (amount, currency, locale) => {
      const format = { currency, locale };
      expect(parseAmount(formatAmount(amount, format), format)).toBe(amount);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('parses arbitrary text to null or to an integer within the limit', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,$ -e') });
  const property = fc.property(textArbitrary, (text) => {
    const amount = parseAmount(text, US_DOLLARS) ?? 0;
    expect(Number.isInteger(amount) && amount >= 0 && amount <= 999_999_999).toBe(true);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
