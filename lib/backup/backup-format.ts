import * as z from 'zod';

import { DOCUMENT_VERSION } from '@/domain/schemas/document';
import { imageNameSchema, instantSchema } from '@/domain/schemas/fields';

export const BACKUP_FORMAT = 'clearload-backup';

export const backupFileSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(DOCUMENT_VERSION),
  createdAt: instantSchema,
  /** Null in a photo file. parseDocument validates the content. */
  document: z.record(z.string(), z.unknown()).nullable(),
  images: z.array(z.object({ name: z.string(), base64: z.string() })),
});
export type BackupFile = z.infer<typeof backupFileSchema>;
export type BackupImage = BackupFile['images'][number];

/** A single scan, where z.base64() would decode a copy of each image. */
function isBase64(text: string): boolean {
  const paddingIndex = text.search(/[^A-Za-z0-9+/]/);
  return text.length % 4 === 0 && (paddingIndex === -1 || /^==?$/.test(text.slice(paddingIndex)));
}

export function isValidImage({ name, base64 }: BackupImage): boolean {
  return imageNameSchema.safeParse(name).success && isBase64(base64);
}
