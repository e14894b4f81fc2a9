import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { useAppStore } from '@/context/StoreProvider';
import { findMissingImageMonths } from '@/domain/backup/image-references';
import { formatCount } from '@/domain/formatter';
import { RECORDS_FILE_ID } from '@/lib/backup/backup-history';
import { type BackupFilePlan, isExportDue, planBackup } from '@/lib/backup/backup-plan';
import { exportBackup } from '@/lib/backup/export-backup';
import type { PickedDirectory } from '@/services/pickers';

import { useAsyncValue } from '../useAsyncValue';
import { useDocument, useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';
import { useProgress } from '../useProgress';

export function useBackupExport() {
  const services = useServices();
  const store = useAppStore();
  const document = useDocument();
  const getDocument = useDocumentGetter();
  const history = useStore(store, (state) => state.backupHistory);
  const { runAction, showError } = useFeedback();
  const { progress, runWithProgress } = useProgress();
  const [selectionOverrides, setSelectionOverrides] = useState<Partial<Record<string, boolean>>>(
    {},
  );

  const imageFiles = useAsyncValue(() => services.files.images.listFiles(), document);
  const files = planBackup(document, imageFiles ?? []);
  const isSelected = (file: BackupFilePlan) =>
    selectionOverrides[file.id] ?? isExportDue(file, history);
  const selectedIds = files.filter(isSelected).map(({ id }) => id);

  function exportFiles(
    fileIds: string[],
    directory: PickedDirectory | null,
    successMessage: string,
  ) {
    const request = {
      document: getDocument(),
      fileIds,
      directory,
      onExported: store.getState().recordExports,
    };
    const runExport = () =>
      runWithProgress('Exporting your backup…', (onProgress) =>
        exportBackup(services, { ...request, onProgress }),
      );
    return runAction(runExport, { successMessage });
  }

  async function saveToDirectory() {
    const directory = await services.filePicker.pickDirectory().catch(showError);
    if (!directory) return;
    const isSaved = await exportFiles(
      selectedIds,
      directory,
      `${formatCount(selectedIds.length, 'backup file')} saved`,
    );
    if (isSaved) setSelectionOverrides({});
  }

  return {
    files,
    missingMonths: imageFiles
      ? findMissingImageMonths(document, new Set(imageFiles.map(({ name }) => name)))
      : [],
    history,
    selectedIds,
    progress,
    setSelected: (fileId: string, value: boolean) =>
      setSelectionOverrides((overrides) => ({ ...overrides, [fileId]: value })),
    shareFile: (fileId: string = RECORDS_FILE_ID) => exportFiles([fileId], null, 'Backup exported'),
    saveToDirectory,
  };
}

export type BackupExport = ReturnType<typeof useBackupExport>;
