import { DomainError } from '@/domain/errors/domain-error';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { DocumentCopies, DocumentCopy } from '@/lib/storage/document-copies';
import type { ProgressListener } from '@/lib/yield-to-ui';

import { replaceDocument } from './replace-document';
import type { StoreContext } from './store-context';

export function createRestoreActions(context: StoreContext) {
  const { storage, snapshots, undoCopies } = context.repositories;

  async function restoreCopy(
    copies: DocumentCopies,
    copy: DocumentCopy,
    onProgress: ProgressListener,
  ) {
    const document = await copies.readCopy(copy, onProgress).catch((cause: unknown) => {
      throw new DomainError('restoreFailed', `copy ${copy.id} is unreadable`, {}, { cause });
    });
    await replaceDocument(context, document);
  }

  return {
    /** Lists what the recovery screen can offer. An unreadable source is omitted. */
    loadRecoverySources: async () => ({
      previousDocument: await storage.loadPreviousDocument().catch(() => null),
      snapshots: await snapshots.listCopies().catch(() => []),
    }),

    restorePreviousDocument: (document: BusinessDocument) =>
      context.enqueueTask(() => replaceDocument(context, document)),

    restoreSnapshot: (snapshot: DocumentCopy, onProgress: ProgressListener) =>
      context.enqueueTask(() => restoreCopy(snapshots, snapshot, onProgress)),

    /** Resolves to the copy of the document that the latest import replaced, if any. */
    findUndoCopy: async () => (await undoCopies.listCopies()).at(0),

    undoImport: (copy: DocumentCopy, onProgress: ProgressListener) =>
      context.enqueueTask(async () => {
        await restoreCopy(undoCopies, copy, onProgress);
        await undoCopies.removeCopiesExcept([]).catch(() => undefined);
      }),
  };
}
