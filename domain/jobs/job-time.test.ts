import { createJob } from '@/test/helpers/factories';

import { createFormatter } from '../formatter';
import { formatJobTime, getJobEnd } from './job-time';

const formatter = createFormatter({ currency: 'USD', locale: 'en-GB', uses24HourClock: true });

test('getJobEnd continues into the next date', () => {
  expect(getJobEnd({ start: '2027-12-31T23:00', durationMin: 90 })).toBe('2028-01-01T00:30');
});

test('formatJobTime gives the start and the end', () => {
  expect(formatJobTime(createJob(), formatter)).toBe('10:30 – 12:30');
});

test('formatJobTime gives the arrival window when the job has one', () => {
  expect(formatJobTime(createJob({ arrivalWindowMin: 60 }), formatter)).toBe(
    'Arriving 10:30 – 11:30',
  );
});
