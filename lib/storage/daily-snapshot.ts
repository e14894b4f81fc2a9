import { toDateString } from '@/domain/dates';
import type { BusinessDocument } from '@/domain/schemas/document';

import type { DocumentCopies } from './document-copies';

/** Writes a snapshot unless today has one. The one before it is kept in case it is damaged. */
export async function writeDailySnapshot(
  snapshots: DocumentCopies,
  document: BusinessDocument,
  now: Date,
): Promise<void> {
  const copies = await snapshots.listCopies();
  const today = toDateString(now);
  if (copies.some(({ createdAt }) => toDateString(new Date(createdAt)) === today)) return;
  const snapshot = await snapshots.writeCopy(document);
  await snapshots.removeCopiesExcept([snapshot, ...copies.slice(0, 1)]);
}
