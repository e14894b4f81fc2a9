import {
  createBackupFiles,
  createDevice,
  ignoreProgress,
  importFiles,
  launchStore,
  readImages,
} from '@/test/helpers/backup';
import { createBackupFile, FIXTURE_TEXT } from '@/test/helpers/backup-fixture';
import {
  createCustomer,
  createDocument,
  createInvoice,
  createProfile,
} from '@/test/helpers/factories';
import { FAULT_METHODS, runWithEachWriteFault } from '@/test/helpers/write-faults';

const createProfileDocument = (profile, overrides = {}) =>
  createDocument({ profile: createProfile(profile), ...overrides });

async function importIntoDevice(document, backupFiles, images = {}) {
  const services = await createDevice({ document, images });
  const store = await launchStore(services);
  const undoCopy = await importFiles(services, store, backupFiles);
  return { services, store, undoCopy };
}

test('imports the version 1 fixture with its images', async () => {
  const { services } = await importIntoDevice(null, [createBackupFile()]);

  expect((await launchStore(services)).getState().document).toMatchObject(
    JSON.parse(FIXTURE_TEXT).document,
  );
  expect(Object.keys(readImages(services))).toEqual([
    'logo.png',
    'signature.png',
    'before.jpg',
    'sofa.jpg',
    'receipt.jpg',
  ]);
});

test('keeps counters that are above those of the backup', async () => {
  const backupFiles = await createBackupFiles(
    createProfileDocument({ nextInvoiceNo: 3, nextQuoteNo: 9 }),
  );

  const { store } = await importIntoDevice(
    createProfileDocument({ nextInvoiceNo: 8, nextQuoteNo: 2 }),
    backupFiles,
  );

  expect(store.getState().document.profile).toMatchObject({ nextInvoiceNo: 8, nextQuoteNo: 9 });
});

test('keeps the counters of a snapshot from before starting over', async () => {
  const services = await createDevice({ document: createProfileDocument({ nextInvoiceNo: 8 }) });
  await (await launchStore(services)).getState().runIdleTasks();
  services.keyValueStore.values.clear();
  const store = await launchStore(services);
  await store.getState().createDocument(createDocument());

  await importFiles(
    services,
    store,
    await createBackupFiles(createProfileDocument({ nextInvoiceNo: 3 })),
  );

  expect(store.getState().document.profile.nextInvoiceNo).toBe(8);
});

test('does not read the digits of an earlier prefix as a counter', async () => {
  const backupFiles = await createBackupFiles(
    createProfileDocument(
      { invoicePrefix: 'INV-', nextInvoiceNo: 13 },
      { customers: [createCustomer()], invoices: [createInvoice({ number: 'INV-20260012' })] },
    ),
  );

  const { store } = await importIntoDevice(null, backupFiles);

  expect(store.getState().document.profile.nextInvoiceNo).toBe(13);
});

test('raises a counter that is below a number in the backup', async () => {
  const records = {
    customers: [createCustomer()],
    invoices: [createInvoice({ number: 'INV-0007' })],
  };

  const { store } = await importIntoDevice(
    null,
    await createBackupFiles(createProfileDocument({ nextInvoiceNo: 3 }, records)),
  );

  expect(store.getState().document.profile.nextInvoiceNo).toBe(8);
});

test('stores an image under a new name when its name holds other content', async () => {
  const document = createProfileDocument({ logoUri: 'logo.png' });
  const backupFiles = await createBackupFiles(document, { 'logo.png': 'imported' });

  const { services, store } = await importIntoDevice(document, backupFiles, {
    'logo.png': 'current',
  });

  expect(readImages(services)).toEqual({
    'logo.png': 'current',
    [store.getState().document.profile.logoUri]: 'imported',
  });
});

test('undo restores the replaced document after a restart, without lowering a counter', async () => {
  const { services } = await importIntoDevice(createProfileDocument({ name: 'Before' }), [
    createBackupFile(),
  ]);
  const store = await launchStore(services);

  await store.getState().undoImport(await store.getState().findUndoCopy(), ignoreProgress);

  expect(store.getState().document).toEqual(
    createProfileDocument({ name: 'Before', nextInvoiceNo: 4, nextQuoteNo: 2 }),
  );
});

test('undo removes the undo copy', async () => {
  const { store, undoCopy } = await importIntoDevice(createDocument(), [createBackupFile()]);

  await store.getState().undoImport(undoCopy, ignoreProgress);

  expect(await store.getState().findUndoCopy()).toBeUndefined();
});

test('a second import replaces the undo copy of the first', async () => {
  const { services, store, undoCopy } = await importIntoDevice(
    createProfileDocument({ name: 'Before' }),
    [createBackupFile()],
  );

  await importFiles(services, store, [createBackupFile()]);

  await expect(store.getState().undoImport(undoCopy, ignoreProgress)).rejects.toMatchObject({
    code: 'restoreFailed',
  });
});

test('a failed save removes the images and the undo copy that the import wrote', async () => {
  const services = await createDevice({ document: createDocument() });
  const store = await launchStore(services);
  services.keyValueStore.faults.isWriteFailing = true;

  await expect(importFiles(services, store, [createBackupFile()])).rejects.toMatchObject({
    code: 'saveFailed',
  });

  expect([
    ...services.files.images.contents.keys(),
    ...services.files.data.contents.keys(),
  ]).toEqual([]);
});

describe.each([
  ['android', 'keyValueStore'],
  ['ios', 'keyValueStore'],
  ['ios', 'files'],
])('on %s with faults in %s', (platform, serviceName) => {
  test.each(FAULT_METHODS)('an import is all or nothing after each %s', (faultMethod) =>
    runWithEachWriteFault(faultMethod, async () => {
      const current = createProfileDocument({ name: 'Current', logoUri: 'current.png' });
      const imported = createProfileDocument(
        { name: 'Imported', logoUri: 'imported.png' },
        { customers: [createCustomer()] },
      );
      const backupFiles = await createBackupFiles(imported, { 'imported.png': 'imported logo' });
      const services = await createDevice({
        document: current,
        images: { 'current.png': 'current logo' },
        platform,
      });
      const store = await launchStore(services);
      return {
        faults: services[serviceName].faults,
        runOperation: () => importFiles(services, store, backupFiles),
        async checkResult(isAcknowledged) {
          const { document, findUndoCopy } = (await launchStore(services)).getState();
          const images = readImages(services);
          expect(document).toEqual(isAcknowledged ? imported : current);
          expect(images[document.profile.logoUri]).toBe(
            isAcknowledged ? 'imported logo' : 'current logo',
          );
          expect([undefined, 'imported logo']).toContain(images['imported.png']);
          if (isAcknowledged)
            expect(await findUndoCopy()).toMatchObject({ imageNames: ['current.png'] });
        },
      };
    }),
  );
});
