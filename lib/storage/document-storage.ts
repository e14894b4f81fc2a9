import type { BusinessDocument } from '@/domain/schemas/document';
import { type BusinessProfile, profileSchema } from '@/domain/schemas/profile';
import type { KeyValueStore } from '@/services/key-value-store';

import { createTaskQueue } from '../task-queue';
import type { ProgressListener } from '../yield-to-ui';
import { getKeyGeneration, isChunkKey } from './chunks';
import {
  listChunkKeys,
  type Manifest,
  MANIFEST_KEY,
  parseManifest,
  PREVIOUS_MANIFEST_KEY,
  tryParseManifest,
  writeManifestText,
} from './manifest';
import {
  assertValidChanges,
  planFields,
  readField,
  type StoredField,
  toDocument,
  toManifestField,
  writeFields,
} from './stored-fields';

interface StoredDocument {
  manifest: Manifest;
  manifestText: string;
  fields: StoredField[];
}

interface SaveOptions {
  /** Skips validation for a document that the caller has validated whole. */
  isValidated?: boolean;
  /** Receives the progress of validation, which is most of the time of a large change. */
  onProgress?: ProgressListener;
}

function subtractKeys(keys: readonly string[], excludedKeys: readonly string[]): string[] {
  const excluded = new Set(excludedKeys);
  return keys.filter((key) => !excluded.has(key));
}

/** Stores one document in chunks. Documents and their records must never be mutated. */
export function createDocumentStorage(store: KeyValueStore) {
  const enqueueTask = createTaskQueue();
  let lastStored: StoredDocument | null = null;

  async function readStoredDocument(manifestKey: string): Promise<StoredDocument | null> {
    const manifestText = await store.getItem(manifestKey);
    if (manifestText === null) return null;
    const manifest = parseManifest(manifestText);
    const fields = [];
    for (const field of manifest.fields) fields.push(await readField(store, field));
    return { manifest, manifestText, fields };
  }

  async function loadDocument(): Promise<BusinessDocument | null> {
    lastStored = null;
    lastStored = await readStoredDocument(MANIFEST_KEY);
    if (lastStored) return toDocument(lastStored.fields);
    if ((await store.getItem(PREVIOUS_MANIFEST_KEY)) === null) return null;
    throw new Error(`key ${MANIFEST_KEY} is missing while ${PREVIOUS_MANIFEST_KEY} exists`);
  }

  async function loadPreviousDocument(): Promise<BusinessDocument | null> {
    const previous = await readStoredDocument(PREVIOUS_MANIFEST_KEY);
    return previous && toDocument(previous.fields);
  }

  async function loadProfile(): Promise<BusinessProfile | null> {
    const manifest = tryParseManifest(await store.getItem(MANIFEST_KEY));
    const field = manifest?.fields.find(({ name }) => name === 'profile');
    return field ? profileSchema.parse((await readField(store, field)).value) : null;
  }

  async function switchManifest(manifestText: string, replacedText: string | null) {
    try {
      await store.setItem(MANIFEST_KEY, manifestText);
    } catch (error) {
      // iOS keeps a rejected value in memory and persists it with the next successful write.
      await writeManifestText(store, MANIFEST_KEY, replacedText).catch(() => undefined);
      throw error;
    }
  }

  async function saveDocument(document: BusinessDocument, options: SaveOptions = {}) {
    const { isValidated, onProgress = () => undefined } = options;
    const existingKeys = (await store.getAllKeys()).filter(isChunkKey);
    const replacedText = lastStored?.manifestText ?? (await store.getItem(MANIFEST_KEY));
    const replaced = lastStored?.manifest ?? tryParseManifest(replacedText);
    const replacedKeys = listChunkKeys(replaced);
    // AsyncStorage deletes a database that fails to open, and then no chunk can be reused.
    const isIntact = subtractKeys(replacedKeys, existingKeys).length === 0;

    const plannedFields = planFields(document, lastStored && isIntact ? lastStored.fields : []);
    if (!isValidated) await assertValidChanges(plannedFields, onProgress);

    const generation =
      1 + Math.max(replaced?.generation ?? 0, ...existingKeys.map(getKeyGeneration));
    const fields = await writeFields(store, plannedFields, generation);
    const manifest = { version: document.version, generation, fields: fields.map(toManifestField) };
    const manifestText = JSON.stringify(manifest);
    await switchManifest(manifestText, replacedText);
    lastStored = { manifest, manifestText, fields };

    try {
      await writeManifestText(store, PREVIOUS_MANIFEST_KEY, replacedText);
      const unlistedKeys = subtractKeys(existingKeys, replacedKeys);
      if (unlistedKeys.length > 0) await store.multiRemove(unlistedKeys);
    } catch {
      // The document is committed, and the next save repeats this cleanup.
    }
  }

  return {
    /** Resolves to null when nothing was ever saved. */
    loadDocument: () => enqueueTask(loadDocument),
    /** Reads the document that the latest save replaced, or null when there is none. */
    loadPreviousDocument: () => enqueueTask(loadPreviousDocument),
    /** Reads the profile alone, which can succeed when another part of the document is damaged. */
    loadProfile: () => enqueueTask(loadProfile),
    /** Commits document whole. After a rejection, loadDocument returns the earlier document. */
    saveDocument: (document: BusinessDocument, options?: SaveOptions) =>
      enqueueTask(() => saveDocument(document, options)),
  };
}
