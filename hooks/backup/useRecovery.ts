import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { useAppStore } from '@/context/StoreProvider';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { DocumentCopy } from '@/lib/storage/document-copies';
import type { ProgressListener } from '@/lib/yield-to-ui';

import { useAsyncValue } from '../useAsyncValue';
import { useFeedback } from '../useFeedback';
import { useProgress } from '../useProgress';

export function useRecovery() {
  const store = useAppStore();
  const loadError = useStore(store, (state) => state.loadError);
  const { dialogs } = useServices();
  const { runAction, showErrorMessage } = useFeedback();
  const { progress, runWithProgress } = useProgress();
  const sources = useAsyncValue(store.getState().loadRecoverySources, loadError);

  async function retryLoad() {
    await store.getState().loadDocument();
    if (store.getState().status === 'recovery')
      showErrorMessage('Your data still couldn’t be opened.');
  }

  async function confirmAndRestore(
    title: string,
    message: string,
    restoreData: (onProgress: ProgressListener) => Promise<void>,
  ) {
    if (!(await dialogs.confirm({ title, message, confirmLabel: 'Restore' }))) return;
    await runAction(() => runWithProgress('Restoring your data…', restoreData), {
      successMessage: 'Your data is restored',
    });
  }

  async function startOver() {
    const isConfirmed = await dialogs.confirm({
      title: 'Start over?',
      message:
        'Once you save a new business profile, the customers, jobs and invoices on this phone are gone for good.',
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (isConfirmed) store.getState().startOver();
  }

  return {
    loadError,
    sources,
    progress,
    retryLoad,
    startOver,
    restorePreviousDocument: (document: BusinessDocument) =>
      confirmAndRestore('Use the previous save?', 'The last change you made will be missing.', () =>
        store.getState().restorePreviousDocument(document),
      ),
    restoreSnapshot: (snapshot: DocumentCopy) =>
      confirmAndRestore(
        'Use this daily copy?',
        'Anything you entered after it was made will be missing.',
        (onProgress) => store.getState().restoreSnapshot(snapshot, onProgress),
      ),
  };
}
