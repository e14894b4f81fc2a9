import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createDocument,
  createInvoice,
  createQuote,
} from '@/test/helpers/factories';
import { renderApp, renderWithCustomer } from '@/test/helpers/render-app';
import { openTab, pressControl, pressMenuItem } from '@/test/helpers/screen-actions';

async function renderInvoicePreview(invoiceFields = {}, options = {}) {
  const document = createDocument({
    customers: [createCustomer()],
    invoices: [createInvoice(invoiceFields)],
  });
  const app = await renderApp({ document, ...options });
  await openTab('Invoices');
  await pressControl('All');
  await pressControl(/INV-0001/);
  await pressMenuItem('Preview PDF');
  await screen.findByLabelText('Invoice page');
  return { ...app, readSentAt: async () => (await app.readSavedDocument()).invoices[0].sentAt };
}

test('sends the same HTML that the preview shows', async () => {
  const { services } = await renderInvoicePreview();

  await pressControl('Send');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: 'INV-0001.pdf', mimeType: 'application/pdf', text: services.views.previewedHtml[0] },
  ]);
});

test('prints on the paper size of the region', async () => {
  const { services } = await renderInvoicePreview({}, { region: { paperSize: 'a4' } });

  await pressControl('Send');

  expect(services.pdfPrinter.printed).toMatchObject([
    { paperSize: 'a4', html: expect.stringContaining('size: a4') },
  ]);
});

test('marks an invoice as sent from the preview, and undoes it', async () => {
  const { readSentAt } = await renderInvoicePreview();

  await pressControl('Send');
  expect(await screen.findByText('INV-0001 marked as sent')).toBeOnTheScreen();
  expect(await readSentAt()).not.toBeNull();

  await pressControl('Undo');
  expect(await readSentAt()).toBeNull();
});

test.each([
  ['already sent', { sentAt: '2027-03-16T12:00:00.000Z' }],
  ['void', { status: 'void' }],
])('offers no Undo for an invoice that is %s', async (_description, invoiceFields) => {
  const { services } = await renderInvoicePreview(invoiceFields);

  await pressControl('Send');

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test.each(['pdfPrinter', 'shareSheet'])(
  'leaves the invoice unsent when %s fails',
  async (serviceName) => {
    const { services, readSentAt } = await renderInvoicePreview();
    services[serviceName].isFailing = true;

    await pressControl('Send');

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
    expect(await readSentAt()).toBeNull();
  },
);

test('marks a draft quote as sent from the preview, and undoes it', async () => {
  const { readSavedDocument } = await renderWithCustomer({ quotes: [createQuote()] });
  await openTab('Quotes');
  await pressControl(/Q-0001/);
  await pressMenuItem('Preview PDF');
  await screen.findByLabelText('Quote page');

  await pressControl('Send');
  expect((await readSavedDocument()).quotes[0].status).toBe('sent');

  await pressControl('Undo');
  expect((await readSavedDocument()).quotes[0].status).toBe('draft');
});
