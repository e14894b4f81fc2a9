import { screen } from '@testing-library/react-native';

import { createInvoicedDocument } from '@/test/helpers/billing-factories';
import { renderInvoiceDetail } from '@/test/helpers/billing-screens';
import { createPayment, createProfile } from '@/test/helpers/factories';
import { pressControl, pressMenuItem } from '@/test/helpers/screen-actions';

const QR_CODE_LABEL = 'QR code of your payment link';
const profile = createProfile({ nextInvoiceNo: 2, paymentLink: 'https://pay.example.com/haul-co' });

test('Send shares the PDF and marks the invoice as sent', async () => {
  const { services } = await renderInvoiceDetail(createInvoicedDocument());

  await pressControl('Send');

  expect(await screen.findByText('Sent Mar 23, 2027')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'INV-0001.pdf' }]);
});

test('Undo returns a sent invoice to not sent', async () => {
  await renderInvoiceDetail(createInvoicedDocument());
  await pressControl('Send');

  await pressControl('Undo');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

test('Send in the preview marks the invoice as sent', async () => {
  await renderInvoiceDetail(createInvoicedDocument());
  await pressMenuItem('Preview PDF');

  await pressControl('Send');
  await pressControl('Back');

  expect(screen.getByText('Sent Mar 23, 2027')).toBeOnTheScreen();
});

test('an invoice can be marked as sent without sharing it', async () => {
  await renderInvoiceDetail(createInvoicedDocument());

  await pressMenuItem('Mark as sent');

  expect(screen.getByText('Sent Mar 23, 2027')).toBeOnTheScreen();
});

test('the payment reminder names the balance', async () => {
  const { services } = await renderInvoiceDetail(
    createInvoicedDocument({ payments: [createPayment()] }),
  );

  await pressMenuItem('Text a payment reminder');

  expect(services.links.composedTexts[0].body).toContain('$230.00 on invoice INV-0001');
});

test('an open invoice shows the QR code of the payment link', async () => {
  await renderInvoiceDetail(createInvoicedDocument({ profile }));

  expect(screen.getByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
});

test('a paid invoice shows no QR code', async () => {
  await renderInvoiceDetail(
    createInvoicedDocument({ profile, payments: [createPayment({ amount: 33000 })] }),
  );

  expect(screen.queryByLabelText(QR_CODE_LABEL)).not.toBeOnTheScreen();
});

test('a paid invoice sends the receipt of its payment', async () => {
  const { services } = await renderInvoiceDetail(
    createInvoicedDocument({ payments: [createPayment({ amount: 33000 })] }),
  );

  await pressControl('Send receipt');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { text: expect.stringMatching(/Receipt.*\$330\.00/s) },
  ]);
});

test.each([
  [/^Dana Whitfield/, 'Customer'],
  [/^Job on Mar 15/, 'Job'],
])('the row %s opens the %s screen', async (rowName, expectedTitle) => {
  await renderInvoiceDetail(createInvoicedDocument());

  await pressControl(rowName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
