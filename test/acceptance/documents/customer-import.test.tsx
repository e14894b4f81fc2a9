import { screen } from '@testing-library/react-native';

import { readCustomerCsv } from '@/test/helpers/customer-csv';
import { renderApp, renderWithCustomer } from '@/test/helpers/render-app';
import { flushUpdates, openTab, pressControl } from '@/test/helpers/screen-actions';

const JOBBER_FILE = { name: 'jobber.csv', content: readCustomerCsv('jobber.csv') };

async function chooseFile({ services }, file) {
  await openTab('Customers');
  await pressControl('Import customers');
  services.filePicker.queueFiles(file);
  await pressControl('Choose CSV file');
}

async function readCustomerNames({ readSavedDocument }) {
  return (await readSavedDocument()).customers.map(({ name }) => name);
}

test('adds the customers of a file to the list', async () => {
  await chooseFile(await renderApp(), JOBBER_FILE);

  await pressControl('Import 2 customers');
  await pressControl('View customers');

  expect(await screen.findByRole('button', { name: /Pinecrest Properties/ })).toBeOnTheScreen();
});

test('finds nothing new in a file that was imported before', async () => {
  const app = await renderApp();
  await chooseFile(app, JOBBER_FILE);
  await pressControl('Import 2 customers');
  await pressControl('View customers');

  await chooseFile(app, JOBBER_FILE);

  expect(await screen.findByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('lists duplicates of existing customers and of earlier rows', async () => {
  await chooseFile(await renderWithCustomer(), JOBBER_FILE);

  await pressControl('2 duplicates');

  expect(screen.getByText('Already a customer · 555-010-0111')).toBeOnTheScreen();
  expect(screen.getByText('Row 4 is combined with row 3')).toBeOnTheScreen();
});

test('lists each skipped row with its reason', async () => {
  await chooseFile(await renderApp(), {
    name: 'list.csv',
    content: 'Name,Phone\nAl,\n,555-010-0101',
  });

  await pressControl('1 skipped');

  expect(screen.getByText('Row 3: No name')).toBeOnTheScreen();
});

test('imports with a changed column mapping', async () => {
  const app = await renderApp();
  await chooseFile(app, { name: 'list.csv', content: 'Name,Gate\nAl,4417' });

  await pressControl('Match columns');
  await pressControl('Gate, Don’t import');
  await pressControl('Notes');
  await pressControl('Show preview');
  await pressControl('Import 1 customer');

  await screen.findByText('1 customer added');
  expect((await app.readSavedDocument()).customers).toMatchObject([{ name: 'Al', notes: '4417' }]);
});

test('asks for the name column when no header names one', async () => {
  await chooseFile(await renderApp(), { name: 'list.csv', content: 'Naam,Phone\nAl,555-010-0101' });
  expect(await screen.findByText('Which column has the names?')).toBeOnTheScreen();

  await pressControl('Naam, Don’t import');
  await pressControl('Name');
  await pressControl('Show preview');
  await flushUpdates();

  expect(await screen.findByText('Al')).toBeOnTheScreen();
});

test('undoes an import', async () => {
  const app = await renderWithCustomer();
  await chooseFile(app, JOBBER_FILE);
  await pressControl('Import 1 customer');

  await pressControl('Undo import');

  expect(await readCustomerNames(app)).toEqual(['Dana Whitfield']);
});

test('keeps the preview when the save fails', async () => {
  const app = await renderApp();
  await chooseFile(app, JOBBER_FILE);
  app.services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Import 2 customers');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 customers' })).toBeOnTheScreen();
  expect(await readCustomerNames(app)).toEqual([]);
});

test.each([
  ['an Excel workbook', { content: 'PK\x03\x04' }, /save or export it as CSV/],
  [
    'an oversized file before reading it',
    { content: new Error('unexpected read'), byteCount: 21 * 1024 * 1024 },
    /over 20 MB/,
  ],
])('rejects %s', async (_description, file, expectedMessage) => {
  await chooseFile(await renderApp(), { name: 'customers', ...file });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('returns to the preview on Back from the column mapping', async () => {
  await chooseFile(await renderApp(), JOBBER_FILE);
  await pressControl('Match columns');

  await pressControl('Back');
  await flushUpdates();

  expect(await screen.findByRole('button', { name: 'Import 2 customers' })).toBeOnTheScreen();
});

test('shows progress while the file is being read', async () => {
  const app = await renderApp();
  const pendingFile = { name: 'large.csv', byteCount: 1, readBytes: () => new Promise(() => {}) };
  app.services.filePicker.pickFiles = async () => [pendingFile];

  await chooseFile(app, JOBBER_FILE);

  expect(screen.getByRole('progressbar', { name: 'Reading your file' })).toBeOnTheScreen();
});
