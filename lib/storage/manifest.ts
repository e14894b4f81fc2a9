import * as z from 'zod';

import { DOCUMENT_VERSION } from '@/domain/schemas/document';
import type { KeyValueStore } from '@/services/key-value-store';

import { assertSupportedVersion } from './document-version';
import { parseOptionalJson } from './optional-json';

export const MANIFEST_KEY = 'manifest';
export const PREVIOUS_MANIFEST_KEY = 'previous-manifest';

const chunkSchema = z.object({
  /** The values of these keys concatenate to one JSON array of records. */
  keys: z.array(z.string()),
  /** The length of that JSON text in UTF-16 code units. */
  textLength: z.int(),
});
export type Chunk = z.infer<typeof chunkSchema>;

const fieldSchema = z.object({
  name: z.string(),
  /** A field that is not a collection is stored as an array of one record. */
  isCollection: z.boolean(),
  chunks: z.array(chunkSchema),
});
export type ManifestField = z.infer<typeof fieldSchema>;

const manifestSchema = z.object({
  version: z.literal(DOCUMENT_VERSION),
  /** Increases with each save and makes the keys of that save unique. */
  generation: z.int(),
  fields: z.array(fieldSchema).min(1),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Throws when text is not a manifest of a supported version. */
export function parseManifest(text: string): Manifest {
  const value: unknown = JSON.parse(text);
  assertSupportedVersion(value);
  return manifestSchema.parse(value);
}

/** Returns null when text is null or not a manifest, which must not block a recovering save. */
export function tryParseManifest(text: string | null): Manifest | null {
  return parseOptionalJson(manifestSchema, text);
}

/** Removes key when text is null. */
export function writeManifestText(store: KeyValueStore, key: string, text: string | null) {
  return text === null ? store.multiRemove([key]) : store.setItem(key, text);
}

export function listChunkKeys(manifest: Manifest | null): string[] {
  return manifest?.fields.flatMap(({ chunks }) => chunks.flatMap(({ keys }) => keys)) ?? [];
}
