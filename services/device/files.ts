import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory, Files } from '../files';

function createFileDirectory(directory: Directory): FileDirectory {
  const getFile = (name: string) => new File(directory, name);

  /** The system can purge the cache directory while the app runs. */
  function getWritableFile(name: string) {
    directory.create({ idempotent: true, intermediates: true });
    return getFile(name);
  }

  // These are async so that an error thrown by a synchronous native call becomes a rejection.
  return {
    getFileUri: (name) => getFile(name).uri,
    hasFile: async (name) => getFile(name).exists,
    listFiles: async () =>
      (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map(({ name, size }) => ({ name, byteCount: size })),
    readText: async (name) => getFile(name).text(),
    readBase64: async (name) => getFile(name).base64(),
    writeText: async (name, text, options) => getWritableFile(name).write(text, options),
    writeBase64: async (name, base64) =>
      getWritableFile(name).write(base64, { encoding: 'base64' }),
    renameFile: async (name, nextName) => getFile(name).rename(nextName),
    async deleteFile(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
  };
}

export const files: Files = {
  images: createFileDirectory(new Directory(Paths.document, 'images')),
  data: createFileDirectory(new Directory(Paths.document, 'data')),
  cache: createFileDirectory(new Directory(Paths.cache, 'shared')),
};

/** Removes a copy that a library left in the cache directory. Any other URI is left alone. */
export function deleteTemporaryFile(uri: string) {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // The system purges the cache directory eventually.
  }
}
