import { createDocument, createJob, createProfile, createQuote } from '@/test/helpers/factories';

import { isExportDue, planBackup } from './backup-plan';

const MEGABYTE = 1024 * 1024;

/** megabytesByMonth maps each month to the sizes of its photos. */
function planPhotos(megabytesByMonth) {
  const imageFiles = [{ name: 'logo.png', byteCount: 100 }];
  const jobs = Object.entries(megabytesByMonth).map(([month, sizes]) => {
    const files = sizes.map((size, index) => ({
      name: `${month}-${index}.jpg`,
      byteCount: size * MEGABYTE,
    }));
    imageFiles.push(...files);
    return createJob({
      id: month,
      start: `${month}-10T08:00`,
      photos: files.map(({ name }) => ({ imageUri: name, stage: 'before' })),
    });
  });
  return planBackup(
    createDocument({ profile: createProfile({ logoUri: 'logo.png' }), jobs }),
    imageFiles,
  );
}

const listContents = (plan) => plan.map(({ id, imageNames }) => [id, ...imageNames]);

test('plans one file for exactly 32 MB of photos', () => {
  expect(listContents(planPhotos({ '2027-02': [16], '2027-03': [16] }))).toEqual([
    ['records', 'logo.png', '2027-02-0.jpg', '2027-03-0.jpg'],
  ]);
});

test('moves the photos to a file for each month past 32 MB', () => {
  expect(listContents(planPhotos({ '2027-02': [16], '2027-03': [17] }))).toEqual([
    ['records', 'logo.png'],
    ['2027-03', '2027-03-0.jpg'],
    ['2027-02', '2027-02-0.jpg'],
  ]);
});

test('splits a month whose encoded photos exceed 32 MB', () => {
  expect(listContents(planPhotos({ '2027-03': [11, 11, 11] })).slice(1)).toEqual([
    ['2027-03', '2027-03-0.jpg', '2027-03-1.jpg'],
    ['2027-03-part-2', '2027-03-2.jpg'],
  ]);
});

test('moves signatures past 32 MB out of the records file', () => {
  const imageFiles = ['a.png', 'b.png'].map((name) => ({ name, byteCount: 17 * MEGABYTE }));
  const quotes = imageFiles.map(({ name }) =>
    createQuote({ signature: { imageUri: name, date: '2027-03-01' } }),
  );

  expect(planBackup(createDocument({ quotes }), imageFiles)[0].imageNames).toEqual([]);
});

test('omits an image whose file is missing', () => {
  const document = createDocument({ profile: createProfile({ logoUri: 'logo.png' }) });

  expect(listContents(planBackup(document, []))).toEqual([['records']]);
});

test('the records and the new or changed photo files are due', () => {
  const exportedFiles = planPhotos({ '2027-01': [20], '2027-02': [20] });
  const history = Object.fromEntries(
    exportedFiles.map(({ id, fingerprint }) => [id, { fingerprint }]),
  );

  const plan = planPhotos({ '2027-01': [20], '2027-02': [20, 1], '2027-03': [1] });

  expect(plan.filter((file) => isExportDue(file, history)).map(({ id }) => id)).toEqual([
    'records',
    '2027-03',
    '2027-02',
  ]);
});
