import { screen } from '@testing-library/react-native';

import { createDeposit } from '@/test/helpers/billing-factories';
import { createJob, createTruck } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { chooseOption, pressControl, pressMenuItem } from '@/test/helpers/screen-actions';

const jobs = ['03-16', '03-23', '03-30', '04-06'].map((monthDay, index) =>
  createJob({
    id: `visit-${index + 1}`,
    start: `2027-${monthDay}T10:30`,
    seriesId: 'series-1',
    seriesInterval: 'weekly',
  }),
);

const getStatuses = (savedJobs) => savedJobs.map(({ status }) => status);

test('a monthly job on the 31st is booked on the last day of a shorter month', async () => {
  const { pickDateTime, readSavedDocument } = await renderWithCustomer();

  await pressControl('New job');
  await pressControl('Dana Whitfield');
  await pickDateTime('Date', new Date(2027, 2, 31, 12));
  await chooseOption('Repeat', 'monthly');
  await chooseOption('Number of visits', 3);
  await pressControl('Save job');

  expect((await readSavedDocument()).jobs.map(({ start }) => start)).toEqual([
    '2027-03-31T10:00',
    '2027-04-30T10:00',
    '2027-05-31T10:00',
  ]);
});

test('the form warns of a double booking on a later visit', async () => {
  await renderWithCustomer({
    trucks: [createTruck()],
    jobs: [createJob({ start: '2027-04-06T10:30', truckId: 'truck-1' })],
  });

  await pressControl('New job');
  await chooseOption('Repeat', 'weekly');

  expect(screen.getByText('Dana Whitfield · Apr 6, 10:30 AM – 12:30 PM')).toBeOnTheScreen();
});

test('moving a series warns of a double booking on a later visit', async () => {
  const visits = jobs.map((job) => ({ ...job, truckId: 'truck-1' }));
  const otherJob = createJob({ start: '2027-04-06T14:00', truckId: 'truck-1' });
  const { pickDateTime } = await renderJobDetail(
    {},
    { trucks: [createTruck()], jobs: [...visits, otherJob] },
  );

  await pressMenuItem('Edit or reschedule');
  await pickDateTime('Start time', new Date(2027, 2, 23, 14, 0));

  expect(screen.getByText(/is already booked on a later visit$/)).toBeOnTheScreen();
  expect(screen.getByText('Dana Whitfield · Apr 6, 2:00 PM – 4:00 PM')).toBeOnTheScreen();
});

test('a visit shows its position in the series', async () => {
  await renderJobDetail({}, { jobs });

  expect(screen.getByText('Weekly · Visit 2 of 4')).toBeOnTheScreen();
});

test.each([
  [/^This one/, ['10:30', '14:00', '10:30', '10:30']],
  [/^This and later/, ['10:30', '14:00', '14:00', '14:00']],
])('changing the time of %s gives %s', async (scopeName, expectedTimes) => {
  const { pickDateTime, readSavedJobs } = await renderJobDetail({}, { jobs });

  await pressMenuItem('Edit or reschedule');
  await pickDateTime('Start time', new Date(2027, 2, 23, 14, 0));
  await pressControl('Save job');
  await pressControl(scopeName);

  expect((await readSavedJobs()).map(({ start }) => start.slice(11))).toEqual(expectedTimes);
});

test.each([
  [/^This one/, ['scheduled', 'cancelled', 'scheduled', 'scheduled']],
  [/^This and later/, ['scheduled', 'cancelled', 'cancelled', 'cancelled']],
])('cancelling %s gives %s', async (scopeName, expectedStatuses) => {
  const { readSavedJobs } = await renderJobDetail({}, { jobs });

  await pressMenuItem('Cancel job');
  await pressControl(scopeName);

  expect(getStatuses(await readSavedJobs())).toEqual(expectedStatuses);
});

test('Undo restores every cancelled visit', async () => {
  const { readSavedJobs } = await renderJobDetail({}, { jobs });
  await pressMenuItem('Cancel job');
  await pressControl(/^This and later/);

  await pressControl('Undo');

  expect(getStatuses(await readSavedJobs())).toEqual(Array(4).fill('scheduled'));
});

test('a cancelled visit can be put back with the later ones', async () => {
  const cancelledJobs = jobs.map((job) => ({ ...job, status: 'cancelled' }));
  const { readSavedJobs } = await renderJobDetail({}, { jobs: cancelledJobs });

  await pressControl('Put back on schedule');
  await pressControl(/^This and later/);

  expect(getStatuses(await readSavedJobs())).toEqual([
    'cancelled',
    'scheduled',
    'scheduled',
    'scheduled',
  ]);
});

test('a deposit on a later visit stops the cancellation and names that visit', async () => {
  const payments = [createDeposit({ jobId: 'visit-4', amount: 5000 })];
  const { readSavedJobs } = await renderJobDetail({}, { jobs, payments });

  await pressMenuItem('Cancel job');
  await pressControl(/^This and later/);

  expect(screen.getByText(/^The job on Apr 6, 2027 holds a \$50\.00 deposit/)).toBeOnTheScreen();
  expect(getStatuses(await readSavedJobs())).toEqual(Array(4).fill('scheduled'));
});
