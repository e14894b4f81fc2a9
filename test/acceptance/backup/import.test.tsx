import { screen, waitFor } from '@testing-library/react-native';

import { readImages } from '@/test/helpers/backup';
import { createBackupFile, createMutatedFile, FIXTURE_TEXT } from '@/test/helpers/backup-fixture';
import { chooseBackupFiles, openBackupScreen } from '@/test/helpers/backup-screens';
import { createCustomer, createDocument, createJob, createProfile } from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import { pressControl } from '@/test/helpers/screen-actions';

const currentDocument = createDocument({
  profile: createProfile({ name: 'Current Co', nextInvoiceNo: 8, nextQuoteNo: 8 }),
  customers: [createCustomer({ id: 'current' })],
});

async function renderImportPreview(document, ...files) {
  const app = await renderApp({ document });
  await openBackupScreen();
  await pressControl('Import a backup');
  await chooseBackupFiles(app.services, ...files);
  return app;
}

async function importFixture(document = currentDocument) {
  const app = await renderImportPreview(document, createBackupFile());
  await pressControl('Replace all data');
  await screen.findByRole('heading', { name: 'Haul Co' });
  return app;
}

test('shows the counts of the backup beside the current ones', async () => {
  await renderImportPreview(currentDocument, createBackupFile());

  expect(
    await screen.findByLabelText('Customers: 2 in the backup, 1 on this phone'),
  ).toBeOnTheScreen();
});

test('declining the confirmation changes nothing', async () => {
  const { services, readSavedDocument } = await renderImportPreview(
    currentDocument,
    createBackupFile(),
  );
  services.dialogs.queueAnswer(false);

  await pressControl('Replace all data');

  expect(await readSavedDocument()).toEqual(currentDocument);
});

test.each([
  ['“backup.json” isn’t a Clearload backup.', createBackupFile('Name,Phone')],
  [
    '“backup.json” is larger than the 160 MB limit.',
    { ...createBackupFile(), byteCount: 200_000_000 },
  ],
  [
    'Invoice 1 in the file has amounts that don’t add up.',
    createMutatedFile(({ document }) => document.invoices[0].total++),
  ],
])('rejects a file with the cause: %s', async (cause, file) => {
  const { readSavedDocument } = await renderImportPreview(currentDocument, file);

  expect(await screen.findByText('Backup file not recognised')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(await readSavedDocument()).toEqual(currentDocument);
});

test('a failed save shows "Could not save" and keeps the current data', async () => {
  const { services, readSavedDocument } = await renderImportPreview(
    currentDocument,
    createBackupFile(),
  );
  services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Replace all data');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(await readSavedDocument()).toEqual(currentDocument);
});

test('replaces the reminders with those of the backup', async () => {
  const jobs = [createJob({ id: 'current-job', customerId: 'current' })];

  const { services } = await importFixture({ ...currentDocument, jobs });

  await waitFor(() =>
    expect(services.reminders.getPending().map(({ id }) => id)).toEqual([
      'overdue:invoice-1',
      'pickup:job-2',
    ]),
  );
});

test('Undo on the confirmation restores the replaced data', async () => {
  const { readSavedDocument } = await importFixture();

  await pressControl('Undo');

  expect(await screen.findByRole('heading', { name: 'Current Co' })).toBeOnTheScreen();
  expect(await readSavedDocument()).toEqual(currentDocument);
});

test('an import can be undone after a restart', async () => {
  const { restartApp } = await importFixture();
  await restartApp();
  await openBackupScreen();

  await pressControl('Undo the last import');

  expect(await screen.findByRole('heading', { name: 'Current Co' })).toBeOnTheScreen();
});

test('names the months whose photos are missing', async () => {
  await renderImportPreview(
    currentDocument,
    createMutatedFile((backup) => (backup.images = [])),
  );

  expect(await screen.findByText(/^Import the photo files for March 2027/)).toBeOnTheScreen();
});

test('a photo file imported later adds the missing photos', async () => {
  const photoFile = createMutatedFile((backup) => (backup.document = null));
  const { services } = await renderImportPreview(JSON.parse(FIXTURE_TEXT).document, photoFile);

  await pressControl('Import photos');

  expect(await screen.findByText('5 photos imported')).toBeOnTheScreen();
  expect(Object.keys(readImages(services))).toHaveLength(5);
  await waitFor(() => expect(screen.queryByText('Some photos are still missing')).toBeNull());
});
