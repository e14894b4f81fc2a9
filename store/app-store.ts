import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRepositories } from '@/lib/storage/repositories';
import { createTaskQueue } from '@/lib/task-queue';
import type { Services } from '@/services/services';

import { createBackupActions } from './backup-actions';
import { createDocumentActions } from './document-actions';
import { createMaintenanceActions } from './maintenance-actions';
import { createRestoreActions } from './restore-actions';
import type { DocumentState, StoreContext } from './store-context';

export { getLoadedDocument } from './store-context';

const INITIAL_STATE: DocumentState = {
  status: 'loading',
  document: null,
  loadError: null,
  replacementCount: 0,
  backupHistory: {},
};

function createActions(context: StoreContext) {
  return {
    ...createDocumentActions(context),
    ...createBackupActions(context),
    ...createRestoreActions(context),
    ...createMaintenanceActions(context),
  };
}

export type AppState = DocumentState & ReturnType<typeof createActions>;
export type AppStore = StoreApi<AppState>;

export function createAppStore(services: Services): AppStore {
  const repositories = createRepositories(services);
  const enqueueTask = createTaskQueue();
  return createStore<AppState>((setState, getState) => ({
    ...INITIAL_STATE,
    ...createActions({ services, repositories, enqueueTask, getState, setState }),
  }));
}
