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
      return {
        copyFromCache: async (name) =>
          new File(files.cache.getFileUri(name)).copy(directory, { overwrite: true }),
      };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
