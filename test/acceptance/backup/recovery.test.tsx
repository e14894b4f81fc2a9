import { act, screen } from '@testing-library/react-native';

import { createDocumentStorage } from '@/lib/storage/document-storage';
import { createBackupFile } from '@/test/helpers/backup-fixture';
import { chooseBackupFiles, shareBackup } from '@/test/helpers/backup-screens';
import { createCustomer, createDocument, createProfile } from '@/test/helpers/factories';
import { renderApp, renderWithCustomer } from '@/test/helpers/render-app';
import { flushUpdates, pressControl, typeText } from '@/test/helpers/screen-actions';

const RECOVERY_TITLE = 'Your data couldn’t be opened';

const findDashboard = () => screen.findByRole('heading', { name: 'Haul Co' });

function renderWithFailingReads() {
  return renderApp({
    prepareServices: ({ keyValueStore }) => void (keyValueStore.faults.isReadFailing = true),
  });
}

/** The latest save raised the invoice counter to 8 and added a customer, whose chunk is lost. */
function renderWithDamagedSave() {
  return renderApp({
    async prepareServices({ keyValueStore }) {
      const document = createDocument({
        profile: createProfile({ nextInvoiceNo: 8 }),
        customers: [createCustomer()],
      });
      await createDocumentStorage(keyValueStore).saveDocument(document);
      keyValueStore.values.delete('chunk:2:3');
    },
  });
}

describe('an unreadable store', () => {
  test('shows the recovery screen and writes nothing', async () => {
    const { services } = await renderWithFailingReads();
    const values = new Map(services.keyValueStore.values);

    await pressControl('Try again');

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Your data still couldn’t be opened.')).toBeOnTheScreen();
    expect(services.keyValueStore.values).toEqual(values);
  });

  test('opens with Try again once reads succeed', async () => {
    const { services } = await renderWithFailingReads();
    services.keyValueStore.faults.clearFaults();

    await pressControl('Try again');

    expect(await findDashboard()).toBeOnTheScreen();
  });

  test('restores the previous save without lowering a counter', async () => {
    const { readSavedDocument } = await renderWithDamagedSave();

    await pressControl('Use the previous save');
    await findDashboard();

    expect(await readSavedDocument()).toMatchObject({
      profile: { nextInvoiceNo: 8 },
      customers: [],
    });
  });

  test('imports a backup without lowering a counter', async () => {
    const { services, readSavedDocument } = await renderWithDamagedSave();

    await pressControl('Import a backup');
    await chooseBackupFiles(services, createBackupFile());
    await pressControl('Restore this backup');
    await findDashboard();

    expect(await readSavedDocument()).toMatchObject({
      profile: { nextInvoiceNo: 8 },
      invoices: [{ number: 'INV-0001' }, { number: 'INV-0002' }, { number: 'INV-0003' }],
    });
  });

  test('stays in recovery when Start over is declined', async () => {
    const { services } = await renderWithDamagedSave();
    services.dialogs.queueAnswer(false);

    await pressControl('Start over');

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  });

  test('erases nothing after Start over until Setup is saved', async () => {
    const { restartApp } = await renderWithDamagedSave();
    await pressControl('Start over');
    await screen.findByText('Set up your business');

    await restartApp();

    expect(await screen.findByText('Use the previous save')).toBeOnTheScreen();
  });

  test('asks for an update when a newer version saved the data', async () => {
    await renderApp({
      prepareServices: ({ keyValueStore }) =>
        void keyValueStore.values.set('manifest', '{"version":2}'),
    });

    expect(screen.getByText(/newer version of Clearload/)).toBeOnTheScreen();
  });
});

test.each([
  ['an idle minute', ({ setNow }) => setNow(new Date(2027, 2, 23, 9, 42))],
  [
    'moving to the background',
    ({ services }) => act(async () => services.lifecycle.setState('background')),
  ],
])('an emptied store offers the snapshot written after %s', async (_trigger, triggerIdleTasks) => {
  const document = createDocument({ customers: [createCustomer()] });
  const app = await renderApp({ document });
  await triggerIdleTasks(app);
  await flushUpdates();
  app.services.keyValueStore.values.clear();
  await app.restartApp();

  await pressControl('Use the daily copy');
  await findDashboard();

  expect(await app.readSavedDocument()).toEqual(document);
});

test('a failed save shows "Could not save" and keeps the input and the previous document', async () => {
  const { services, readSavedDocument } = await renderApp();
  await pressControl('Add your first customer');
  await typeText('Name', 'Ray Okafor');
  services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Save customer');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ray Okafor')).toBeOnTheScreen();
  expect(await readSavedDocument()).toEqual(createDocument());
});

describe('a render error', () => {
  async function renderWithRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderWithCustomer();
    jest.spyOn(app.services, 'createId').mockImplementation(() => {
      throw new Error('injected render error');
    });
    await pressControl('New quote');
    await screen.findByText('Something went wrong');
    return app;
  }

  afterEach(() => jest.restoreAllMocks());

  test('still allows a backup', async () => {
    const { services } = await renderWithRenderError();

    await shareBackup(services);

    expect(JSON.parse(services.shareSheet.sharedFiles[0].text).document.customers).toEqual([
      createCustomer(),
    ]);
  });

  test('returns to the Dashboard with Try again', async () => {
    await renderWithRenderError();

    await pressControl('Try again');

    expect(await findDashboard()).toBeOnTheScreen();
  });
});
