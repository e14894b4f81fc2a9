import { createHash } from 'node:crypto';
import fc from 'fast-check';

import { createSampleDocument } from '@/dev/sample-data';
import { calculateDashboard } from '@/domain/dashboard';
import { DomainError } from '@/domain/errors/domain-error';
import {
  createBackupFiles,
  createDevice,
  exportFiles,
  importFiles,
  inspectFiles,
  launchStore,
  readImages,
} from '@/test/helpers/backup';
import { createBackupFile, createMutatedFile, FIXTURE_TEXT } from '@/test/helpers/backup-fixture';
import {
  createCustomer,
  createDocument,
  createJob,
  createProfile,
  NOW,
} from '@/test/helpers/factories';

function hashImages({ files }) {
  const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');
  return new Map([...files.images.contents].map(([name, bytes]) => [name, hashBytes(bytes)]));
}

test('15,000 jobs and 1,000 photos round-trip with identical records and image bytes', async () => {
  const document = createSampleDocument({ jobCount: 15_000, seed: 1, now: NOW });
  const images = {};
  for (let index = 0; index < 1_000; index++) {
    images[`photo-${index}.jpg`] = Buffer.alloc(36_000 + index, `photo ${index}`);
    document.jobs[index * 15].photos = [{ imageUri: `photo-${index}.jpg`, stage: 'before' }];
  }
  const source = await createDevice({ images });
  const backupFiles = await exportFiles(source, document);
  const target = await createDevice();

  await importFiles(target, await launchStore(target), backupFiles);

  expect(backupFiles.length).toBeGreaterThan(1);
  expect((await launchStore(target)).getState().document).toEqual(document);
  expect(hashImages(target)).toEqual(hashImages(source));
});

test('any text and image content round-trips', () => {
  const textArbitrary = fc.string({ unit: 'binary' }).map((text) => `<${text}\ud83d>`);
  return fc.assert(
    fc.asyncProperty(
      fc.array(textArbitrary, { minLength: 1 }),
      fc.uint8Array(),
      async (texts, bytes) => {
        const customers = texts.map((text, index) =>
          createCustomer({ id: `customer-${index}`, name: text, notes: text }),
        );
        const jobs = [
          createJob({ customerId: 'customer-0', photos: [{ imageUri: 'a.jpg', stage: 'after' }] }),
        ];
        const document = createDocument({ customers, jobs });
        const services = await createDevice();

        await importFiles(
          services,
          await launchStore(services),
          await createBackupFiles(document, { 'a.jpg': bytes }),
        );

        expect((await launchStore(services)).getState().document).toEqual(document);
        expect([...services.files.images.getBytes('a.jpg')]).toEqual([...bytes]);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...listPaths(value[key], [...path, key]),
  ]);
}

const replacedValueArbitrary = fc
  .tuple(
    fc.constantFrom(...listPaths(JSON.parse(FIXTURE_TEXT))),
    fc.oneof(
      fc.constantFrom(undefined, null, 0, -1, 1e21, '', 'job-1', 'invoice-1', 'paid', [], {}),
      fc.jsonValue(),
    ),
  )
  .map(([path, value]) =>
    createMutatedFile((backup) => {
      path.slice(0, -1).reduce((parent, key) => parent[key], backup)[path.at(-1)] = value;
    }),
  );

const splicedTextArbitrary = fc
  .tuple(fc.nat(FIXTURE_TEXT.length), fc.nat(20), fc.string({ maxLength: 3 }))
  .map(([start, length, text]) =>
    createBackupFile(FIXTURE_TEXT.slice(0, start) + text + FIXTURE_TEXT.slice(start + length)),
  );

test('a mutated backup either imports validly or is rejected with nothing changed', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(replacedValueArbitrary, splicedTextArbitrary), async (file) => {
      const document = createDocument({ profile: createProfile({ name: 'Current' }) });
      const services = await createDevice({ document });

      const error = await importFiles(services, await launchStore(services), [file]).then(
        () => null,
        (cause) => cause,
      );

      const savedDocument = (await launchStore(services)).getState().document;
      if (error) {
        expect(error).toBeInstanceOf(DomainError);
        expect(error.code).not.toBe('saveFailed');
        expect([savedDocument, readImages(services)]).toEqual([document, {}]);
      } else {
        const { records } = await inspectFiles(
          services,
          await exportFiles(services, savedDocument),
        );
        expect(records.document).toEqual(savedDocument);
        expect(calculateDashboard(savedDocument, NOW).outstandingBalance).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1, numRuns: 400 },
  ));
