import { createJob } from '@/test/helpers/factories';
import { setTimeZone, TIME_ZONES } from '@/test/helpers/time-zone';

import {
  filterJobs,
  getScheduleWeek,
  insertDateHeadings,
  NO_SCHEDULE_FILTER,
} from './schedule-jobs';

const WEEK_QUERY = { date: '2027-03-23', firstWeekday: 0, filter: NO_SCHEDULE_FILTER };

function getJobCounts(jobs, query = WEEK_QUERY) {
  return getScheduleWeek(jobs, query).days.map(({ bookedJobCount }) => bookedJobCount);
}

test.each([
  [0, '2027-03-21', '2027-03-27'],
  [1, '2027-03-22', '2027-03-28'],
  [6, '2027-03-20', '2027-03-26'],
])('a week with firstWeekday %i runs from %s to %s', (firstWeekday, firstDate, lastDate) => {
  const { days } = getScheduleWeek([], { ...WEEK_QUERY, firstWeekday });

  expect([days[0].date, days[6].date]).toEqual([firstDate, lastDate]);
});

test('lists only the jobs of the week, earliest first', () => {
  const starts = ['2027-03-28T00:00', '2027-03-27T20:00', '2027-03-21T00:00', '2027-03-20T09:00'];

  const { jobs } = getScheduleWeek(
    starts.map((start) => createJob({ id: start, start })),
    WEEK_QUERY,
  );

  expect(jobs.map(({ start }) => start)).toEqual(['2027-03-21T00:00', '2027-03-27T20:00']);
});

test('counts a job that crosses midnight on both days', () => {
  expect(getJobCounts([createJob({ start: '2027-03-22T23:00', durationMin: 120 })])).toEqual([
    0, 1, 1, 0, 0, 0, 0,
  ]);
});

test('counts a job that ends at midnight on its start date only', () => {
  expect(getJobCounts([createJob({ start: '2027-03-22T23:00', durationMin: 60 })])).toEqual([
    0, 1, 0, 0, 0, 0, 0,
  ]);
});

test('lists a cancelled job without counting it', () => {
  const { days } = getScheduleWeek([createJob({ status: 'cancelled' })], WEEK_QUERY);

  expect(days[2]).toMatchObject({ bookedJobCount: 0, jobs: [{ id: 'job-1' }] });
});

test.each(TIME_ZONES)('keeps a job on its date in a daylight saving week in %s', (timeZone) => {
  setTimeZone(timeZone);
  const jobs = [createJob({ start: '2027-03-14T08:00' })];

  expect(getJobCounts(jobs, { ...WEEK_QUERY, date: '2027-03-14' })).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test('requires both the truck and the crew member of a filter', () => {
  const jobs = [
    createJob({ id: 'both', truckId: 'truck-1', crewIds: ['crew-2', 'crew-1'] }),
    createJob({ id: 'truck-only', truckId: 'truck-1' }),
    createJob({ id: 'crew-only', crewIds: ['crew-1'] }),
  ];

  expect(filterJobs(jobs, { truckId: 'truck-1', crewMemberId: 'crew-1' })).toMatchObject([
    { id: 'both' },
  ]);
});

test('inserts one heading for each date', () => {
  const jobs = ['2027-03-22T08:00', '2027-03-22T10:00', '2027-03-24T08:00'].map((start) =>
    createJob({ start }),
  );

  expect(insertDateHeadings(jobs)).toEqual(['2027-03-22', jobs[0], jobs[1], '2027-03-24', jobs[2]]);
});
