import { formatCount } from './formatter';

test('formatCount uses the singular for one', () => {
  expect(formatCount(1, 'job')).toBe('1 job');
});

test('formatCount groups the digits of a large count', () => {
  expect(formatCount(15000, 'job')).toBe('15,000 jobs');
});
