import { DomainError } from '@/domain/errors/domain-error';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { PickedDirectory } from '@/services/pickers';
import type { Services } from '@/services/services';

import { type ProgressListener, scaleProgress } from '../yield-to-ui';
import type { BackupHistory } from './backup-history';
import { planBackup } from './backup-plan';
import { writeBackupFile } from './write-backup-file';

interface ExportRequest {
  document: BusinessDocument;
  /** Ids of the files of planBackup to export. */
  fileIds: readonly string[];
  /** Null sends each file to the share sheet. */
  directory: PickedDirectory | null;
  onProgress: ProgressListener;
  /** Called after each file, so that a later failure does not lose the earlier exports. */
  onExported: (exports: BackupHistory) => Promise<void>;
}

async function deliverFile(
  { files, shareSheet }: Services,
  fileName: string,
  directory: PickedDirectory | null,
) {
  if (!directory) return shareSheet.shareFile(fileName, { mimeType: 'application/json' });
  await directory.copyFromCache(fileName);
  await files.cache.deleteFile(fileName).catch(() => undefined);
}

export async function exportBackup(
  services: Services,
  { document, fileIds, directory, onProgress, onExported }: ExportRequest,
): Promise<void> {
  const now = services.clock.getNow();
  try {
    const plan = planBackup(document, await services.files.images.listFiles());
    const selectedFiles = plan.filter(({ id }) => fileIds.includes(id));
    for (const [index, file] of selectedFiles.entries()) {
      const fileName = await writeBackupFile(services.files, {
        file,
        document,
        now,
        onProgress: scaleProgress(onProgress, index, selectedFiles.length),
      });
      await deliverFile(services, fileName, directory);
      await onExported({
        [file.id]: { exportedAt: now.toISOString(), fingerprint: file.fingerprint },
      });
    }
  } catch (cause) {
    if (cause instanceof DomainError) throw cause;
    throw new DomainError(
      'exportFailed',
      `export of fileIds (${fileIds.join()}) failed`,
      {},
      { cause },
    );
  }
}
