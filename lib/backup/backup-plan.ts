import { MAX_BACKUP_PHOTO_BYTES } from '@/constants/limits';
import { groupBy, sumBy } from '@/domain/aggregation';
import { getImageReferences, type ImageReference } from '@/domain/backup/image-references';
import type { BusinessDocument } from '@/domain/schemas/document';
import { compareStrings } from '@/domain/sorting';
import type { FileEntry } from '@/services/files';

import { type BackupHistory, RECORDS_FILE_ID } from './backup-history';

/** Upper bounds, in bytes, of the JSON around one image and around a photo file's images. */
const IMAGE_OVERHEAD = 150;
const FILE_OVERHEAD = 500;

type StoredImage = ImageReference & FileEntry;

export interface BackupFilePlan {
  /** RECORDS_FILE_ID, `YYYY-MM`, or `YYYY-MM-part-N` from the second file of a month. */
  id: string;
  /** Null for the file that holds the records. */
  month: string | null;
  partNumber: number;
  imageNames: string[];
  imageByteCount: number;
  /** Changes when the set of images does. An image's content never changes under one name. */
  fingerprint: string;
}

function getEncodedByteCount({ byteCount }: StoredImage): number {
  return Math.ceil(byteCount / 3) * 4 + IMAGE_OVERHEAD;
}

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  return hash;
}

function createFilePlan(
  images: StoredImage[],
  month: string | null,
  partNumber = 1,
): BackupFilePlan {
  const imageNames = images.map(({ name }) => name);
  return {
    id: partNumber === 1 ? (month ?? RECORDS_FILE_ID) : `${month}-part-${partNumber}`,
    month,
    partNumber,
    imageNames,
    imageByteCount: sumBy(images, getEncodedByteCount),
    fingerprint: `${imageNames.length}:${hashText([...imageNames].sort().join())}`,
  };
}

function splitBySize(images: StoredImage[]): StoredImage[][] {
  const parts: StoredImage[][] = [];
  let partByteCount = Infinity;
  for (const image of images) {
    if (partByteCount + getEncodedByteCount(image) > MAX_BACKUP_PHOTO_BYTES) {
      parts.push([]);
      partByteCount = FILE_OVERHEAD;
    }
    parts.at(-1)?.push(image);
    partByteCount += getEncodedByteCount(image);
  }
  return parts;
}

/** Returns the records file, then any photo files, newest month first. Missing images are omitted. */
export function planBackup(
  document: BusinessDocument,
  imageFiles: readonly FileEntry[],
): BackupFilePlan[] {
  const byteCounts = new Map(imageFiles.map(({ name, byteCount }) => [name, byteCount]));
  // The Backup screen first renders without imageFiles, and must not wait for a scan of document.
  const references = imageFiles.length > 0 ? [...getImageReferences(document).values()] : [];
  const images = references.flatMap((reference) => {
    const byteCount = byteCounts.get(reference.name);
    return byteCount === undefined ? [] : { ...reference, byteCount };
  });
  // Signatures have the same threshold as photos, or they could make the records file too large.
  const oversizedKinds = [...groupBy(images, ({ kind }) => kind)]
    .filter(([, group]) => sumBy(group, ({ byteCount }) => byteCount) > MAX_BACKUP_PHOTO_BYTES)
    .map(([kind]) => kind);
  const getFileMonth = ({ kind, month }: StoredImage) =>
    oversizedKinds.includes(kind) ? month : null;

  const photoFiles = [...groupBy(images, getFileMonth)]
    .sort(([left], [right]) => compareStrings(right, left))
    .flatMap(([month, group]) =>
      splitBySize(group).map((part, index) => createFilePlan(part, month, index + 1)),
    );
  return [
    createFilePlan(
      images.filter((image) => getFileMonth(image) === null),
      null,
    ),
    ...photoFiles,
  ];
}

/** True for the records file, and for a photo file that is new or changed since its last export. */
export function isExportDue(file: BackupFilePlan, history: BackupHistory): boolean {
  return file.month === null || history[file.id]?.fingerprint !== file.fingerprint;
}
