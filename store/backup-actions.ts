import type { BusinessDocument } from '@/domain/schemas/document';
import {
  type BackupHistory,
  RECORDS_FILE_ID,
  saveBackupHistory,
} from '@/lib/backup/backup-history';
import { createImageImporter } from '@/lib/backup/image-importer';
import type { InspectedBackup } from '@/lib/backup/inspect-backup';
import type { DocumentCopy } from '@/lib/storage/document-copies';
import type { ProgressListener } from '@/lib/yield-to-ui';

import { replaceDocument } from './replace-document';
import { throwSaveFailure } from './save-failure';
import { getLoadedDocument, type StoreContext } from './store-context';

export function createBackupActions(context: StoreContext) {
  const { services, enqueueTask, getState, setState } = context;
  const { storage, undoCopies } = context.repositories;

  /** A failed write only makes the next launch suggest a backup too early. */
  async function recordExports(exports: BackupHistory): Promise<void> {
    const backupHistory = { ...getState().backupHistory, ...exports };
    setState({ backupHistory });
    await saveBackupHistory(services.keyValueStore, backupHistory).catch(() => undefined);
  }

  async function replaceDocumentWithUndo(document: BusinessDocument, createdAt: string) {
    const currentDocument = getState().document;
    const undoCopy = currentDocument && (await undoCopies.writeCopy(currentDocument));
    try {
      await replaceDocument(context, document);
    } catch (error) {
      if (undoCopy) await undoCopies.removeCopy(undoCopy).catch(() => undefined);
      throw error;
    }
    await undoCopies.removeCopiesExcept(undoCopy ? [undoCopy] : []).catch(() => undefined);
    if (!undoCopy)
      await recordExports({ [RECORDS_FILE_ID]: { exportedAt: createdAt, fingerprint: '' } });
    return undoCopy;
  }

  /** Images come first and overwrite nothing, so the save of the document commits the import. */
  async function importBackup(
    { records, imageFiles }: InspectedBackup,
    onProgress: ProgressListener,
  ): Promise<DocumentCopy | null> {
    const importer = createImageImporter(
      services,
      records?.document ?? getLoadedDocument(getState()),
    );
    try {
      const document = await importer.importImages(imageFiles, onProgress);
      if (records) return await replaceDocumentWithUndo(document, records.createdAt);
      await storage.saveDocument(document, { isValidated: true });
      // The records may be unchanged, and a new identity makes screens list the images again.
      setState({ document: { ...document } });
      return null;
    } catch (error) {
      await importer.removeAddedImages().catch(() => undefined);
      return throwSaveFailure(error);
    }
  }

  return {
    recordExports,
    /** All or nothing. Resolves to the copy that undoes it, or null when no records were replaced. */
    importBackup: (backup: InspectedBackup, onProgress: ProgressListener) =>
      enqueueTask(() => importBackup(backup, onProgress)),
  };
}
