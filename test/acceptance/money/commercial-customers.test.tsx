import { screen } from '@testing-library/react-native';

import { createMultiInvoiceDocument } from '@/test/helpers/billing-factories';
import { renderCustomerDetail } from '@/test/helpers/billing-screens';
import { createCustomer, createDocument, createProfile } from '@/test/helpers/factories';
import {
  pressControl,
  pressControlTwice,
  pressMenuItem,
  toggleSwitch,
  typeText,
} from '@/test/helpers/screen-actions';

test('tax exemption, payment terms and the PO number reach the invoice', async () => {
  const profile = createProfile({ taxRatePct: 10 });
  const { readSavedDocument } = await renderCustomerDetail(
    createDocument({ profile, customers: [createCustomer()] }),
  );
  await pressMenuItem('Edit');
  await toggleSwitch('Tax exempt');
  await typeText('Payment terms', '30');
  await pressControl('Save customer');

  await pressControl('New job');
  await pressControl('1/2 truck load');
  await typeText('PO number', 'PO-77');
  await pressControl('Save job');
  await pressMenuItem('Start and complete');
  await pressControl('Create invoice');

  expect((await readSavedDocument()).invoices).toMatchObject([
    { total: 35000, taxExempt: true, dueDate: '2027-04-22', poNumber: 'PO-77' },
  ]);
});

describe('one payment for several invoices', () => {
  async function renderBatchForm(amountText) {
    const app = await renderCustomerDetail(createMultiInvoiceDocument());
    await pressControl('Record payment');
    await typeText('Amount', amountText);
    return { ...app, readPayments: async () => (await app.readSavedDocument()).payments };
  }

  test('is spread oldest first and saved once after a double tap', async () => {
    const { readPayments } = await renderBatchForm('250');

    await pressControlTwice('Save payment');

    expect(await readPayments()).toMatchObject([
      { invoiceId: 'invoice-2', amount: 20000 },
      { invoiceId: 'invoice-1', amount: 5000 },
    ]);
  });

  test('can be adjusted', async () => {
    const { readPayments } = await renderBatchForm('250');

    await typeText('INV-0001', '');
    await typeText('INV-0003', '50');
    await pressControl('Save payment');

    expect(await readPayments()).toMatchObject([
      { invoiceId: 'invoice-2', amount: 20000 },
      { invoiceId: 'invoice-3', amount: 5000 },
    ]);
  });

  test('is rejected until the shares add up', async () => {
    await renderBatchForm('250');

    await typeText('INV-0001', '20');
    await pressControl('Save payment');

    expect(screen.getByText('$30.00 left to apply')).toBeOnTheScreen();
    expect(
      screen.getByText('The invoices below add up to $220.00, not $250.00.'),
    ).toBeOnTheScreen();
  });

  test('offers the excess over all balances as a tip', async () => {
    await renderBatchForm('620');
    await pressControl('Save payment');

    await pressControl('Record $600.00 and a $20.00 tip');

    expect(screen.getByLabelText('Tip $20.00')).toBeOnTheScreen();
  });

  test('has one receipt that lists each invoice', async () => {
    const { services } = await renderBatchForm('250');
    await pressControl('Save payment');

    await pressControl('Send receipt');

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { text: expect.stringMatching(/INV-0002.*INV-0001.*\$250\.00/s) },
    ]);
  });

  test('can be edited onto other invoices', async () => {
    const { readPayments } = await renderBatchForm('200');
    await pressControl('Save payment');
    await pressControl('Edit');

    await typeText('INV-0002', '');
    await typeText('INV-0003', '200');
    await pressControl('Save payment');

    expect(screen.getByText('INV-0003')).toBeOnTheScreen();
    expect(await readPayments()).toMatchObject([{ invoiceId: 'invoice-3', amount: 20000 }]);
  });

  test('is deleted as one', async () => {
    const { readPayments } = await renderBatchForm('600');
    await pressControl('Save payment');

    await pressMenuItem('Delete payment');

    expect(await readPayments()).toEqual([]);
  });
});
