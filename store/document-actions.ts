import type { Rule } from '@/domain/rule';
import type { BusinessDocument } from '@/domain/schemas/document';
import { loadBackupHistory } from '@/lib/backup/backup-history';
import { DRAFT_KINDS, removeDrafts } from '@/lib/storage/form-drafts';
import type { ProgressListener } from '@/lib/yield-to-ui';

import { throwSaveFailure } from './save-failure';
import { getLoadedDocument, type StoreContext } from './store-context';

export function createDocumentActions({
  services,
  repositories,
  enqueueTask,
  getState,
  setState,
}: StoreContext) {
  const { keyValueStore, clock, createId } = services;
  const { storage, snapshots } = repositories;

  async function readLaunchState() {
    const document = await storage.loadDocument();
    if (!document && (await snapshots.listCopies()).length > 0) {
      throw new Error('the key-value store is empty while a snapshot exists');
    }
    const backupHistory = await loadBackupHistory(keyValueStore).catch(() => ({}));
    return { status: document ? 'ready' : 'firstLaunch', document, backupHistory } as const;
  }

  async function saveAndPublish(document: BusinessDocument, onProgress?: ProgressListener) {
    await storage.saveDocument(document, { onProgress }).catch(throwSaveFailure);
    setState({ status: 'ready', document });
    return document;
  }

  return {
    /** Writes nothing and never rejects: a failure sets status to 'recovery'. */
    loadDocument: () =>
      enqueueTask(readLaunchState).then(
        (launchState) => setState(launchState),
        (loadError: unknown) => setState({ status: 'recovery', loadError }),
      ),

    /** Applies rule to the latest document, saves the result, and only then publishes it. */
    commit: <Input>(rule: Rule<Input>, input: Input, onProgress?: ProgressListener) =>
      enqueueTask(async () => {
        const document = getLoadedDocument(getState());
        const nextDocument = rule(document, input, { now: clock.getNow(), createId });
        return nextDocument === document ? document : saveAndPublish(nextDocument, onProgress);
      }),

    /** Saves the first document of a new business. It never replaces a loaded one. */
    createDocument: (document: BusinessDocument) =>
      enqueueTask(async () => {
        const loadedDocument = getState().document;
        if (loadedDocument) return loadedDocument;
        // After startOver, a draft holds ids of the abandoned document.
        await removeDrafts(keyValueStore, DRAFT_KINDS).catch(throwSaveFailure);
        return saveAndPublish(document);
      }),

    /** Leaves recovery for Setup. The stored data is untouched until createDocument. */
    startOver: () => setState({ status: 'firstLaunch' }),
  };
}
