import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { useAppStore } from '@/context/StoreProvider';
import { formatInstant } from '@/lib/backup/backup-text';
import type { DocumentCopy } from '@/lib/storage/document-copies';

import { useFeedback } from '../useFeedback';
import { useProgress } from '../useProgress';

export function useUndoImport() {
  const store = useAppStore();
  const { dialogs } = useServices();
  const formatter = useFormatter();
  const { runAction } = useFeedback();
  const { progress, runWithProgress } = useProgress();

  function undoImport(copy: DocumentCopy) {
    const runUndo = () =>
      runWithProgress('Undoing the import…', (onProgress) =>
        store.getState().undoImport(copy, onProgress),
      );
    return runAction(runUndo, { successMessage: 'Import undone' });
  }

  async function confirmAndUndoImport(copy: DocumentCopy) {
    const isConfirmed = await dialogs.confirm({
      title: 'Undo the import?',
      message: `Your data goes back to how it was on ${formatInstant(copy.createdAt, formatter)}. Anything you’ve entered since then is removed.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (isConfirmed) await undoImport(copy);
  }

  return { progress, undoImport, confirmAndUndoImport };
}
