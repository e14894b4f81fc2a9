import { screen } from '@testing-library/react-native';

import { MONTH_END, WORKED_MONTH } from '@/test/fixtures/worked-month';
import { createCustomer, createDocument } from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import { pressControl, pressMenuItem } from '@/test/helpers/screen-actions';

// worked-month.test.ts shows the arithmetic of the expected values.

async function renderReports(document = WORKED_MONTH) {
  const app = await renderApp({ document, now: MONTH_END });
  await pressControl('View reports');
  return app;
}

function getButtonLabels() {
  return screen
    .getAllByRole('button')
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

test('shows every figure of the month', async () => {
  await renderReports();

  expect(getButtonLabels().filter((label) => /\d/.test(label))).toEqual([
    'Profit in March 2027 $634.69',
    'Payments received $1,191.26',
    'Refunds −$80.00',
    'Sales tax collected −$54.22',
    'Resale $145.00',
    'Dump fees and expenses −$537.35',
    'Item disposal fees −$30.00',
    'Truck 1 $622.61',
    'Truck 2 $172.08',
    'Unassigned −$160.00',
    'Resale 1 item',
    'Disposal 5 items',
    'Recycle 3 items',
    'Donate 3 items',
    'Taxable sales $903.81',
    'Exempt sales $600.00',
    'Tax invoiced $74.58',
    'Taxable sales $657.04',
    'Exempt sales $400.00',
    'Tax collected $54.22',
    'Cheque $450.00',
    'Cash $328.88',
    'Card $250.00',
    'Transfer $162.38',
    'Labor $300.00',
    'Dump fee $145.01',
    'Fuel $80.00',
    'Other $12.34',
    'Marcus 2 jobs 5 hr',
    'Teo 3 jobs 4 hr 15 min',
    'Jess 3 jobs 3 hr 15 min',
    'Unassigned 1 job 1 hr',
    'Marcus $10.01',
    'Teo $10.00',
    'Unassigned $5.00',
    'Won 2 quotes',
    'Waiting for an answer 1 quote',
    'Declined or expired 3 quotes',
  ]);
  expect(screen.getByText('58% kept out of landfill')).toBeOnTheScreen();
  expect(screen.getByText('33% of quotes won')).toBeOnTheScreen();
});

test('gives the chart a text equivalent', async () => {
  await renderReports();

  expect(
    screen.getByLabelText(
      'Profit by week: 1–7 $391.19, 8–14 −$86.20, 15–21 $231.19, 22–28 $110.85, 29–31 −$12.34',
    ),
  ).toBeOnTheScreen();
});

test('steps to the previous month', async () => {
  await renderReports();

  await pressControl('Previous month');

  // 92.38 − 120
  expect(screen.getByLabelText('Profit in February 2027 −$27.62')).toBeOnTheScreen();
});

test.each([
  ['Quarter', 'Profit in Q1 2027 $582.07'],
  ['Year', 'Profit in 2027 $582.07'],
])('shows the %s', async (kindLabel, expectedLabel) => {
  await renderReports();

  await pressControl(kindLabel);

  // March 634.69, February −27.62 and January's fee of 25.
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows chosen dates', async () => {
  const { pickDateTime } = await renderReports();

  await pressControl('Custom');
  await pickDateTime('To', new Date(2027, 2, 7, 12));

  expect(screen.getByLabelText('Profit for these dates $391.19')).toBeOnTheScreen();
});

test('lists the records of a figure with their part of it', async () => {
  await renderReports();

  await pressControl('Unassigned −$160.00');

  expect(screen.getByText('March 2027 · 3 records')).toBeOnTheScreen();
  expect(screen.getAllByText(/^−?\$/).map(({ props }) => props.children)).toEqual([
    '−$160.00',
    '−$300.00',
    '−$10.00',
    '$150.00',
  ]);
});

test.each([
  ['Tax collected $54.22', /Transfer · INV-0004/, 'INV-0004'],
  ['Card $250.00', /Card · Deposit/, 'Job'],
  ['Resale $145.00', /Bike/, 'Item'],
  ['Jess 3 jobs 3 hr 15 min', /Pinecrest/, 'Job'],
  ['Won 2 quotes', /Q-0002/, 'Quote Q-0002'],
])('opens a record from %s', async (figureLabel, rowName, expectedTitle) => {
  await renderReports();

  await pressControl(figureLabel);
  await pressControl(rowName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('updates a figure after one of its records is deleted', async () => {
  await renderReports();
  await pressControl('Labor $300.00');
  await pressControl(/Mar 19/);

  await pressMenuItem('Delete expense');
  expect(await screen.findByText('No records')).toBeOnTheScreen();
  await pressControl('Go back');

  expect(screen.getByLabelText('Profit in March 2027 $934.69')).toBeOnTheScreen();
});

test('shows money owed by age', async () => {
  await renderReports();

  await pressControl(/Who owes what/);

  expect(screen.getByText('$553.88')).toBeOnTheScreen();
  expect(getButtonLabels().filter((label) => /\d/.test(label))).toEqual([
    'Not due yet $200.00',
    '1–30 days late $170.63',
    '31–60 days late $80.00',
    '61–90 days late $58.25',
    'Over 90 days late $45.00',
  ]);
});

test('lists the open invoices of a customer who owes', async () => {
  await renderReports();
  await pressControl(/Who owes what/);

  await pressControl(/Ray Okafor/);

  expect(screen.getAllByText(/^\$/).map(({ props }) => props.children)).toEqual([
    '$215.63',
    '$170.63',
    '$45.00',
  ]);
});

test('opens the export with the selected period', async () => {
  await renderReports();
  await pressControl('Previous month');

  await pressControl('Export this period');

  expect(screen.queryByText('Profit by truck')).toBeNull();
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

test('explains a period without records', async () => {
  await renderReports(createDocument({ customers: [createCustomer()] }));

  expect(screen.getByText('No money in or out')).toBeOnTheScreen();
});
