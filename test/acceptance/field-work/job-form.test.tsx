import { screen } from '@testing-library/react-native';

import * as jobInput from '@/domain/jobs/job-input';
import * as jobLocks from '@/domain/jobs/job-locks';
import { createDeposit } from '@/test/helpers/billing-factories';
import {
  createCrewMember,
  createCustomer,
  createJob,
  createLineItem,
  createProfile,
  createTruck,
} from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { renderWithCustomer } from '@/test/helpers/render-app';
import {
  chooseOption,
  countPresses,
  pressControl,
  pressMenuItem,
  typeText,
} from '@/test/helpers/screen-actions';

async function renderNewJob(overrides = {}) {
  const app = await renderWithCustomer(overrides);
  await pressControl('New job');
  return { ...app, readLastJob: async () => (await app.readSavedDocument()).jobs.at(-1) };
}

test('saves every field of a new job', async () => {
  const { pickDateTime, readLastJob } = await renderNewJob({
    trucks: [createTruck(), createTruck({ id: 'truck-2', name: 'Truck 2' })],
    crewMembers: [createCrewMember(), createCrewMember({ id: 'crew-2', name: 'Teo' })],
  });

  await pressControl('Dana Whitfield');
  await pickDateTime('Date', new Date(2027, 2, 25, 12));
  await pickDateTime('Start time', new Date(2027, 2, 25, 8, 7));
  await chooseOption('Duration', 90);
  await chooseOption('Arrival window', 60);
  await pressControl('Truck 2');
  await pressControl('Marcus');
  await pressControl('Teo');
  await typeText('Notes for the crew', 'Side gate');
  await pressControl('1/2 truck load');
  await typeText('PO number', 'PO-77');
  await chooseOption('Reminder', 1440);
  await pressControl('Save job');

  expect(await readLastJob()).toMatchObject({
    address: '418 Alder St, Springfield',
    start: '2027-03-25T08:07',
    durationMin: 90,
    arrivalWindowMin: 60,
    truckId: 'truck-2',
    crewIds: ['crew-1', 'crew-2'],
    notes: 'Side gate',
    lines: [{ description: '1/2 truck load', unitPrice: 35000 }],
    poNumber: 'PO-77',
    reminderLeadMin: 1440,
  });
});

test('books a job for a new customer in 4 taps', async () => {
  const { readSavedDocument } = await renderWithCustomer();

  const pressCount = await countPresses(async () => {
    await pressControl('New job');
    await pressControl('New customer');
    await typeText('Name', 'Rita Okafor');
    await typeText('Address', '7 Mill Ct');
    await pressControl('Save customer');
    await pressControl('Save job');
  });

  expect(pressCount).toBe(4);
  expect((await readSavedDocument()).jobs).toMatchObject([
    { address: '7 Mill Ct', start: '2027-03-23T10:00' },
  ]);
});

test('requires a customer', async () => {
  await renderNewJob();

  await pressControl('Save job');

  expect(screen.getByText('Choose a customer.')).toBeOnTheScreen();
});

test('offers the earlier addresses of the customer', async () => {
  const { readLastJob } = await renderNewJob({
    jobs: [createJob({ address: '14 Canal St', status: 'completed' })],
  });

  await pressControl('Dana Whitfield');
  await pressControl('14 Canal St');
  await pressControl('Save job');

  expect((await readLastJob()).address).toBe('14 Canal St');
});

test('removes the tax when an exempt customer is chosen', async () => {
  const { readLastJob } = await renderNewJob({
    profile: createProfile({ taxRatePct: 10 }),
    customers: [createCustomer({ taxExempt: true })],
  });

  await pressControl('Dana Whitfield');
  await pressControl('Save job');

  expect(await readLastJob()).toMatchObject({ taxRatePct: 0, taxExempt: true });
});

test('warns of a double-booked crew member until the time changes', async () => {
  const { pickDateTime } = await renderNewJob({
    crewMembers: [createCrewMember()],
    jobs: [createJob({ crewIds: ['crew-1'] })],
  });

  await pressControl('Marcus');
  expect(screen.getByText('Marcus is already booked')).toBeOnTheScreen();

  await pickDateTime('Start time', new Date(2027, 2, 23, 12, 30));
  expect(screen.queryByText('Marcus is already booked')).toBeNull();
});

test('keeps the input when the save fails', async () => {
  const { services } = await renderNewJob();
  await pressControl('Dana Whitfield');
  await typeText('Notes for the crew', 'Side gate');
  services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Save job');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes for the crew')).toHaveDisplayValue('Side gate');
});

test('typing notes renders neither the form nor the conflict check', async () => {
  await renderJobDetail();
  await pressMenuItem('Edit or reschedule');
  await typeText('Notes for the crew', 'S');
  const spies = [
    jest.spyOn(jobInput, 'getPlannedDates'),
    jest.spyOn(jobLocks, 'isJobCustomerLocked'),
  ];

  await typeText('Notes for the crew', 'Side gate');

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([0, 0]);
});

test('rescheduling shows the new time on the job', async () => {
  const { pickDateTime } = await renderJobDetail();

  await pressMenuItem('Edit or reschedule');
  await pickDateTime('Date', new Date(2027, 2, 24, 12));
  await pressControl('Save job');

  expect(screen.getByText('Tomorrow, 10:30 AM – 12:30 PM')).toBeOnTheScreen();
});

test('Book again copies the address and the lines to a new job', async () => {
  const lines = [createLineItem({ unitPrice: 22500 })];
  const { readSavedJobs } = await renderJobDetail({
    status: 'completed',
    address: '14 Canal St',
    lines,
  });

  await pressMenuItem('Book again');
  await pressControl('Save job');

  expect(await readSavedJobs()).toMatchObject([
    { status: 'completed' },
    { status: 'scheduled', address: '14 Canal St', lines },
  ]);
});

describe('choosing a truck', () => {
  const fleet = {
    trucks: [createTruck(), createTruck({ id: 'truck-2', name: 'Truck 2' })],
    crewMembers: [createCrewMember(), createCrewMember({ id: 'crew-2', name: 'Teo' })],
    jobs: [createJob({ start: '2027-03-23T15:00', truckId: 'truck-2', crewIds: ['crew-2'] })],
  };

  test('selects the crew assigned to it on that date', async () => {
    await renderNewJob(fleet);

    await pressControl('Truck 2');

    expect(screen.getByRole('checkbox', { name: 'Teo' })).toBeChecked();
  });

  test('keeps a crew that was already chosen', async () => {
    await renderNewJob(fleet);
    await pressControl('Marcus');

    await pressControl('Truck 2');

    expect(screen.getByRole('checkbox', { name: 'Teo' })).not.toBeChecked();
  });
});

test('saving keeps a change that a screen above made to the job', async () => {
  const payments = [createDeposit({ amount: 5000 })];
  const { readSavedJobs } = await renderJobDetail({}, { payments });
  await pressMenuItem('Edit or reschedule');
  await typeText('Notes for the crew', 'Side gate');
  await pressControl(/Dana Whitfield/);
  await pressMenuItem('Edit');
  await typeText('Address', '9 Elm St');
  await pressControl('Save customer');
  await pressControl('Back');

  await pressControl('Save job');

  expect(await readSavedJobs()).toMatchObject([{ address: '9 Elm St', notes: 'Side gate' }]);
});
