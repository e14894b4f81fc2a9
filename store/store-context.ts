import type { StoreApi } from 'zustand/vanilla';

import type { BusinessDocument } from '@/domain/schemas/document';
import type { BackupHistory } from '@/lib/backup/backup-history';
import type { Repositories } from '@/lib/storage/repositories';
import type { createTaskQueue } from '@/lib/task-queue';
import type { Services } from '@/services/services';

export interface DocumentState {
  status: 'loading' | 'firstLaunch' | 'recovery' | 'ready';
  /** The last saved document. Null unless status is 'ready'. */
  document: BusinessDocument | null;
  /** Why status is 'recovery'. */
  loadError: unknown;
  /** Increases when the whole document is replaced. Screens that hold record ids must close then. */
  replacementCount: number;
  backupHistory: BackupHistory;
}

/** What the store's groups of actions share. Every write runs inside enqueueTask. */
export interface StoreContext extends Pick<StoreApi<DocumentState>, 'getState' | 'setState'> {
  services: Services;
  repositories: Repositories;
  enqueueTask: ReturnType<typeof createTaskQueue>;
}

export function getLoadedDocument({ document, status }: DocumentState): BusinessDocument {
  if (!document) throw new Error(`document is null while status is ${status}`);
  return document;
}
