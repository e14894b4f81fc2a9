import { createSampleDocument } from '@/dev/sample-data';
import { createBackupFiles, createDevice, inspectFiles } from '@/test/helpers/backup';
import { createBackupFile, createMutatedFile, FIXTURE_TEXT } from '@/test/helpers/backup-fixture';
import { createDocument, NOW } from '@/test/helpers/factories';

const inspectOnNewDevice = async (...files) => inspectFiles(await createDevice(), files);
const fixture = JSON.parse(FIXTURE_TEXT);

function reverseKeys(_key, value) {
  const isObject = value?.constructor === Object;
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['no change', FIXTURE_TEXT],
  ['a byte order mark', `\ufeff${FIXTURE_TEXT}`],
  ['CRLF and tab indentation', JSON.stringify(fixture, null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(fixture, reverseKeys)],
  ['UTF-16 encoding', new Uint8Array(Buffer.from(`\ufeff${FIXTURE_TEXT}`, 'utf16le'))],
])('reads the version 1 fixture with %s', async (_change, content) => {
  const backup = await inspectOnNewDevice(createBackupFile(content));

  expect(backup).toMatchObject({
    records: { document: fixture.document },
    imageCount: 5,
    missingMonths: [],
  });
});

test.each([1, 2, 3])('accepts the export of the sample document with seed %i', async (seed) => {
  const document = createSampleDocument({ jobCount: 400, seed, now: NOW });

  const { records } = await inspectOnNewDevice(...(await createBackupFiles(document)));

  expect(records.document).toEqual(document);
});

test.each([
  ['backupWrongFormat', 'a CSV file', createBackupFile('Name,Phone\nDana,555')],
  ['backupWrongFormat', 'other JSON', createBackupFile('{"customers":[]}')],
  ['backupWrongFormat', 'JSON null', createBackupFile('null')],
  ['backupTruncated', 'an empty file', createBackupFile('')],
  ['backupTruncated', 'a truncated file', createBackupFile(FIXTURE_TEXT.slice(0, 900))],
  [
    'backupHeaderInvalid',
    'an invalid date',
    createMutatedFile((backup) => (backup.createdAt = '03/23/2027')),
  ],
  ['backupUnreadable', 'a read error', createBackupFile(new Error('offline'))],
  [
    'newerVersion',
    'a newer version',
    createBackupFile('{"format":"clearload-backup","version":2}'),
  ],
  [
    'invalidDocument',
    'a missing collection',
    createMutatedFile(({ document }) => delete document.jobs),
  ],
  [
    'invalidDocument',
    'a path as the logo',
    createMutatedFile(({ document }) => (document.profile.logoUri = '../logo.png')),
  ],
  [
    'backupImageInvalid',
    'a path as an image name',
    createMutatedFile(({ images }) => (images[0].name = '../data/a.png')),
  ],
  [
    'backupImageInvalid',
    'invalid base64',
    createMutatedFile(({ images }) => (images[0].base64 = 'AA=A')),
  ],
  ['backupRecordsMissing', 'photos alone', createMutatedFile((backup) => (backup.document = null))],
])('rejects with %s for %s', async (code, _input, file) => {
  await expect(inspectOnNewDevice(file)).rejects.toMatchObject({ code });
});

test('rejects a file over 160 MB before reading any file', async () => {
  const unreadableFile = createBackupFile(new Error('read'));

  const inspection = inspectOnNewDevice(unreadableFile, {
    ...unreadableFile,
    byteCount: 167_772_161,
  });

  await expect(inspection).rejects.toMatchObject({ code: 'backupTooLarge' });
});

test('rejects photos that no current record uses', async () => {
  const photoFile = createMutatedFile((backup) => (backup.document = null));

  const inspection = inspectFiles(await createDevice(), [photoFile], createDocument());

  await expect(inspection).rejects.toMatchObject({ code: 'backupPhotosUnrelated' });
});

test.each([
  ['customers', 1, { name: '' }, 'invalidField'],
  ['payments', 0, { amount: 10.5 }, 'invalidField'],
  ['jobs', 1, { start: '2027-02-30T08:00' }, 'invalidField'],
  ['refunds', 0, { jobId: 'job-1' }, 'invalidField'],
  ['customers', 1, { id: 'customer-1' }, 'duplicateId'],
  ['invoices', 1, { number: 'INV-0001' }, 'duplicateNumber'],
  ['quotes', 0, { customerId: 'unknown' }, 'missingReference'],
  ['jobs', 1, { crewIds: ['unknown'] }, 'missingReference'],
  ['payments', 1, { jobId: null }, 'missingReference'],
  ['haulItems', 0, { jobId: 'unknown' }, 'missingReference'],
  ['expenses', 0, { truckId: 'unknown' }, 'missingReference'],
  ['jobs', 1, { invoiceId: 'invoice-1' }, 'invoiceLink'],
  ['invoices', 1, { jobId: 'job-1' }, 'invoiceLink'],
  ['invoices', 0, { total: 32999 }, 'totalMismatch'],
  ['quotes', 0, { discount: 35001 }, 'totalMismatch'],
  ['expenses', 0, { amount: 8001 }, 'totalMismatch'],
  ['invoices', 0, { status: 'paid' }, 'paymentMismatch'],
  ['invoices', 0, { status: 'void' }, 'paymentMismatch'],
  ['invoices', 2, { writeOff: { amount: 100, date: '2027-03-22' } }, 'paymentMismatch'],
])('rejects %s[%i] with %j as %s', async (collectionName, index, changes, problem) => {
  const file = createMutatedFile(({ document }) =>
    Object.assign(document[collectionName][index], changes),
  );

  await expect(inspectOnNewDevice(file)).rejects.toMatchObject({
    details: { collectionName, index, problem },
  });
});

test.each(['payments', 'refunds'])(
  'rejects %s above what an invoice allows',
  async (collectionName) => {
    const file = createMutatedFile(({ document }) => (document[collectionName][0].amount = 33001));

    await expect(inspectOnNewDevice(file)).rejects.toMatchObject({
      details: { problem: 'paymentMismatch' },
    });
  },
);

test('uses the newest of several record files', async () => {
  const newerFile = createMutatedFile((backup) => (backup.createdAt = '2027-04-01T00:00:00.000Z'));

  const { records } = await inspectOnNewDevice(createBackupFile(), newerFile, createBackupFile());

  expect(records.createdAt).toBe('2027-04-01T00:00:00.000Z');
});
