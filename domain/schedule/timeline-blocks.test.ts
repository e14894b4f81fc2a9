import { createJob } from '@/test/helpers/factories';

import { createTimelineBlocks, findFreeSlots } from './timeline-blocks';

const DATE = '2027-03-23';

function getLanes(...bookings) {
  const jobs = bookings.map(([time, durationMin]) =>
    createJob({ start: `${DATE}T${time}`, durationMin }),
  );
  return createTimelineBlocks(jobs, DATE).map(({ laneIndex, laneCount }) => [laneIndex, laneCount]);
}

test('gives back-to-back jobs the full width', () => {
  expect(getLanes(['09:00', 60], ['10:00', 60])).toEqual([
    [0, 1],
    [0, 1],
  ]);
});

test('puts overlapping jobs in separate lanes without narrowing a later job', () => {
  expect(getLanes(['09:00', 120], ['10:00', 120], ['13:00', 60])).toEqual([
    [0, 2],
    [1, 2],
    [0, 1],
  ]);
});

test('reuses a lane that is free again', () => {
  expect(getLanes(['09:00', 60], ['09:30', 180], ['10:00', 60])).toEqual([
    [0, 2],
    [1, 2],
    [0, 2],
  ]);
});

test('extends a 10-minute job to 30 minutes', () => {
  const job = createJob({ start: '2027-03-23T09:00', durationMin: 10 });

  expect(createTimelineBlocks([job], DATE)).toMatchObject([{ startMin: 540, endMin: 570 }]);
});

test('splits a job that crosses midnight between its two days', () => {
  const job = createJob({ start: '2027-03-23T22:00', durationMin: 210 });

  expect(createTimelineBlocks([job], '2027-03-23')).toMatchObject([
    { startMin: 1320, endMin: 1440 },
  ]);
  expect(createTimelineBlocks([job], '2027-03-24')).toMatchObject([{ startMin: 0, endMin: 90 }]);
});

test('keeps a job that starts at 23:55 within the day', () => {
  const job = createJob({ start: '2027-03-23T23:55' });

  expect(createTimelineBlocks([job], DATE)).toMatchObject([{ startMin: 1410, endMin: 1440 }]);
});

test('starts a free slot at the end of a job and extends a short one through the next hour', () => {
  const slots = findFreeSlots([{ startMin: 480, endMin: 570 }], { startMin: 420, endMin: 720 });

  expect(slots.map(({ startMin }) => startMin)).toEqual([420, 570, 660]);
});

test('offers no slot inside a job that contains a shorter one', () => {
  const blocks = [
    { startMin: 480, endMin: 660 },
    { startMin: 500, endMin: 540 },
  ];

  expect(findFreeSlots(blocks, { startMin: 480, endMin: 720 })).toEqual([
    { startMin: 660, endMin: 720 },
  ]);
});

test('offers no slot shorter than 45 minutes', () => {
  expect(findFreeSlots([{ startMin: 480, endMin: 510 }], { startMin: 480, endMin: 540 })).toEqual(
    [],
  );
});
