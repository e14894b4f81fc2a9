import { screen } from '@testing-library/react-native';

import { createInvoicedDocument } from '@/test/helpers/billing-factories';
import { renderInvoiceDetail } from '@/test/helpers/billing-screens';
import { createPayment } from '@/test/helpers/factories';
import { openTab, pressControl, pressControlTwice, typeText } from '@/test/helpers/screen-actions';

async function renderPaymentForm() {
  const app = await renderInvoiceDetail(
    createInvoicedDocument({ payments: [createPayment({ method: 'cheque' })] }),
  );
  await pressControl('Record payment');
  return { ...app, readNewPayments: async () => (await app.readSavedDocument()).payments.slice(1) };
}

test('the form starts with the balance, today and the last-used method', async () => {
  const { readNewPayments } = await renderPaymentForm();

  await pressControl('Save payment');

  expect(await readNewPayments()).toMatchObject([
    { amount: 23000, date: '2027-03-23', method: 'cheque' },
  ]);
});

test('a payment of the balance marks the invoice as paid in full', async () => {
  await renderPaymentForm();

  await pressControl('Save payment');

  expect(screen.getByLabelText('Paid in full')).toBeOnTheScreen();
});

test('a double tap saves one payment', async () => {
  const { readNewPayments } = await renderPaymentForm();
  await typeText('Amount', '100');

  await pressControlTwice('Save payment');

  expect(await readNewPayments()).toMatchObject([{ amount: 10000 }]);
});

test('a tip is outside the balance and revenue', async () => {
  await renderPaymentForm();

  await typeText('Amount', '100');
  await typeText('Tip', '20');
  await pressControl('Save payment');

  expect(screen.getByText('+$20.00 tip')).toBeOnTheScreen();
  await pressControl('Back');
  await openTab('Dashboard');
  expect(screen.getByLabelText('Outstanding $130.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Revenue this month $200.00')).toBeOnTheScreen();
});

test('an amount above the balance can be recorded as a tip', async () => {
  const { readNewPayments } = await renderPaymentForm();
  await typeText('Amount', '300');
  await pressControl('Save payment');

  await pressControl('Record $230.00 and a $70.00 tip');

  expect(await readNewPayments()).toMatchObject([{ amount: 23000, tip: 7000 }]);
});

test.each([
  ['0', 'Enter more than zero.'],
  ['', 'Please fill this in.'],
  ['10.005', 'Use at most 2 decimals.'],
])('the amount "%s" is rejected', async (amountText, expectedMessage) => {
  await renderPaymentForm();

  await typeText('Amount', amountText);
  await pressControl('Save payment');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a future date is rejected', async () => {
  const { pickDateTime } = await renderPaymentForm();

  await pickDateTime('Date', new Date(2027, 2, 24));
  await pressControl('Save payment');

  expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
});

test('a failed save keeps the typed amount', async () => {
  const { services } = await renderPaymentForm();
  await typeText('Amount', '87,50');
  services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Save payment');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('87,50');
});
