import { screen } from '@testing-library/react-native';

import * as disposalJobs from '@/domain/expenses/disposal-jobs';
import {
  createCustomer,
  createDocument,
  createHaulItem,
  createJob,
  createLineItem,
  createTruck,
} from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import {
  chooseOption,
  openTab,
  pressControl,
  toggleSwitch,
  typeText,
} from '@/test/helpers/screen-actions';

const JOB_ROWS = [
  ['Dana', '2027-03-23T06:00', 'truck-1'],
  ['Ray', '2027-03-23T08:00', 'truck-1'],
  ['Mina', '2027-03-23T08:00', 'truck-2'],
  ['Sam', '2027-03-22T15:00', 'truck-1'],
];

const DOCUMENT = createDocument({
  trucks: [createTruck(), createTruck({ id: 'truck-2', name: 'Truck 2' })],
  customers: JOB_ROWS.map(([name]) => createCustomer({ id: name, name })),
  jobs: JOB_ROWS.map(([name, start, truckId]) =>
    createJob({
      id: `job-${name}`,
      customerId: name,
      start,
      truckId,
      status: 'completed',
      taxRatePct: 10,
    }),
  ),
  haulItems: [
    createHaulItem({ jobId: 'job-Dana', fate: 'disposal', disposalFee: 2000 }),
    createHaulItem({
      id: 'item-2',
      jobId: 'job-Dana',
      sold: true,
      salePrice: 8000,
      saleDate: '2027-03-23',
    }),
  ],
});

async function renderNewDisposalExpense(document = DOCUMENT) {
  const app = await renderApp({ document });
  await pressControl('Expenses');
  await pressControl('New expense');
  await typeText('Amount', '100.01');
  await pressControl('Truck 1');
  return app;
}

async function renderJobOfDana() {
  await renderApp({ document: DOCUMENT });
  await openTab('Customers');
  await pressControl(/Dana/);
  await pressControl(/Completed/);
}

async function readSavedShares({ readSavedDocument }) {
  const [{ disposal }] = (await readSavedDocument()).expenses;
  return disposal.shares.map(({ jobId, amount }) => [jobId, amount]);
}

test('splits the cost evenly over the truck’s jobs of the day', async () => {
  const app = await renderNewDisposalExpense();

  expect(screen.getByLabelText('Dana $50.01')).toBeOnTheScreen();
  await pressControl('Save expense');

  expect(await readSavedShares(app)).toEqual([
    ['job-Dana', 5001],
    ['job-Ray', 5000],
  ]);
});

test('stores the facility and the weight', async () => {
  const { readSavedDocument } = await renderNewDisposalExpense();

  await typeText('Facility', 'Eastside landfill');
  await typeText('Weight', '1,25');
  await chooseOption('Unit', 'ton');
  await pressControl('Save expense');

  expect((await readSavedDocument()).expenses[0].disposal).toMatchObject({
    facility: 'Eastside landfill',
    weight: 1.25,
    weightUnit: 'ton',
  });
});

test('replaces a suggested job with one from the day before', async () => {
  const app = await renderNewDisposalExpense();

  await pressControl(/^Ray, Today/);
  await pressControl('Show earlier jobs');
  await pressControl(/^Sam, Yesterday/);
  await pressControl('Save expense');

  expect(await readSavedShares(app)).toEqual([
    ['job-Sam', 5001],
    ['job-Dana', 5000],
  ]);
});

test('stores an adjusted split that sums to the amount', async () => {
  const app = await renderNewDisposalExpense();

  await toggleSwitch('Split evenly');
  await typeText('Share for Dana', '70');
  await typeText('Share for Ray', '30.01');
  await pressControl('Save expense');

  expect(await readSavedShares(app)).toEqual([
    ['job-Dana', 7000],
    ['job-Ray', 3001],
  ]);
});

