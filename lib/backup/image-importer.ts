import { getImageReferences, renameImages } from '@/domain/backup/image-references';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { PickedFile } from '@/services/pickers';
import type { Services } from '@/services/services';

import { saveImage } from '../images/save-image';
import { type ProgressListener, scaleProgress, yieldToUi } from '../yield-to-ui';
import type { BackupImage } from './backup-format';
import { readBackupFile } from './read-backup-file';

/** Copies the images that document uses from backup files. No stored image is overwritten. */
export function createImageImporter(
  services: Pick<Services, 'files' | 'createId'>,
  document: BusinessDocument,
) {
  const { images } = services.files;
  const remainingNames = new Set(getImageReferences(document).keys());
  const nextNames = new Map<string, string>();
  const addedNames: string[] = [];

  /** name has matched imageNameSchema in document, so it is a plain file name. */
  async function importImage({ name, base64 }: BackupImage): Promise<void> {
    const isNameTaken = await images.hasFile(name);
    if (isNameTaken && (await images.readBase64(name)) === base64) return;

    // Writing under a new name first means that an interrupted write never truncates name.
    const newName = await saveImage(services, {
      base64,
      extension: name.endsWith('.png') ? 'png' : 'jpg',
    });
    if (isNameTaken) nextNames.set(name, newName);
    else await images.renameFile(newName, name);
    addedNames.push(isNameTaken ? newName : name);
  }

  async function importFile(file: PickedFile, onProgress: ProgressListener): Promise<void> {
    const backupImages = (await readBackupFile(file)).images;
    for (const [index, image] of backupImages.entries()) {
      if (!remainingNames.delete(image.name)) continue;
      await importImage(image);
      onProgress((index + 1) / backupImages.length);
      await yieldToUi();
    }
  }

  return {
    /** Returns document with a new name for each image whose name held other content. */
    async importImages(files: readonly PickedFile[], onProgress: ProgressListener) {
      for (const [index, file] of files.entries()) {
        await importFile(file, scaleProgress(onProgress, index, files.length));
      }
      return renameImages(document, nextNames);
    },
    async removeAddedImages() {
      for (const name of addedNames) await images.deleteFile(name);
    },
  };
}
