import { screen } from '@testing-library/react-native';

import { createInvoicedDocument } from '@/test/helpers/billing-factories';
import { renderInvoiceDetail } from '@/test/helpers/billing-screens';
import { createCustomer, createPayment } from '@/test/helpers/factories';
import { chooseOption, pressControl, pressMenuItem, typeText } from '@/test/helpers/screen-actions';

const createPartialDocument = () => createInvoicedDocument({ payments: [createPayment()] });

describe('editing an invoice', () => {
  test('changes its total and keeps its number', async () => {
    await renderInvoiceDetail(createPartialDocument());
    await pressMenuItem('Edit invoice');

    await typeText('Discount', '30');
    await pressControl('Save invoice');

    expect(screen.getByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance $200.00')).toBeOnTheScreen();
  });

  test('rejects a total below the amount paid', async () => {
    await renderInvoiceDetail(createPartialDocument());
    await pressMenuItem('Edit invoice');

    await typeText('Discount', '300');
    await pressControl('Save invoice');

    expect(
      screen.getByText('The total can’t be less than the $100.00 already paid.'),
    ).toBeOnTheScreen();
  });

  test('makes it overdue with a past due date', async () => {
    const { pickDateTime } = await renderInvoiceDetail(createInvoicedDocument());
    await pressMenuItem('Edit invoice');

    await pickDateTime('Due date', new Date(2027, 2, 20));
    await pressControl('Save invoice');

    expect(screen.getByText('Balance was due Mar 20')).toBeOnTheScreen();
  });

  test('moves it and its job to another customer', async () => {
    const customers = [createCustomer(), createCustomer({ id: 'customer-2', name: 'Ray Okafor' })];
    const { readSavedDocument } = await renderInvoiceDetail(createInvoicedDocument({ customers }));
    await pressMenuItem('Edit invoice');

    await pressControl('Customer, Dana Whitfield');
    await pressControl(/Ray Okafor/);
    await pressControl('Save invoice');

    expect(await readSavedDocument()).toMatchObject({
      invoices: [{ customerId: 'customer-2', billToName: 'Ray Okafor' }],
      jobs: [{ customerId: 'customer-2' }],
    });
  });
});

describe('voiding an invoice', () => {
  test('clears its balance and its reminder', async () => {
    const { services } = await renderInvoiceDetail(createInvoicedDocument());

    await pressMenuItem('Void');

    expect(screen.getByLabelText('Balance $0.00')).toBeOnTheScreen();
    expect(services.reminders.getPending()).toEqual([]);
  });

  test('is rejected after a payment', async () => {
    const { services } = await renderInvoiceDetail(createPartialDocument());

    await pressMenuItem('Void');

    expect(services.dialogs.alerts).toMatchObject([{ title: 'INV-0001 can’t be voided' }]);
    expect(screen.getByLabelText('Balance $230.00')).toBeOnTheScreen();
  });

  test('is reversed by Restore', async () => {
    await renderInvoiceDetail(createInvoicedDocument({ invoice: { status: 'void' } }));

    await pressControl('Restore invoice');

    expect(screen.getByLabelText('Balance $330.00')).toBeOnTheScreen();
  });
});

describe('a payment', () => {
  test('can be edited', async () => {
    const { readSavedDocument } = await renderInvoiceDetail(createPartialDocument());
    await pressControl(/^Cash/);
    await pressControl('Edit');

    await typeText('Amount', '330');
    await chooseOption('Method', 'card');
    await pressControl('Save payment');

    expect(await readSavedDocument()).toMatchObject({
      payments: [{ amount: 33000, method: 'card' }],
      invoices: [{ status: 'paid' }],
    });
  });

  test('can be deleted, which reopens the balance', async () => {
    await renderInvoiceDetail(createPartialDocument());
    await pressControl(/^Cash/);

    await pressMenuItem('Delete payment');

    expect(screen.getByLabelText('Balance $330.00')).toBeOnTheScreen();
  });

  test('is kept when its deletion is not confirmed', async () => {
    const { services, readSavedDocument } = await renderInvoiceDetail(createPartialDocument());
    await pressControl(/^Cash/);
    services.dialogs.queueAnswer(false);

    await pressMenuItem('Delete payment');

    expect((await readSavedDocument()).payments).toHaveLength(1);
  });
});
