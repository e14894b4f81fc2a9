import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '../pickers';
import { files } from './files';

/** The codes with which pickDirectoryAsync rejects on Android and on iOS. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function isCancellation(error: unknown) {
  return error instanceof Object && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

/** Numbers name, as in `Jobs (2).csv`, until it is unused. */
function findUnusedName(name: string, usedNames: string[]) {
  let unusedName = name;
  for (let copyNumber = 2; usedNames.includes(unusedName); copyNumber++) {
    unusedName = name.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return unusedName;
}

async function copyFromCache(name: string, directory: Directory) {
  const source = new File(files.cache.getFileUri(name));
  try {
    await source.copy(directory);
  } catch (error) {
    // info() measures the whole directory tree, so it is called only after a possible collision.
    const unusedName = findUnusedName(name, directory.info().files ?? []);
    if (unusedName === name) throw error;
    // On Android, a copy into a picked directory can only take the name of its source.
    const renamedSource = new File(files.cache.getFileUri(unusedName));
    await source.copy(renamedSource, { overwrite: true });
    await renamedSource.copy(directory);
  }
}

export const filePicker: FilePicker = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({
      multiple,
      // Android disables valid JSON and CSV files under a narrower filter.
      type: '*/*',
      // iOS revokes access to the original. Android reads its content URI in place.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(({ name, size, uri }) => ({
      name,
      byteCount: size ?? new File(uri).size,
      readBytes: async () => new File(uri).bytes(),
    }));
  },
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { copyFromCache: (name) => copyFromCache(name, directory) };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
