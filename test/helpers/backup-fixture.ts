import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A version 1 backup with every kind of record and image. Every later release must import it. */
export const FIXTURE_TEXT = readFileSync(
  path.join(__dirname, '../fixtures/backup-v1.json'),
  'utf8',
);

export function createBackupFile(content = FIXTURE_TEXT) {
  return { name: 'backup.json', content };
}

/** Returns the fixture as a file after mutate has changed its parsed content in place. */
export function createMutatedFile(mutate) {
  const backup = JSON.parse(FIXTURE_TEXT);
  mutate(backup);
  return createBackupFile(JSON.stringify(backup));
}
