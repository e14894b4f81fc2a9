import { createQuote } from '@/test/helpers/factories';
import { setTimeZone } from '@/test/helpers/time-zone';

import { getFigure } from './figures';
import { calculateQuoteOutcomes } from './quote-outcomes';

test.each([
  ['America/Los_Angeles', '2027-04-01T03:00:00.000Z', 1],
  ['Pacific/Auckland', '2027-03-31T15:00:00.000Z', 0],
])('in %s a quote created at %s counts %i in March', (timeZone, createdAt, expectedCount) => {
  setTimeZone(timeZone);
  const quotes = [createQuote({ status: 'converted', createdAt })];

  const figures = calculateQuoteOutcomes(
    quotes,
    { from: '2027-03-01', to: '2027-03-31' },
    '2027-04-02',
  );

  expect(getFigure(figures, 'won').value).toBe(expectedCount);
});
