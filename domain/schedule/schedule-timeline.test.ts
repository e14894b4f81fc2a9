import { createJob, createTruck } from '@/test/helpers/factories';

import { NO_SCHEDULE_FILTER } from './schedule-jobs';
import { createScheduleTimeline, getInitialMinute } from './schedule-timeline';

const trucks = [
  createTruck({ id: 'truck-10', name: 'Truck 10' }),
  createTruck({ id: 'truck-2', name: 'Truck 2' }),
  createTruck({ id: 'inactive', name: 'Old truck', active: false }),
];

function createTimeline(jobs, filter = {}) {
  return createScheduleTimeline({
    date: '2027-03-23',
    jobs,
    trucks,
    filter: { ...NO_SCHEDULE_FILTER, ...filter },
  });
}

function getColumnNames(jobs, filter = {}) {
  return createTimeline(jobs, filter).columns.map(({ name }) => name);
}

test('has a column for each active truck in numeric order, then Unassigned', () => {
  expect(getColumnNames([])).toEqual(['Truck 2', 'Truck 10', 'Unassigned']);
});

test('puts Unassigned first when it has a job', () => {
  expect(getColumnNames([createJob()])).toEqual(['Unassigned', 'Truck 2', 'Truck 10']);
});

test('has a column for an inactive truck that has a job', () => {
  expect(getColumnNames([createJob({ truckId: 'inactive' })])).toEqual([
    'Truck 2',
    'Truck 10',
    'Old truck',
    'Unassigned',
  ]);
});

test('has only the column of the filtered truck', () => {
  expect(getColumnNames([], { truckId: 'truck-2' })).toEqual(['Truck 2']);
});

test('has only the columns with jobs under a crew filter', () => {
  expect(getColumnNames([createJob({ truckId: 'truck-10' })], { crewMemberId: 'crew-1' })).toEqual([
    'Truck 10',
  ]);
});

test('omits a cancelled job', () => {
  const { columns } = createTimeline([createJob({ status: 'cancelled' })]);

  expect(columns.flatMap(({ blocks }) => blocks)).toEqual([]);
});

test('extends the range to the whole hours around early and late jobs', () => {
  const jobs = [createJob({ start: '2027-03-23T04:30' }), createJob({ start: '2027-03-23T20:15' })];

  expect(createTimeline(jobs).range).toEqual({ startMin: 240, endMin: 1380 });
});

test.each([
  ['2027-03-22T14:00', 480],
  ['2027-03-23T05:00', 480],
  ['2027-03-23T14:00', 720],
  ['2027-03-23T22:00', 900],
])(
  'at %s, a day with jobs at 08:30 and 15:00 opens at minute %i',
  (currentMinute, expectedMinute) => {
    const jobs = [
      createJob({ start: '2027-03-23T08:30' }),
      createJob({ start: '2027-03-23T15:00' }),
    ];

    expect(getInitialMinute(createTimeline(jobs), currentMinute)).toBe(expectedMinute);
  },
);
