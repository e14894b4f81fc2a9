import { type Counters, raiseCounters } from '@/domain/backup/counters';
import type { BusinessDocument } from '@/domain/schemas/document';
import { DRAFT_KINDS, removeDrafts } from '@/lib/storage/form-drafts';

import { throwSaveFailure } from './save-failure';
import type { StoreContext } from './store-context';

/** A snapshot can hold higher counters than the profile, when that is damaged or started over. */
async function readKnownCounters({ getState, repositories }: StoreContext): Promise<Counters[]> {
  const profile =
    getState().document?.profile ?? (await repositories.storage.loadProfile().catch(() => null));
  const snapshots = await repositories.snapshots.listCopies().catch(() => []);
  return [...(profile ? [profile] : []), ...snapshots.map(({ counters }) => counters)];
}

/** Saves and publishes a validated document in place of the current one. Runs inside the queue. */
export async function replaceDocument(
  context: StoreContext,
  replacement: BusinessDocument,
): Promise<void> {
  const document = raiseCounters(replacement, await readKnownCounters(context));
  await context.repositories.storage
    .saveDocument(document, { isValidated: true })
    .catch(throwSaveFailure);
  // A draft holds ids of the replaced document.
  await removeDrafts(context.services.keyValueStore, DRAFT_KINDS).catch(() => undefined);
  context.setState(({ replacementCount }) => ({
    status: 'ready',
    document,
    replacementCount: replacementCount + 1,
  }));
}
