import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { FileDirectory } from '@/services/files';

import { createFaultInjector, type FaultInjector } from './fault-injector';

function concatenateBytes(head: Uint8Array, tail: Uint8Array) {
  const bytes = new Uint8Array(head.length + tail.length);
  bytes.set(head);
  bytes.set(tail, head.length);
  return bytes;
}

interface FakeDirectoryOptions {
  faults: FaultInjector;
  getFileUri: (name: string) => string;
  contents?: Map<string, Uint8Array>;
}

export function createFakeDirectory({
  faults,
  getFileUri,
  contents = new Map(),
}: FakeDirectoryOptions) {
  function getBytes(name: string) {
    const bytes = contents.get(name);
    if (!bytes) throw new Error(`file ${name} does not exist`);
    return bytes;
  }

  function readBytes(name: string) {
    faults.assertReadSucceeds();
    return getBytes(name);
  }

  function writeBytes(name: string, bytes: Uint8Array, prefix: Uint8Array = new Uint8Array()) {
    if (name.includes('/')) throw new Error(`name (${name}) contains a path separator`);
    try {
      faults.assertWriteSucceeds();
    } catch (error) {
      // Writes are not atomic, so a failure leaves a truncated file.
      contents.set(name, concatenateBytes(prefix, bytes.subarray(0, bytes.length >> 1)));
      throw error;
    }
    contents.set(name, concatenateBytes(prefix, bytes));
  }

  const directory: FileDirectory = {
    getFileUri,
    hasFile: async (name) => contents.has(name),
    async listFiles() {
      faults.assertReadSucceeds();
      return [...contents].map(([name, bytes]) => ({ name, byteCount: bytes.length }));
    },
    readText: async (name) => utf8toStringLoose(readBytes(name)),
    readBase64: async (name) => toBase64(readBytes(name)),
    writeText: async (name, text, options) =>
      writeBytes(name, utf8fromStringLoose(text), options?.append ? contents.get(name) : undefined),
    writeBase64: async (name, base64) => writeBytes(name, fromBase64(base64)),
    async renameFile(name, nextName) {
      if (contents.has(nextName)) throw new Error(`file ${nextName} already exists`);
      faults.assertWriteSucceeds();
      contents.set(nextName, getBytes(name));
      contents.delete(name);
    },
    async deleteFile(name) {
      if (!contents.has(name)) return;
      faults.assertWriteSucceeds();
      contents.delete(name);
    },
  };
  return { ...directory, contents, getBytes };
}

export type FakeDirectory = ReturnType<typeof createFakeDirectory>;

export function createFakeFiles() {
  const faults = createFaultInjector();
  let containerNumber = 1;
  const createDirectory = (path: string) =>
    createFakeDirectory({
      faults,
      getFileUri: (name) => `file:///container-${containerNumber}/${path}/${name}`,
    });

  return {
    images: createDirectory('Documents/images'),
    data: createDirectory('Documents/data'),
    cache: createDirectory('Caches/shared'),
    faults,
    /** Changes every URI, as an app update does on iOS. */
    moveContainer: () => void containerNumber++,
  };
}
