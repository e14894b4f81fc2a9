import { screen } from '@testing-library/react-native';

import { readImages, writeImages } from '@/test/helpers/backup';
import { FIXTURE_TEXT } from '@/test/helpers/backup-fixture';
import { chooseBackupFiles, openBackupScreen, shareBackup } from '@/test/helpers/backup-screens';
import { renderApp } from '@/test/helpers/render-app';
import { pressControl } from '@/test/helpers/screen-actions';

test('a backup imported after a reinstall gives identical records and totals', async () => {
  const original = await renderApp({
    document: JSON.parse(FIXTURE_TEXT).document,
    prepareServices: (services) => writeImages(services, { 'logo.png': 'logo bytes' }),
  });
  await openBackupScreen();
  const backupFile = await shareBackup(original.services);
  screen.unmount();

  const reinstalled = await renderApp({ document: null });
  await pressControl('Restore from a backup');
  await chooseBackupFiles(reinstalled.services, backupFile);
  await pressControl('Restore this backup');

  expect(await screen.findByRole('button', { name: 'Outstanding $230.00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Revenue this month $140.00' })).toBeOnTheScreen();
  expect(await reinstalled.readSavedDocument()).toEqual(await original.readSavedDocument());
  expect(readImages(reinstalled.services)).toEqual({ 'logo.png': 'logo bytes' });
});
