import { calculateTrend } from './profit-trend';

test.each([
  ['2027-03-01', '2027-03-31', 'week', 5],
  ['2027-01-01', '2027-03-31', 'month', 3],
  ['2027-01-01', '2027-12-31', 'month', 12],
  ['2025-06-15', '2027-03-31', 'year', 3],
])('divides %s to %s by %s into %i points', (from, to, expectedInterval, expectedPointCount) => {
  const { interval, points } = calculateTrend([], { from, to });

  expect([interval, points.length]).toEqual([expectedInterval, expectedPointCount]);
});

test.each([
  ['one week', '2027-03-01', '2027-03-07'],
  ['more than twelve years', '1990-01-01', '2027-03-07'],
])('has no trend for %s', (_description, from, to) => {
  expect(calculateTrend([], { from, to })).toBeNull();
});

test('assigns the last and first day of adjacent months to their own months', () => {
  const entries = [
    { date: '2026-12-31', value: 9000 },
    { date: '2027-01-01', value: 4000 },
  ];

  const { points } = calculateTrend(entries, { from: '2026-12-01', to: '2027-02-28' });

  expect(points.map(({ value }) => value)).toEqual([9000, 4000, 0]);
});
