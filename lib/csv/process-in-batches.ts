import { type ProgressListener, yieldToUi } from '@/lib/yield-to-ui';

const BATCH_SIZE = 1_000;

/** Calls processItem for each item in order, and yields to the UI between batches. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      onProgress?.(start / items.length);
      await yieldToUi();
    }
    for (const item of items.slice(start, start + BATCH_SIZE)) processItem(item);
  }
}