test('rejects an adjusted split that differs from the amount', async () => {
  const { readSavedDocument } = await renderNewDisposalExpense();

  await toggleSwitch('Split evenly');
  await typeText('Share for Dana', '40');
  await pressControl('Save expense');

  expect(screen.getByText('$10.01 left to share')).toBeOnTheScreen();
  expect(
    screen.getByText('The shares add up to $90.00, but the amount is $100.01.'),
  ).toBeOnTheScreen();
  expect((await readSavedDocument()).expenses).toEqual([]);
});

test('returns to an even split when the jobs change', async () => {
  const app = await renderNewDisposalExpense();
  await toggleSwitch('Split evenly');
  await typeText('Share for Dana', 'abc');

  await pressControl(/^Ray, Today/);
  await pressControl('Save expense');

  expect(await readSavedShares(app)).toEqual([['job-Dana', 10001]]);
});

test('splits an edited amount again over the saved jobs', async () => {
  const app = await renderNewDisposalExpense();
  await pressControl('Save expense');

  await pressControl(/Dump run/);
  await typeText('Amount', '80');
  await app.pickDateTime('Date', new Date(2027, 2, 24, 12));
  await pressControl('Save expense');

  expect(await readSavedShares(app)).toEqual([
    ['job-Dana', 4000],
    ['job-Ray', 4000],
  ]);
});

test('returns a saved adjusted split to an even one', async () => {
  const app = await renderNewDisposalExpense();
  await toggleSwitch('Split evenly');
  await typeText('Share for Dana', '100.01');
  await typeText('Share for Ray', '');
  await pressControl('Save expense');

  await pressControl(/Dump run/);
  expect(screen.getByLabelText('Share for Dana')).toHaveDisplayValue('100.01');
  await toggleSwitch('Split evenly');
  await pressControl('Save expense');

  expect(await readSavedShares(app)).toEqual([
    ['job-Dana', 5001],
    ['job-Ray', 5000],
  ]);
});

test('shows the item fee switch only when the selected jobs have some', async () => {
  await renderNewDisposalExpense();
  expect(screen.getByText(/items have \$20.00 in disposal fees/)).toBeOnTheScreen();

  await pressControl(/^Dana, Today/);

  expect(screen.queryByRole('switch', { name: 'Ticket includes item fees' })).toBeNull();
});

test('does not render the job list again while the amount is typed', async () => {
  const listCandidateJobs = jest.spyOn(disposalJobs, 'listCandidateJobs');
  await renderNewDisposalExpense();
  expect(listCandidateJobs).toHaveBeenCalled();
  listCandidateJobs.mockClear();

  await typeText('Amount', '120');

  expect(listCandidateJobs).not.toHaveBeenCalled();
});

describe('job profit', () => {
  test('is the price before tax, plus resale, less disposal fees', async () => {
    await renderJobOfDana();

    // 330 + 80 − 20
    expect(screen.getByLabelText('Job profit $390.00')).toBeOnTheScreen();
  });

  test('replaces included item fees with the share of the expense', async () => {
    await renderJobOfDana();

    await pressControl('Add dump run');
    await typeText('Amount', '100');
    await pressControl('Save expense');

    // 330 + 80 − 50
    expect(await screen.findByLabelText('Job profit $360.00')).toBeOnTheScreen();
  });

  test('subtracts both when the expense does not include the item fees', async () => {
    await renderJobOfDana();

    await pressControl('Add dump run');
    await typeText('Amount', '100');
    await toggleSwitch('Ticket includes item fees');
    await pressControl('Save expense');

    // 330 + 80 − 20 − 50
    expect(await screen.findByLabelText('Job profit $340.00')).toBeOnTheScreen();
  });
});

test('a job with only a trip fee is not preselected', async () => {
  const lines = [createLineItem({ description: 'Trip fee' })];
  const jobs = DOCUMENT.jobs.map((job) => (job.id === 'job-Ray' ? { ...job, lines } : job));

  await renderNewDisposalExpense({ ...DOCUMENT, jobs });

  expect(screen.getByRole('checkbox', { name: /^Ray/ })).not.toBeChecked();
});
