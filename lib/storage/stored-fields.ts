import type { BusinessDocument } from '@/domain/schemas/document';
import type { KeyValueStore } from '@/services/key-value-store';

import type { ProgressListener } from '../yield-to-ui';
import { createChunkWriter, readChunks } from './chunks';
import type { ManifestField } from './manifest';
import { parseDocument } from './parse-document';
import { findChangedRecords, planSegments, type Segment, type StoredSegment } from './segments';

/** One top-level field of the document, with the chunks that hold it. */
export interface StoredField {
  name: string;
  value: unknown;
  segments: readonly StoredSegment[];
}

interface PlannedField {
  name: string;
  value: unknown;
  segments: readonly Segment[];
  changedRecords: unknown[];
}

export async function readField(
  store: KeyValueStore,
  { name, isCollection, chunks }: ManifestField,
): Promise<StoredField> {
  const segments = await readChunks(store, chunks);
  const records = ([] as unknown[]).concat(...segments.map((segment) => segment.records));
  return { name, value: isCollection ? records : records[0], segments };
}

export function toManifestField({ name, value, segments }: StoredField): ManifestField {
  return { name, isCollection: Array.isArray(value), chunks: segments.map(({ chunk }) => chunk) };
}

export function toDocument(fields: readonly StoredField[]): BusinessDocument {
  return Object.fromEntries(fields.map(({ name, value }) => [name, value])) as BusinessDocument;
}

export function planFields(
  document: BusinessDocument,
  storedFields: readonly StoredField[],
): PlannedField[] {
  return Object.entries(document).map(([name, value]) => {
    const storedField = storedFields.find((field) => field.name === name);
    if (storedField?.value === value) return { ...storedField, changedRecords: [] };
    const storedSegments = storedField?.segments ?? [];
    const segments = planSegments(Array.isArray(value) ? value : [value], storedSegments);
    return { name, value, segments, changedRecords: findChangedRecords(segments, storedSegments) };
  });
}

/** The parsed output is discarded, so records are stored exactly as given. */
export async function assertValidChanges(
  fields: readonly PlannedField[],
  onProgress: ProgressListener,
): Promise<void> {
  const entries = fields.map(({ name, value, changedRecords }) => [
    name,
    Array.isArray(value) ? changedRecords : value,
  ]);
  await parseDocument(Object.fromEntries(entries), onProgress).catch((cause: unknown) => {
    // The message of the DomainError would tell the user about a damaged backup file.
    throw new Error(`changedRecords failed validation: ${String(cause)}`, { cause });
  });
}

/** Writes the segments that have no chunk yet, under keys of generation. */
export async function writeFields(
  store: KeyValueStore,
  fields: readonly PlannedField[],
  generation: number,
): Promise<StoredField[]> {
  const writer = createChunkWriter(store, generation);
  const storedFields: StoredField[] = [];
  try {
    for (const { name, value, segments } of fields) {
      const storedSegments = [];
      for (const { records, chunk } of segments) {
        storedSegments.push({ records, chunk: chunk ?? (await writer.addChunk(records)) });
      }
      storedFields.push({ name, value, segments: storedSegments });
    }
    await writer.flushBatch();
  } catch (error) {
    // On a full disk, the chunks of a large failed save would make every later save fail too.
    await writer.removeNewChunks().catch(() => undefined);
    throw error;
  }
  return storedFields;
}
