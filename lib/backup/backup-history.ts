import * as z from 'zod';

import { instantSchema } from '@/domain/schemas/fields';
import type { KeyValueStore } from '@/services/key-value-store';

import { parseOptionalJson } from '../storage/optional-json';

const HISTORY_KEY = 'backup-history';

const exportSchema = z.object({ exportedAt: instantSchema, fingerprint: z.string() });

/** The latest export of each backup file, by file id. It is kept outside the document. */
const historySchema = z.partialRecord(z.string(), exportSchema);
export type BackupHistory = z.infer<typeof historySchema>;

export const RECORDS_FILE_ID = 'records';

export async function loadBackupHistory(store: KeyValueStore): Promise<BackupHistory> {
  return parseOptionalJson(historySchema, await store.getItem(HISTORY_KEY)) ?? {};
}

export function saveBackupHistory(store: KeyValueStore, history: BackupHistory): Promise<void> {
  return store.setItem(HISTORY_KEY, JSON.stringify(history));
}
