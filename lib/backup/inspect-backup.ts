import { findMissingImageMonths, getImageReferences } from '@/domain/backup/image-references';
import { createRecordChecker } from '@/domain/backup/record-checker';
import { DomainError } from '@/domain/errors/domain-error';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { FileDirectory } from '@/services/files';
import type { PickedFile } from '@/services/pickers';

import { parseDocument } from '../storage/parse-document';
import { processRecordBatches } from '../storage/record-batches';
import { type ProgressListener, scaleProgress, yieldToUi } from '../yield-to-ui';
import { type BackupImage, isValidImage } from './backup-format';
import { assertFileSize, readBackupFile } from './read-backup-file';

const IMAGES_PER_YIELD = 10;

interface BackupRecords {
  createdAt: string;
  document: BusinessDocument;
}

/** Validated backup files. It holds no image data, so importing reads imageFiles again. */
export interface InspectedBackup {
  /** Null when the files only add photos to the current document. */
  records: BackupRecords | null;
  imageFiles: PickedFile[];
  /** The number of images in the files that a record uses. */
  imageCount: number;
  /** The months that still lack an image after the import. */
  missingMonths: string[];
}

interface InspectRequest {
  files: PickedFile[];
  currentDocument: BusinessDocument | null;
  images: FileDirectory;
  onProgress: ProgressListener;
}

async function assertValidImages(images: BackupImage[], fileName: string): Promise<void> {
  for (const [index, image] of images.entries()) {
    if (!isValidImage(image)) {
      throw new DomainError(
        'backupImageInvalid',
        `images[${index}] of ${fileName} has an invalid name or base64`,
        { fileName },
      );
    }
    if ((index + 1) % IMAGES_PER_YIELD === 0) await yieldToUi();
  }
}

async function parseConsistentDocument(
  fields: Record<string, unknown>,
  onProgress: ProgressListener,
) {
  const document = await parseDocument(fields, scaleProgress(onProgress, 0, 2));
  const assertConsistentRecord = createRecordChecker(document);
  await processRecordBatches(
    document,
    ({ collectionName, startIndex, records }) =>
      records.forEach((_record, offset) =>
        assertConsistentRecord(collectionName, startIndex + offset),
      ),
    scaleProgress(onProgress, 1, 2),
  );
  return document;
}

async function inspectFile(file: PickedFile, onProgress: ProgressListener) {
  const { createdAt, document, images } = await readBackupFile(file);
  await assertValidImages(images, file.name);
  return {
    records: document && {
      createdAt,
      document: await parseConsistentDocument(document, onProgress),
    },
    imageNames: images.map(({ name }) => name),
  };
}

function isNewer(records: BackupRecords, otherRecords: BackupRecords | null): boolean {
  return !otherRecords || Date.parse(records.createdAt) > Date.parse(otherRecords.createdAt);
}

/** Validates files one at a time and writes nothing. Of several record files, the newest is used. */
export async function inspectBackup({
  files,
  currentDocument,
  images,
  onProgress,
}: InspectRequest): Promise<InspectedBackup> {
  files.forEach(assertFileSize);
  let records: BackupRecords | null = null;
  const imageNamesByFile = new Map<PickedFile, string[]>();
  for (const [index, file] of files.entries()) {
    onProgress(index / files.length);
    await yieldToUi();
    const content = await inspectFile(file, scaleProgress(onProgress, index, files.length));
    imageNamesByFile.set(file, content.imageNames);
    if (content.records && isNewer(content.records, records)) records = content.records;
  }

  const document = records?.document ?? currentDocument;
  if (!document)
    throw new DomainError('backupRecordsMissing', 'every file has a null document', {});
  const isReferenced = (name: string) => getImageReferences(document).has(name);
  const imageNames = new Set([...imageNamesByFile.values()].flat().filter(isReferenced));
  if (!records && imageNames.size === 0) {
    throw new DomainError(
      'backupPhotosUnrelated',
      'currentDocument uses no image of the files',
      {},
    );
  }

  const storedNames = (await images.listFiles()).map(({ name }) => name);
  return {
    records,
    imageFiles: files.filter((file) => imageNamesByFile.get(file)?.some(isReferenced)),
    imageCount: imageNames.size,
    missingMonths: findMissingImageMonths(document, new Set([...imageNames, ...storedNames])),
  };
}
