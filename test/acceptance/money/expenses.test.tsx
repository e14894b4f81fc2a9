import { screen } from '@testing-library/react-native';

import { createDocument, createExpense, createTruck } from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import { pressControl, pressMenuItem, typeText } from '@/test/helpers/screen-actions';

const TRUCKS = [createTruck(), createTruck({ id: 'truck-2', name: 'Truck 2' })];
const EXPENSES = [
  createExpense({ id: 'fuel', amount: 8000, truckId: 'truck-1' }),
  createExpense({
    id: 'repairs',
    category: 'repairs',
    amount: 32000,
    date: '2027-03-02',
    truckId: 'truck-2',
  }),
  createExpense({ id: 'labor', category: 'labor', amount: 50000, date: '2027-02-26' }),
];

async function renderExpenses(expenses = EXPENSES) {
  const app = await renderApp({ document: createDocument({ trucks: TRUCKS, expenses }) });
  await pressControl('Expenses');
  return app;
}

async function selectFilter(label, option) {
  await pressControl(new RegExp(`^${label}, `));
  await pressControl(new RegExp(`^${option}$`));
}

test('adds the first expense from the empty list, with a receipt', async () => {
  const { readSavedDocument, pickDateTime } = await renderExpenses([]);

  await pressControl('Add an expense');
  await typeText('Amount', '87,50');
  await pressControl('Fuel');
  await pickDateTime('Date', new Date(2027, 2, 20, 12));
  await pressControl('Truck 2');
  await typeText('Note', 'Diesel');
  await pressControl('Add photo');
  await pressControl('Choose from library');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressControl('Save expense');

  expect(await screen.findByText('Mar 20 · Truck 2 · Diesel')).toBeOnTheScreen();
  expect((await readSavedDocument()).expenses).toMatchObject([
    {
      amount: 8750,
      category: 'fuel',
      receiptUri: expect.stringMatching(/\.(jpg|png)$/),
      disposal: null,
    },
  ]);
});

test.each([
  ['', 'Please fill this in.'],
  ['0', 'Enter more than zero.'],
])('rejects the amount "%s"', async (amountText, expectedMessage) => {
  await renderExpenses();

  await pressControl('New expense');
  await typeText('Amount', amountText);
  await pressControl('Save expense');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('totals each month', async () => {
  await renderExpenses();

  expect(screen.getByLabelText('March 2027 $400.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('February 2027 $500.00')).toBeOnTheScreen();
});

test('filters by truck', async () => {
  await renderExpenses();

  await selectFilter('Truck', 'Truck 2');

  expect(screen.getByLabelText('March 2027 $320.00')).toBeOnTheScreen();
  expect(screen.queryByText('Labor')).toBeNull();
});

test('names a filter without matches and clears it', async () => {
  await renderExpenses();

  await selectFilter('Category', 'Other');
  expect(screen.getByText('No expenses match “Other”.')).toBeOnTheScreen();
  await pressControl('Clear filters');

  expect(screen.getByLabelText('March 2027 $400.00')).toBeOnTheScreen();
});

test('shows an edited amount in the list', async () => {
  await renderExpenses();

  await pressControl(/Fuel/);
  await typeText('Amount', '95');
  await pressControl('Save expense');

  expect(await screen.findByLabelText('March 2027 $415.00')).toBeOnTheScreen();
});

test('deletes an expense after a confirmation', async () => {
  const { services } = await renderExpenses();

  await pressControl(/Fuel/);
  await pressMenuItem('Delete expense');

  expect(await screen.findByLabelText('March 2027 $320.00')).toBeOnTheScreen();
  expect(services.dialogs.confirmations).toMatchObject([{ title: 'Delete this expense?' }]);
});

test('keeps the typed amount when the save fails', async () => {
  const { services } = await renderExpenses();
  await pressControl('New expense');
  await typeText('Amount', '42');
  services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Save expense');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('42');
});

test('closes an untouched form without a confirmation', async () => {
  const { services } = await renderExpenses();
  await pressControl('New expense');

  await pressControl('Back');

  expect(services.dialogs.confirmations).toEqual([]);
});
