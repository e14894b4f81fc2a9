import { screen } from '@testing-library/react-native';

import { formatJobTime } from '@/domain/jobs/job-time';
import { createJob, createTruck } from '@/test/helpers/factories';
import { renderSchedule } from '@/test/helpers/schedule-screens';
import { pressControl } from '@/test/helpers/screen-actions';

// Each block calls formatJobTime once a render.
jest.mock('@/domain/jobs/job-time', () => {
  const jobTime = jest.requireActual('@/domain/jobs/job-time');
  return { ...jobTime, formatJobTime: jest.fn(jobTime.formatJobTime) };
});

function getBlock(customerName) {
  return screen.getByRole('button', { name: new RegExp(`^${customerName}, `) });
}

test('a block names its customer, time, truck and status', async () => {
  await renderSchedule();

  expect(getBlock('Dana Whitfield')).toHaveAccessibleName(
    'Dana Whitfield, 10:30 AM – 12:30 PM, Truck 1, Scheduled',
  );
});

test('a block’s position and height follow its start and duration', async () => {
  await renderSchedule();

  const { top, height } = getBlock('Rita Okafor').props.style;

  expect(getBlock('Dana Whitfield')).toHaveStyle({ top: 4.5 * height, height: 2 * height });
  expect(top).toBe(7 * height);
});

test('overlapping jobs of one truck are side by side', async () => {
  await renderSchedule({
    jobs: [
      createJob({ truckId: 'truck-1' }),
      createJob({
        id: 'job-2',
        customerId: 'customer-2',
        truckId: 'truck-1',
        start: '2027-03-23T11:00',
      }),
    ],
  });

  const { left, width } = getBlock('Dana Whitfield').props.style;

  expect(left).toBe(0);
  expect(getBlock('Rita Okafor')).toHaveStyle({ left: width, width });
});

test('a job without a truck is in the Unassigned column', async () => {
  await renderSchedule({ jobs: [createJob()] });

  expect(getBlock('Dana Whitfield')).toHaveAccessibleName(/, Unassigned, /);
});

test('a job that crosses midnight starts at the top of the next day', async () => {
  await renderSchedule({ jobs: [createJob({ start: '2027-03-22T23:00', truckId: 'truck-1' })] });

  expect(getBlock('Dana Whitfield')).toHaveStyle({ top: 0 });
});

test('each of 20 trucks has a column heading', async () => {
  const trucks = Array.from({ length: 20 }, (_, index) =>
    createTruck({ id: `truck-${index + 1}`, name: `Truck ${index + 1}` }),
  );

  await renderSchedule({ trucks });

  expect(screen.getAllByText(/^Truck \d+$/)).toHaveLength(20);
});

test('the current time line moves without re-rendering the blocks', async () => {
  const { setNow } = await renderSchedule();
  jest.mocked(formatJobTime).mockClear();

  await setNow(new Date(2027, 2, 23, 9, 42));

  expect(screen.getByLabelText('Now, 9:42 AM')).toBeOnTheScreen();
  expect(formatJobTime).not.toHaveBeenCalled();
});

test('another day has no current time line', async () => {
  await renderSchedule();

  await pressControl(/^Thursday, March 25/);

  expect(screen.queryByLabelText(/^Now, /)).toBeNull();
});

test('tapping a free slot books a job at its date, time and truck', async () => {
  const { readSavedDocument } = await renderSchedule();
  await pressControl(/^Thursday, March 25/);

  await pressControl('Book 2:00 PM, Truck 2');
  await pressControl('Rita Okafor');
  await pressControl('Save job');

  expect((await readSavedDocument()).jobs[3]).toMatchObject({
    start: '2027-03-25T14:00',
    truckId: 'truck-2',
  });
});

test('starting a job re-renders its block and no other', async () => {
  await renderSchedule();
  await pressControl(/^Dana Whitfield, /);
  await pressControl('Start job');
  jest.mocked(formatJobTime).mockClear();

  await pressControl('Back');

  expect(getBlock('Dana Whitfield')).toHaveAccessibleName(/In progress$/);
  expect(jest.mocked(formatJobTime).mock.calls.map(([job]) => job.id)).not.toContain('job-2');
});

test('the list view also shows cancelled jobs', async () => {
  await renderSchedule({ jobs: [createJob({ status: 'cancelled' })] });
  expect(screen.getByText('Nothing booked. Tap a time to add a job.')).toBeOnTheScreen();

  await pressControl('Show list');

  expect(screen.getByRole('button', { name: /Dana Whitfield/ })).toHaveTextContent(/Cancelled/);
});
