import { type ProgressListener, yieldToUi } from './yield-to-ui';

const BATCH_LENGTH = 1_000;

/** Calls processBatch for consecutive slices of items, and yields to the UI between them. */
export async function processBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], startIndex: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_LENGTH) {
    if (startIndex > 0) {
      onProgress?.(startIndex / items.length);
      await yieldToUi();
    }
    processBatch(items.slice(startIndex, startIndex + BATCH_LENGTH), startIndex);
  }
}

/** Calls processItem for each item in order, and yields to the UI between batches. */
export function processItems<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  return processBatches(items, (batch) => batch.forEach((item) => processItem(item)), onProgress);
}
