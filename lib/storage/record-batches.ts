import { sumBy } from '@/domain/aggregation';
import { type CollectionName, getCollectionNames } from '@/domain/backup/collections';
import type { BusinessDocument } from '@/domain/schemas/document';
import { type ProgressListener, yieldToUi } from '../yield-to-ui';

const BATCH_LENGTH = 1_000;

export interface RecordBatch {
  collectionName: CollectionName;
  startIndex: number;
  records: unknown[];
}

/** Calls visitBatch for consecutive records, and yields to the UI after every BATCH_LENGTH. */
export async function visitRecordBatches(
  document: BusinessDocument,
  visitBatch: (batch: RecordBatch) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const collectionNames = getCollectionNames(document);
  const totalCount = sumBy(collectionNames, (name) => document[name].length);
  let visitedCount = 0;
  for (const collectionName of collectionNames) {
    const collection = document[collectionName];
    for (let startIndex = 0; startIndex < collection.length; startIndex += BATCH_LENGTH) {
      const records = collection.slice(startIndex, startIndex + BATCH_LENGTH);
      visitBatch({ collectionName, startIndex, records });
      visitedCount += records.length;
      onProgress(visitedCount / totalCount);
      if (records.length === BATCH_LENGTH) await yieldToUi();
    }
  }
}
