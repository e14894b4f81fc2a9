import { screen } from '@testing-library/react-native';

import { createDeposit } from '@/test/helpers/billing-factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { openTab, pressControl, typeText } from '@/test/helpers/screen-actions';

function renderJobWithDeposit(status, amount) {
  return renderJobDetail({ status }, { payments: [createDeposit({ amount })] });
}

async function submitDeposit(amountText) {
  await pressControl('Record deposit');
  await typeText('Amount', amountText);
  await pressControl('Save deposit');
}

test('a deposit is held on its job', async () => {
  await renderJobDetail();

  await submitDeposit('100');

  expect(screen.getByLabelText('Deposit held $100.00')).toBeOnTheScreen();
});

test('a deposit is revenue on its date', async () => {
  await renderJobDetail();

  await submitDeposit('100');
  await pressControl('Back');
  await pressControl('Back');
  await openTab('Dashboard');
  expect(screen.getByLabelText('Revenue this month $100.00')).toBeOnTheScreen();
});

test('deposits above the job total are rejected', async () => {
  await renderJobWithDeposit('scheduled', 10000);

  await submitDeposit('230.01');

  expect(screen.getByText('That’s more than the $230.00 still owed.')).toBeOnTheScreen();
});

test('a refund before invoicing reduces the deposit', async () => {
  await renderJobWithDeposit('scheduled', 10000);

  await pressControl('Refund deposit');
  await typeText('Amount', '40');
  await pressControl('Save refund');

  expect(screen.getByLabelText('Deposit held $60.00')).toBeOnTheScreen();
});

test('the deposit counts as paid on the invoice', async () => {
  await renderJobWithDeposit('completed', 10000);

  await pressControl('Take payment');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('230.00');
});

test('Take payment opens the paid invoice when the deposit covers it', async () => {
  await renderJobWithDeposit('completed', 33000);

  await pressControl('Take payment');

  expect(screen.getByLabelText('Paid in full')).toBeOnTheScreen();
});

describe('a deposit above the final price', () => {
  test.each([
    ['Refund $70.00', { payments: [{ amount: 40000, tip: 0 }], refunds: [{ amount: 7000 }] }],
    ['Keep $70.00 as a tip', { payments: [{ amount: 33000, tip: 7000 }], refunds: [] }],
  ])('is settled by "%s"', async (buttonName, expectedRecords) => {
    const { readSavedDocument } = await renderJobWithDeposit('completed', 40000);
    await pressControl('Create invoice');

    await pressControl(buttonName);

    expect(screen.getByLabelText('Paid in full')).toBeOnTheScreen();
    expect(await readSavedDocument()).toMatchObject(expectedRecords);
  });

  test('prevents the invoice until it is settled', async () => {
    const { readSavedDocument } = await renderJobWithDeposit('completed', 40000);
    await pressControl('Create invoice');

    await pressControl('Back');

    expect((await readSavedDocument()).invoices).toEqual([]);
  });
});
