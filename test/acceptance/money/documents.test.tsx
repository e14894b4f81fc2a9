import { screen } from '@testing-library/react-native';

import { createDeposit } from '@/test/helpers/billing-factories';
import {
  createInvoice,
  createJob,
  createPayment,
  createProfile,
  createRefund,
} from '@/test/helpers/factories';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { getHtmlText } from '@/test/helpers/render-pdf-html';
import { openTab, pressControl, pressMenuItem } from '@/test/helpers/screen-actions';

async function openInvoice() {
  await openTab('Invoices');
  await pressControl('All');
  await pressControl(/INV-0001/);
}

describe('receipt', () => {
  test('covers every invoice of a batch payment, with its tip', async () => {
    const { services } = await renderWithCustomer({
      invoices: [
        createInvoice({ status: 'paid' }),
        createInvoice({ id: 'invoice-2', number: 'INV-0002', status: 'partial' }),
      ],
      payments: [
        createPayment({ amount: 33000, tip: 2000, batchId: 'batch-1' }),
        createPayment({ id: 'payment-2', invoiceId: 'invoice-2', batchId: 'batch-1' }),
      ],
    });
    await openInvoice();

    await pressControl('Send receipt');

    const [file] = services.shareSheet.sharedFiles;
    expect(file.name).toBe('Receipt-2027-03-15-Dana-Whitfield.pdf');
    expect(getHtmlText(file.text)).toContain(
      'Invoice INV-0001 Total $330.00 · Balance now $0.00 $330.00 ' +
        'Invoice INV-0002 Total $330.00 · Balance now $230.00 $100.00 ' +
        'Thank you for your business. Payment $430.00 Tip $20.00 Total received $450.00',
    );
  });
});

describe('statement', () => {
  async function renderStatement() {
    const app = await renderWithCustomer({
      jobs: [createJob()],
      invoices: [createInvoice({ issueDate: '2027-02-10', status: 'partial' })],
      payments: [createPayment(), createDeposit({ amount: 7500 })],
      refunds: [createRefund()],
    });
    await openTab('Customers');
    await pressControl(/Dana Whitfield/);
    await pressMenuItem('Statement');
    return app;
  }

  test('shows this month with the held deposit outside the balance', async () => {
    await renderStatement();

    expect(await screen.findByLabelText('Opening balance $330.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Closing balance $230.00')).toBeOnTheScreen();
    expect(screen.getByText('$75.00 deposit held')).toBeOnTheScreen();
  });

  test('shows a refund as a credit and money out', async () => {
    await renderStatement();

    expect(await screen.findByRole('button', { name: /^Credit/ })).toHaveTextContent(
      /−\$50\.00.*Balance \$180\.00/,
    );
    expect(screen.getByRole('button', { name: /^Refund paid/ })).toHaveTextContent(
      /\$50\.00.*Balance \$230\.00/,
    );
  });

  test('sends the selected period', async () => {
    const { services } = await renderStatement();

    await pressControl('Previous month');
    await pressControl('Send');

    const [file] = services.shareSheet.sharedFiles;
    expect(file.name).toBe('Statement-2027-02-28-Dana-Whitfield.pdf');
    expect(getHtmlText(file.text)).toMatch(
      /Opening balance \$0\.00 .* Invoice · INV-0001 .* Closing balance \$330\.00$/,
    );
  });

  test('says when a period has no activity', async () => {
    await renderStatement();

    await pressControl('Next month');

    expect(screen.getByText('No activity in this period')).toBeOnTheScreen();
  });
});

describe('payment link', () => {
  const profile = createProfile({
    paymentLink: 'https://pay.example.com/haul',
    paymentInstructions: 'Cash is welcome.',
  });

  test('is a QR code on the screen of an open invoice', async () => {
    await renderWithCustomer({ profile, invoices: [createInvoice()] });

    await openInvoice();

    expect(await screen.findByLabelText('QR code of your payment link')).not.toBeEmptyElement();
  });

  test('is a QR code on the PDF, beside the instructions', async () => {
    const { services } = await renderWithCustomer({ profile, invoices: [createInvoice()] });
    await openInvoice();

    await pressControl('Send');

    const { text } = services.shareSheet.sharedFiles[0];
    expect(text).toContain('alt="QR code of the payment link" src="data:image/svg+xml;base64,');
    expect(getHtmlText(text)).toContain('How to pay Cash is welcome. https://pay.example.com/haul');
  });

  test('has no card while it is not set', async () => {
    await renderWithCustomer({ invoices: [createInvoice()] });

    await openInvoice();

    expect(screen.queryByText('Scan to pay')).toBeNull();
  });
});
