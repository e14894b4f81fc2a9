import { MAX_BACKUP_FILE_BYTES } from '@/constants/limits';
import { toDateTimeString } from '@/domain/dates';
import { DomainError } from '@/domain/errors/domain-error';
import { type BusinessDocument, DOCUMENT_VERSION } from '@/domain/schemas/document';
import type { FileDirectory, Files } from '@/services/files';

import { createJsonFileWriter, writeDocumentJson } from '../storage/json-file-writer';
import { type ProgressListener, scaleProgress } from '../yield-to-ui';
import { BACKUP_FORMAT } from './backup-format';
import type { BackupFilePlan } from './backup-plan';

interface WriteRequest {
  file: BackupFilePlan;
  document: BusinessDocument;
  now: Date;
  onProgress: ProgressListener;
}

/** The timestamp keeps an export from overwriting an earlier one in the same directory. */
function getFileName({ id, month }: BackupFilePlan, now: Date): string {
  const timestamp = toDateTimeString(now).replace('T', '-').replace(':', '');
  return `Clearload-${month ? `photos-${id}-saved` : 'backup'}-${timestamp}.json`;
}

async function assertImportableSize(directory: FileDirectory, fileName: string): Promise<void> {
  const byteCount =
    (await directory.listFiles()).find(({ name }) => name === fileName)?.byteCount ?? 0;
  if (byteCount <= MAX_BACKUP_FILE_BYTES) return;
  throw new DomainError(
    'exportTooLarge',
    `byteCount (${byteCount}) of ${fileName} exceeds ${MAX_BACKUP_FILE_BYTES}`,
    {},
  );
}

async function writeContent(
  files: Files,
  fileName: string,
  { file, document, now, onProgress }: WriteRequest,
) {
  const writer = createJsonFileWriter(files.cache, fileName);
  const header = { format: BACKUP_FORMAT, version: DOCUMENT_VERSION, createdAt: now.toISOString() };
  await writer.writeText(`${JSON.stringify(header).slice(0, -1)},"document":`);
  if (file.month) await writer.writeText('null');
  else await writeDocumentJson(writer, document, scaleProgress(onProgress, 0, 2));

  const onImageProgress = file.month ? onProgress : scaleProgress(onProgress, 1, 2);
  await writer.writeText(',"images":[');
  for (const [index, name] of file.imageNames.entries()) {
    // Neither an image name nor base64 has a character that JSON escapes.
    const imageText = `{"name":"${name}","base64":"${await files.images.readBase64(name)}"}`;
    await writer.writeText(index === 0 ? imageText : `,${imageText}`);
    onImageProgress((index + 1) / file.imageNames.length);
  }
  await writer.writeText(']}');
  await writer.flushText();
}

/** Writes one backup file to the cache directory and returns its name. */
export async function writeBackupFile(files: Files, request: WriteRequest): Promise<string> {
  const fileName = getFileName(request.file, request.now);
  try {
    await writeContent(files, fileName, request);
    await assertImportableSize(files.cache, fileName);
  } catch (error) {
    await files.cache.deleteFile(fileName).catch(() => undefined);
    throw error;
  }
  return fileName;
}
