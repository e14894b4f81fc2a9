import { screen } from '@testing-library/react-native';

import {
  createInvoicedDocument,
  createMultiInvoiceDocument,
  createUninvoicedDocument,
} from '@/test/helpers/billing-factories';
import { renderInvoiceList } from '@/test/helpers/billing-screens';
import {
  createDocument,
  createLineItem,
  createPayment,
  createRefund,
} from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import { openTab, pressControl, pressControlTwice, typeText } from '@/test/helpers/screen-actions';
import { setTimeZone } from '@/test/helpers/time-zone';

const completedJob = { status: 'completed' };

test('a partly paid invoice is under Unpaid with its balance', async () => {
  const invoice = { lines: [createLineItem({ unitPrice: 50000 })] };

  await renderInvoiceList(
    createInvoicedDocument({ invoice, payments: [createPayment({ amount: 20000 })] }),
  );

  expect(screen.getByLabelText('Outstanding on 1 invoice $300.00')).toBeOnTheScreen();
  expect(screen.getByText('Partial')).toBeOnTheScreen();
});

test('a partly paid invoice is under Overdue once it is late', async () => {
  const invoice = { lines: [createLineItem({ unitPrice: 50000 })], dueDate: '2027-03-22' };
  await renderInvoiceList(
    createInvoicedDocument({ invoice, payments: [createPayment({ amount: 20000 })] }),
  );

  await openTab('Overdue');

  expect(screen.getByRole('button', { name: /INV-0001/ })).toHaveTextContent(/\$300\.00/);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'an invoice becomes overdue at midnight in %s without a restart',
  async (timeZone) => {
    setTimeZone(timeZone);
    const document = createInvoicedDocument({ invoice: { dueDate: '2027-06-10' } });
    const { setNow } = await renderInvoiceList(document, { now: new Date(2027, 5, 10, 23, 30) });
    await openTab('Overdue');
    expect(screen.getByText('Nothing is overdue')).toBeOnTheScreen();

    await setNow(new Date(2027, 5, 11, 0, 0));

    expect(screen.getByText('INV-0001 · 1 day late')).toBeOnTheScreen();
  },
);

test('the Overdue tile selects its filter after another filter was chosen', async () => {
  await renderApp({ document: createInvoicedDocument() });
  await pressControl('Overdue 0');
  await openTab('Paid');
  await openTab('Dashboard');

  await pressControl('Overdue 0');

  expect(screen.getByRole('tab', { name: 'Overdue' })).toBeSelected();
});

test('a search without a match offers the other invoices', async () => {
  await renderInvoiceList(createMultiInvoiceDocument({ payments: [createPayment()] }));
  await pressControl('Search invoices');
  await typeText('Customer, number or PO', '0001');
  expect(screen.getByText('No unpaid invoices match “0001”.')).toBeOnTheScreen();

  await pressControl('Search all invoices');

  expect(screen.getByLabelText('Billed on 1 invoice $100.00')).toBeOnTheScreen();
});

test('the empty list leads to the jobs to invoice', async () => {
  await renderInvoiceList(createDocument());

  await pressControl('Create an invoice');

  expect(screen.getByText('No jobs to invoice')).toBeOnTheScreen();
});

test('a double tap on Create invoice issues one invoice and one number', async () => {
  const { readSavedDocument } = await renderInvoiceList(
    createUninvoicedDocument({ job: completedJob }),
  );
  await pressControl('New invoice');

  await pressControlTwice('Create invoice for Dana Whitfield');

  expect(screen.getByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
  expect(await readSavedDocument()).toMatchObject({
    invoices: [{ number: 'INV-0001' }],
    profile: { nextInvoiceNo: 2 },
  });
});

test('a failed save issues no invoice', async () => {
  const { services } = await renderInvoiceList(createUninvoicedDocument({ job: completedJob }));
  await pressControl('New invoice');
  services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Create invoice for Dana Whitfield');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByText('1 completed job with no invoice yet')).toBeOnTheScreen();
});

test('Payments shows the revenue of each month', async () => {
  const payments = [
    createPayment({ date: '2027-02-28' }),
    createPayment({ id: 'payment-2', amount: 20000, tip: 1500 }),
  ];
  await renderApp({ document: createInvoicedDocument({ payments, refunds: [createRefund()] }) });

  await pressControl('Revenue this month $150.00');

  expect(screen.getByLabelText('March 2027 $150.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('February 2027 $100.00')).toBeOnTheScreen();
});
