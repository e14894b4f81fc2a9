import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createDocument,
  createInvoice,
  createPayment,
} from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import { pressControl } from '@/test/helpers/screen-actions';

async function renderCsvExport() {
  const document = createDocument({
    customers: [createCustomer({ name: 'Élodie Núñez' })],
    invoices: [createInvoice({ issueDate: '2026-12-20', status: 'partial' })],
    payments: [
      createPayment({ date: '2026-12-31', amount: 9000 }),
      createPayment({ id: 'payment-2', date: '2027-01-01', amount: 4000 }),
    ],
  });
  const app = await renderApp({ document });
  await pressControl('Settings');
  await pressControl(/Export spreadsheets/);
  return app;
}

test('shares the payments of this year', async () => {
  const { services } = await renderCsvExport();

  await pressControl('Export payments, 1 row');

  const [file] = services.shareSheet.sharedFiles;
  expect(file).toMatchObject({
    name: 'payments-2027-01-01-to-2027-12-31.csv',
    mimeType: 'text/csv',
  });
  expect(file.text.split('\r\n').slice(1)).toEqual([
    '2027-01-01,Payment,INV-0001,Élodie Núñez,Cash,,40.00,0.00,40.00,0.00,',
    '',
  ]);
});

test('does not offer a list that has no rows in the period', async () => {
  await renderCsvExport();

  expect(screen.queryByRole('button', { name: /^Export invoices/ })).toBeNull();
});

test('saves every list of the selected period to a directory', async () => {
  const { services } = await renderCsvExport();

  await pressControl('Previous year');
  await pressControl('Save all to a folder');

  expect(await screen.findByText('3 files saved')).toBeOnTheScreen();
  expect([...services.filePicker.copiedFiles.keys()]).toEqual([
    'invoices-2026-01-01-to-2026-12-31.csv',
    'payments-2026-01-01-to-2026-12-31.csv',
    'customers-2026-01-01-to-2026-12-31.csv',
  ]);
});

test('shares nothing when the file cannot be written', async () => {
  const { services } = await renderCsvExport();
  services.files.faults.isWriteFailing = true;

  await pressControl('Export payments, 1 row');

  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});
