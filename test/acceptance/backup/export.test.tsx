import { screen } from '@testing-library/react-native';

import { openBackupScreen, shareBackup } from '@/test/helpers/backup-screens';
import { createCustomer, createDocument, createJob } from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import { pressControl } from '@/test/helpers/screen-actions';

const MEGABYTE = 1024 * 1024;

/** Two months with one photo each, which the directory lists at 17 MB. */
async function renderWithLargePhotos() {
  const months = ['2027-01', '2027-02'];
  const jobs = months.map((month) =>
    createJob({
      id: month,
      start: `${month}-10T08:00`,
      photos: [{ imageUri: `${month}.jpg`, stage: 'before' }],
    }),
  );
  const app = await renderApp({
    document: createDocument({ customers: [createCustomer()], jobs }),
    prepareServices({ files: { images } }) {
      const entries = months.map((month) => ({ name: `${month}.jpg`, byteCount: 17 * MEGABYTE }));
      for (const { name } of entries) images.contents.set(name, new Uint8Array(3));
      jest.spyOn(images, 'listFiles').mockResolvedValue(entries);
    },
  });
  await openBackupScreen();
  return app;
}

test('shares one JSON file named by its time', async () => {
  const { services } = await renderApp();
  await openBackupScreen();

  await shareBackup(services);

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: 'Clearload-backup-2027-03-23-0941.json', mimeType: 'application/json' },
  ]);
});

test('shows the time of the last backup after a restart', async () => {
  const { services, restartApp } = await renderApp();
  await openBackupScreen();
  await shareBackup(services);

  await restartApp();
  await openBackupScreen();

  expect(screen.getByText(/^Mar 23, 2027 at 9:41\sAM$/)).toBeOnTheScreen();
});

test('a full disk shows an error and does not count as a backup', async () => {
  const { services } = await renderApp();
  await openBackupScreen();
  services.files.faults.isWriteFailing = true;

  await pressControl('Export backup');

  expect(await screen.findByText(/^Could not export the backup/)).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('cancelling the directory picker exports nothing', async () => {
  const { services } = await renderApp();
  await openBackupScreen();
  services.filePicker.isDirectoryPickCancelled = true;

  await pressControl('Save to a folder');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('saves the records and every month of photos to a directory in one action', async () => {
  const { services } = await renderWithLargePhotos();

  await pressControl('Save 3 files to a folder');
  await screen.findByText('3 backup files saved');

  expect([...services.filePicker.copiedFiles.keys()]).toEqual([
    'Clearload-backup-2027-03-23-0941.json',
    'Clearload-photos-2027-02-saved-2027-03-23-0941.json',
    'Clearload-photos-2027-01-saved-2027-03-23-0941.json',
  ]);
});

test('a month that was exported is no longer preselected', async () => {
  await renderWithLargePhotos();

  await pressControl('Share January 2027');
  await screen.findByText('Backup exported');

  expect(
    screen.getByRole('checkbox', { name: /^January 2027.*Exported Mar 23$/ }),
  ).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^February 2027.*Not exported yet$/ })).toBeChecked();
});

test('does not share a file above the size limit of an import', async () => {
  const { services } = await renderApp();
  await openBackupScreen();
  const entry = { name: 'Clearload-backup-2027-03-23-0941.json', byteCount: 161 * MEGABYTE };
  jest.spyOn(services.files.cache, 'listFiles').mockResolvedValue([entry]);

  await pressControl('Export backup');

  expect(await screen.findByText(/larger than the 160 MB/)).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});
