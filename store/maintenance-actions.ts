import { writeDailySnapshot } from '@/lib/storage/daily-snapshot';
import { removeAllFiles, removeUnreferencedImages } from '@/lib/storage/file-cleanup';
import { createTaskQueue } from '@/lib/task-queue';

import { getLoadedDocument, type StoreContext } from './store-context';

/** No action rejects: a failed one is repeated at the next idle period or the next launch. */
export function createMaintenanceActions({
  services,
  repositories,
  enqueueTask,
  getState,
}: StoreContext) {
  // A snapshot reads an immutable document, so it has its own queue and delays no commit.
  const enqueueSnapshot = createTaskQueue();
  const getDocument = () => getLoadedDocument(getState());
  let cacheCleanup: Promise<void> | undefined;
  let imageCleanup: Promise<void> | undefined;

  return {
    /** Runs once per launch, because another app may still be reading a file shared since. */
    clearSharedFiles: () =>
      (cacheCleanup ??= removeAllFiles(services.files.cache).catch(() => undefined)),

    async runIdleTasks() {
      await enqueueSnapshot(() =>
        writeDailySnapshot(repositories.snapshots, getDocument(), services.clock.getNow()),
      ).catch(() => undefined);
      imageCleanup ??= enqueueTask(() =>
        removeUnreferencedImages(getDocument(), services, repositories),
      ).catch(() => undefined);
      await imageCleanup;
    },
  };
}
