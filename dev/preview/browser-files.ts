import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { createStore, del, entries, set } from 'idb-keyval';

import type { FileDirectory, Files } from '@/services/files';

import { applyWriteSwitches } from './preview-settings';

type DirectoryName = keyof Files;

export const fileDatabase = createStore('clearload-files', 'files');

/** An image that fails to decode, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

export async function readBlobBytes(blob: Blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

async function openDirectory(directoryName: DirectoryName) {
  const stored = await entries<[DirectoryName, string], Blob>(fileDatabase);
  const blobs = new Map(
    stored.filter(([key]) => key[0] === directoryName).map(([key, blob]) => [key[1], blob]),
  );
  const objectUrls = new WeakMap<Blob, string>();

  function getBlob(name: string) {
    const blob = blobs.get(name);
    if (!blob) throw new Error(`file ${directoryName}/${name} does not exist`);
    return blob;
  }

  async function writeBlob(name: string, parts: BlobPart[]) {
    await applyWriteSwitches();
    const blob = new Blob(parts);
    if (directoryName !== 'cache') await set([directoryName, name], blob, fileDatabase);
    blobs.set(name, blob);
  }

  const directory: FileDirectory = {
    getFileUri(name) {
      const blob = blobs.get(name);
      if (!blob) return MISSING_FILE_URI;
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },
    hasFile: async (name) => blobs.has(name),
    listFiles: async () => [...blobs].map(([name, blob]) => ({ name, byteCount: blob.size })),
    readText: async (name) => getBlob(name).text(),
    readBase64: async (name) => toBase64(await readBlobBytes(getBlob(name))),
    writeText: (name, text, options) =>
      writeBlob(name, [(options?.append && blobs.get(name)) || '', text]),
    writeBase64: async (name, base64) => writeBlob(name, [new Uint8Array(fromBase64(base64))]),
    async renameFile(name, nextName) {
      if (blobs.has(nextName)) throw new Error(`file ${directoryName}/${nextName} already exists`);
      await writeBlob(nextName, [getBlob(name)]);
      await directory.deleteFile(name);
    },
    async deleteFile(name) {
      await del([directoryName, name], fileDatabase);
      blobs.delete(name);
    },
  };
  return { ...directory, getBlob };
}

export async function openBrowserFiles() {
  const [images, data, cache] = await Promise.all([
    openDirectory('images'),
    openDirectory('data'),
    openDirectory('cache'),
  ]);
  return { images, data, cache };
}

export type BrowserDirectory = Awaited<ReturnType<typeof openDirectory>>;

export function downloadBlob(name: string, blob: Blob) {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = name;
  anchor.click();
}
