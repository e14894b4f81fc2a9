import { sumBy } from '@/domain/aggregation';
import { type CollectionName, getCollectionNames } from '@/domain/backup/collections';
import type { BusinessDocument } from '@/domain/schemas/document';

import { processBatches } from '../batches';
import type { ProgressListener } from '../yield-to-ui';

export interface RecordBatch {
  collectionName: CollectionName;
  startIndex: number;
  records: unknown[];
}

/** Calls processBatch for the batches of each collection, with one progress for all of them. */
export async function processRecordBatches(
  document: BusinessDocument,
  processBatch: (batch: RecordBatch) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const collectionNames = getCollectionNames(document);
  const totalCount = sumBy(collectionNames, (name) => document[name].length);
  let processedCount = 0;
  for (const collectionName of collectionNames) {
    await processBatches<unknown>(document[collectionName], (records, startIndex) => {
      processBatch({ collectionName, startIndex, records });
      processedCount += records.length;
      onProgress(processedCount / totalCount);
    });
  }
}
