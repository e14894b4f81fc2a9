import { createFormatter } from '../formatter';
import {
  changePeriodEnd,
  changePeriodKind,
  createPeriod,
  createPeriodFromRange,
  formatPeriod,
  shiftPeriod,
} from './period';

const CUSTOM_PERIOD = { kind: 'custom', range: { from: '2027-03-05', to: '2027-03-20' } };

test.each([
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['quarter', '2027-11-30', '2027-10-01', '2027-12-31'],
  ['year', '2027-12-31', '2027-01-01', '2027-12-31'],
])('the %s of %s is %s to %s', (kind, date, from, to) => {
  expect(createPeriod(kind, date).range).toEqual({ from, to });
});

test.each([
  ['month', -1, '2026-12-01', '2026-12-31'],
  ['month', 1, '2027-02-01', '2027-02-28'],
  ['quarter', -1, '2026-10-01', '2026-12-31'],
  ['year', 1, '2028-01-01', '2028-12-31'],
])('shifts the %s of January 31 by %i to the range %s to %s', (kind, direction, from, to) => {
  expect(shiftPeriod(createPeriod(kind, '2027-01-31'), direction).range).toEqual({ from, to });
});

test('recognizes a range that is a calendar quarter', () => {
  expect(createPeriodFromRange({ from: '2027-04-01', to: '2027-06-30' }).kind).toBe('quarter');
});

test('keeps any other range as a custom period', () => {
  expect(createPeriodFromRange(CUSTOM_PERIOD.range)).toEqual(CUSTOM_PERIOD);
});

test('narrows the current year to the current month', () => {
  const period = changePeriodKind(createPeriod('year', '2027-01-01'), 'month', '2027-03-23');

  expect(period.range.from).toBe('2027-03-01');
});

test('narrows a past year to its first month', () => {
  const period = changePeriodKind(createPeriod('year', '2025-06-01'), 'month', '2027-03-23');

  expect(period.range.from).toBe('2025-01-01');
});

test('moves the end of a custom period along with a later start', () => {
  const { range } = changePeriodEnd(CUSTOM_PERIOD, 'from', '2027-04-02');

  expect(range).toEqual({ from: '2027-04-02', to: '2027-04-02' });
});

test.each([
  [createPeriod('month', '2027-03-23'), 'March 2027'],
  [createPeriod('quarter', '2027-11-23'), 'Q4 2027'],
  [createPeriod('year', '2027-03-23'), '2027'],
  [CUSTOM_PERIOD, 'Mar 5, 2027 – Mar 20, 2027'],
])('formats %j as %s', (period, expectedText) => {
  const formatter = createFormatter({ currency: 'USD', locale: 'en-US' });

  expect(formatPeriod(period, formatter)).toBe(expectedText);
});
