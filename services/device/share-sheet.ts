import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedMimeType, ShareSheet } from '../sharing';
import { files } from './files';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export const shareSheet: ShareSheet = {
  shareFile: (name, { mimeType }) =>
    shareAsync(files.cache.getFileUri(name), {
      mimeType,
      UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType],
      dialogTitle: name,
    }),
  async shareText(message) {
    await Share.share({ message });
  },
};
