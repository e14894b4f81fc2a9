import * as z from 'zod';

import { MAX_BACKUP_FILE_BYTES } from '@/constants/limits';
import { DomainError } from '@/domain/errors/domain-error';
import type { PickedFile } from '@/services/pickers';

import { decodeText } from '../decode-text';
import { assertSupportedVersion } from '../storage/document-version';
import { yieldToUi } from '../yield-to-ui';
import { BACKUP_FORMAT, type BackupFile, backupFileSchema } from './backup-format';

const formatSchema = backupFileSchema.pick({ format: true });

export function assertFileSize({ name: fileName, byteCount }: PickedFile): void {
  if (byteCount <= MAX_BACKUP_FILE_BYTES) return;
  throw new DomainError(
    'backupTooLarge',
    `byteCount (${byteCount}) of ${fileName} exceeds ${MAX_BACKUP_FILE_BYTES}`,
    { fileName },
  );
}

async function readText(file: PickedFile): Promise<string> {
  try {
    return decodeText(await file.readBytes());
  } catch (cause) {
    throw new DomainError(
      'backupUnreadable',
      `cannot read ${file.name}`,
      { fileName: file.name },
      { cause },
    );
  }
}

function parseJson(text: string, fileName: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const code =
      text === '' || text.includes(BACKUP_FORMAT) ? 'backupTruncated' : 'backupWrongFormat';
    throw new DomainError(code, `${fileName} is not JSON`, { fileName }, { cause });
  }
}

/** Validates the format and version of file, but neither its document nor its images. */
export async function readBackupFile(file: PickedFile): Promise<BackupFile> {
  const fileName = file.name;
  const text = await readText(file);
  // Decoding and parsing are the two steps of an import that cannot be divided.
  await yieldToUi();
  const value = parseJson(text, fileName);
  await yieldToUi();
  if (!formatSchema.safeParse(value).success) {
    throw new DomainError('backupWrongFormat', `format of ${fileName} is not ${BACKUP_FORMAT}`, {
      fileName,
    });
  }
  assertSupportedVersion(value);
  const { data, error } = backupFileSchema.safeParse(value);
  if (error) throw new DomainError('backupHeaderInvalid', z.prettifyError(error), { fileName });
  return data;
}
