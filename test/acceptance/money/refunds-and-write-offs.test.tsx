import { screen } from '@testing-library/react-native';

import { createInvoicedDocument } from '@/test/helpers/billing-factories';
import { renderInvoiceDetail } from '@/test/helpers/billing-screens';
import { createPayment, createRefund } from '@/test/helpers/factories';
import { openTab, pressControl, pressMenuItem, typeText } from '@/test/helpers/screen-actions';

describe('a refund', () => {
  const payments = [createPayment({ amount: 33000 })];
  const refunds = [createRefund()];

  async function renderRefundForm() {
    const app = await renderInvoiceDetail(createInvoicedDocument({ payments }));
    await pressMenuItem('Refund');
    return app;
  }

  test('lowers revenue without reopening the balance', async () => {
    await renderRefundForm();

    await typeText('Amount', '50');
    await pressControl('Save refund');

    expect(screen.getByText('$50.00 refunded')).toBeOnTheScreen();
    await pressControl('Back');
    await openTab('Dashboard');
    expect(screen.getByLabelText('Revenue this month $280.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Outstanding $0.00')).toBeOnTheScreen();
  });

  test('above the amount paid is rejected', async () => {
    await renderRefundForm();

    await typeText('Amount', '330.01');
    await pressControl('Save refund');

    expect(screen.getByText('That’s more than the $330.00 you can refund.')).toBeOnTheScreen();
  });

  test('dated before its payment is rejected', async () => {
    const { pickDateTime } = await renderRefundForm();

    await pickDateTime('Date', new Date(2027, 2, 14));
    await pressControl('Save refund');

    expect(
      screen.getByText('The refund on Mar 14, 2027 would come before the payment it returns.'),
    ).toBeOnTheScreen();
  });

  test('prevents the deletion of its payment', async () => {
    await renderInvoiceDetail(createInvoicedDocument({ payments, refunds }));
    await pressControl(/^Mar 15$/);

    await pressMenuItem('Delete payment');

    expect(
      screen.getByText(/^Payments can’t be less than the \$50\.00 refunded/),
    ).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const { readSavedDocument } = await renderInvoiceDetail(
      createInvoicedDocument({ payments, refunds }),
    );
    await pressControl(/−\$50\.00/);

    await pressMenuItem('Delete refund');

    expect(screen.getByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
    expect((await readSavedDocument()).refunds).toEqual([]);
  });
});

describe('a write-off', () => {
  async function renderWrittenOffInvoice() {
    const invoice = { dueDate: '2027-03-22' };
    const app = await renderInvoiceDetail(
      createInvoicedDocument({ invoice, payments: [createPayment()] }),
    );
    await pressMenuItem('Write off');
    return app;
  }

  test('is labeled under All', async () => {
    await renderWrittenOffInvoice();

    await pressControl('Back');

    expect(screen.getByText('Written off')).toBeOnTheScreen();
  });

  test('counts as neither outstanding, overdue nor revenue', async () => {
    await renderWrittenOffInvoice();

    await pressControl('Back');
    await openTab('Dashboard');

    expect(screen.getByLabelText('Outstanding $0.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overdue 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Revenue this month $100.00')).toBeOnTheScreen();
  });

  test('cancels the overdue reminder', async () => {
    const { services } = await renderWrittenOffInvoice();

    expect(services.reminders.getPending()).toEqual([]);
  });

  test('blocks changes to the payments of the invoice', async () => {
    await renderWrittenOffInvoice();
    await pressControl(/^Cash/);

    await pressMenuItem('Delete payment');

    expect(
      screen.getByText('INV-0001 is written off. Undo the write-off first.'),
    ).toBeOnTheScreen();
  });

  test('can be undone, which restores the balance and the reminder', async () => {
    const { services } = await renderWrittenOffInvoice();

    await pressControl('Undo write-off');

    expect(screen.getByLabelText('Balance $230.00')).toBeOnTheScreen();
    expect(services.reminders.getPending()).toMatchObject([{ id: 'overdue:invoice-1' }]);
  });
});
