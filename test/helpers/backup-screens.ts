import { screen } from '@testing-library/react-native';

import { pressControl } from './screen-actions';

export async function openBackupScreen() {
  await pressControl('Settings');
  await pressControl('Backup');
}

/** Picks files on the import screen. */
export async function chooseBackupFiles(services, ...files) {
  services.filePicker.queueFiles(...files);
  await pressControl('Choose backup files');
}

/** Resolves to the shared file, in the form that chooseBackupFiles takes. */
export async function shareBackup(services) {
  await pressControl('Export backup');
  await screen.findByText('Backup exported');
  const { name, bytes } = services.shareSheet.sharedFiles.at(-1);
  return { name, content: bytes };
}
