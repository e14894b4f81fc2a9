import type { KeyValueStore } from '@/services/key-value-store';

import type { Chunk } from './manifest';

/** In UTF-16 code units. Android cannot read back a value over 1 MB on some devices. */
const MAX_VALUE_LENGTH = 256_000;
const MAX_BATCH_ENTRY_COUNT = 16;
const KEY_PREFIX = 'chunk:';

export function isChunkKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

export function getKeyGeneration(chunkKey: string): number {
  return Number.parseInt(chunkKey.slice(KEY_PREFIX.length), 10) || 0;
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Keeps surrogate pairs whole, because the native store encodes each value as UTF-8. */
function splitText(text: string): string[] {
  const values = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + MAX_VALUE_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    values.push(text.slice(start, end));
  }
  return values;
}

/** Writes chunks in bounded batches, which limits memory and lets the UI run between them. */
export function createChunkWriter(store: KeyValueStore, generation: number) {
  const newKeys: string[] = [];
  const batch: [string, string][] = [];

  async function flushBatch(): Promise<void> {
    if (batch.length > 0) await store.multiSet(batch.splice(0));
  }

  async function addChunk(records: readonly unknown[]): Promise<Chunk> {
    const text = JSON.stringify(records);
    const keys = [];
    for (const value of splitText(text)) {
      const key = `${KEY_PREFIX}${generation}:${newKeys.length}`;
      newKeys.push(key);
      keys.push(key);
      batch.push([key, value]);
      if (batch.length === MAX_BATCH_ENTRY_COUNT) await flushBatch();
    }
    return { keys, textLength: text.length };
  }

  return { addChunk, flushBatch, removeNewChunks: () => store.multiRemove(newKeys) };
}

/** Rejects when a chunk is missing or truncated. */
export async function readChunks(store: KeyValueStore, chunks: readonly Chunk[]) {
  if (chunks.length === 0) return [];
  const values = new Map(await store.multiGet(chunks.flatMap(({ keys }) => keys)));
  return chunks.map((chunk) => {
    const text = chunk.keys.map((key) => values.get(key) ?? '').join('');
    if (text.length !== chunk.textLength) {
      throw new Error(
        `chunk ${chunk.keys[0]} has length ${text.length}, expected ${chunk.textLength}`,
      );
    }
    return { chunk, records: JSON.parse(text) as unknown[] };
  });
}
