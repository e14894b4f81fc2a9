import { createLineItem } from '@/test/helpers/factories';

import { createFormatter } from '../formatter';
import { formatLineDetail, formatLineQuantity, summarizeLines } from './line-text';

const formatter = createFormatter({ currency: 'USD', locale: 'en-US' });

test.each([
  [1, 'load', '1 load'],
  [2, 'load', '2 loads'],
  [0.5, 'hour', '0.5 hours'],
  [2, 'each', '2 each'],
  [3, 'yd³', '3 yd³'],
  [2, 'constructor', '2 constructor'],
  [2, '', '2'],
])('formats qty %p with unit %p as %p', (qty, unit, expectedText) => {
  expect(formatLineQuantity(createLineItem({ qty, unit }), formatter)).toBe(expectedText);
});

test('formats the quantity with the decimal mark of the locale', () => {
  const germanFormatter = createFormatter({ currency: 'EUR', locale: 'de-DE' });

  expect(formatLineQuantity(createLineItem({ qty: 1.5 }), germanFormatter)).toBe('1,5 loads');
});

test('joins the quantity and the unit price', () => {
  const line = createLineItem({ qty: 2, unitPrice: 15000 });

  expect(formatLineDetail(line, formatter)).toBe('2 loads × $150.00');
});

test.each([
  [0, ''],
  [1, 'Junk removal'],
  [3, 'Junk removal and 2 more'],
])('summarizes %i lines as %p', (lineCount, expectedText) => {
  expect(summarizeLines(Array(lineCount).fill(createLineItem()))).toBe(expectedText);
});
