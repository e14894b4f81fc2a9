import { useState } from 'react';

import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { useAppStore } from '@/context/StoreProvider';
import { formatCount } from '@/domain/formatter';
import { formatInstant } from '@/lib/backup/backup-text';
import { inspectBackup, type InspectedBackup } from '@/lib/backup/inspect-backup';
import { describeError } from '@/lib/error-messages/describe-error';

import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useProgress } from '../useProgress';
import { useUndoImport } from './useUndoImport';

/** Both fields are absent until files are chosen. */
interface Inspection {
  backup?: InspectedBackup;
  failureCause?: string;
}

export function useBackupImport() {
  const { filePicker, files: directories, dialogs, haptics } = useServices();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { showError, showSuccess } = useFeedback();
  const { progress, runWithProgress } = useProgress();
  const { undoImport } = useUndoImport();
  const [inspection, setInspection] = useState<Inspection>({});

  async function chooseFiles() {
    const files = await filePicker.pickFiles({ multiple: true }).catch(showError);
    if (!files?.length) return;
    const request = {
      files,
      currentDocument: store.getState().document,
      images: directories.images,
    };
    try {
      const backup = await runWithProgress('Checking the backup…', (onProgress) =>
        inspectBackup({ ...request, onProgress }),
      );
      setInspection({ backup });
    } catch (error) {
      haptics.playFeedback('error');
      setInspection({ failureCause: describeError(error, formatter) });
    }
  }

  async function confirmReplacement({ records }: InspectedBackup): Promise<boolean> {
    if (!records || store.getState().status === 'firstLaunch') return true;
    return dialogs.confirm({
      title: 'Replace all data?',
      message: `Everything in Clearload on this phone is replaced with the backup from ${formatInstant(records.createdAt, formatter)}.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function importAndReport(backup: InspectedBackup) {
    const undoCopy = await runWithProgress('Importing the backup…', (onProgress) =>
      store.getState().importBackup(backup, onProgress),
    );
    // Replacing the records resets the navigator, which closes this screen.
    if (backup.records)
      return showSuccess('Backup imported', undoCopy ? () => undoImport(undoCopy) : undefined);
    showSuccess(`${formatCount(backup.imageCount, 'photo')} imported`);
    navigation.goBack();
  }

  async function importBackup(backup: InspectedBackup) {
    if (await confirmReplacement(backup)) await importAndReport(backup).catch(showError);
  }

  return { ...inspection, progress, chooseFiles, importBackup };
}
