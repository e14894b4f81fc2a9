import { createFakeClock } from '@/dev/fakes/fake-system';
import { createFakeFiles } from '@/dev/fakes/fake-files';
import { createFakeKeyValueStore } from '@/dev/fakes/fake-key-value-store';
import { createFakeFilePicker } from '@/dev/fakes/fake-pickers';
import { planBackup } from '@/lib/backup/backup-plan';
import { exportBackup } from '@/lib/backup/export-backup';
import { inspectBackup } from '@/lib/backup/inspect-backup';
import { createDocumentStorage } from '@/lib/storage/document-storage';
import { createAppStore } from '@/store/app-store';

import { NOW } from './factories';

export function ignoreProgress() {}

let idCount = 0;

/** The services that the store uses, without React Native. images maps names to content. */
export async function createDevice({ document = null, images = {}, platform = 'android' } = {}) {
  const files = createFakeFiles();
  const services = {
    files,
    keyValueStore: createFakeKeyValueStore({ platform }),
    filePicker: createFakeFilePicker(files.cache),
    clock: createFakeClock(NOW),
    createId: () => `generated-${++idCount}`,
  };
  if (document) await createDocumentStorage(services.keyValueStore).saveDocument(document);
  writeImages(services, images);
  return services;
}

export function writeImages({ files }, images) {
  for (const [name, content] of Object.entries(images))
    files.images.contents.set(name, Buffer.from(content));
}

export function readImages({ files }) {
  return Object.fromEntries(
    [...files.images.contents].map(([name, bytes]) => [name, Buffer.from(bytes).toString()]),
  );
}

/** Starts a new process on services, with no injected faults. */
export async function launchStore(services) {
  services.keyValueStore.restartProcess();
  services.files.faults.clearFaults();
  const store = createAppStore(services);
  await store.getState().loadDocument();
  return store;
}

/** Exports every file of the backup, in the form that filePicker.queueFiles takes. */
export async function exportFiles(services, document) {
  const { files, filePicker } = services;
  filePicker.copiedFiles.clear();
  await exportBackup(services, {
    document,
    fileIds: planBackup(document, await files.images.listFiles()).map(({ id }) => id),
    directory: await filePicker.pickDirectory(),
    onProgress: ignoreProgress,
    onExported: async () => {},
  });
  return [...filePicker.copiedFiles].map(([name, content]) => ({ name, content }));
}

export async function createBackupFiles(document, images = {}) {
  return exportFiles(await createDevice({ images }), document);
}

export async function inspectFiles(services, backupFiles, currentDocument = null) {
  services.filePicker.queueFiles(...backupFiles);
  const files = await services.filePicker.pickFiles({ multiple: true });
  return inspectBackup({
    files,
    currentDocument,
    images: services.files.images,
    onProgress: ignoreProgress,
  });
}

export async function importFiles(services, store, backupFiles) {
  const backup = await inspectFiles(services, backupFiles, store.getState().document);
  return store.getState().importBackup(backup, ignoreProgress);
}
