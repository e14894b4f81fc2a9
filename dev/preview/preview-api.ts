import { createDocumentStorage } from '@/lib/storage/document-storage';

import { browserKeyValueStore } from './browser-key-value-store';
import { outputLog } from './browser-sharing';
import { replaceStoredData } from './data-sets';
import { setSwitch } from './preview-settings';

/** `window.preview`, for browser tests and screenshot scripts. Reload after replaceStoredData. */
export const previewApi = {
  ...outputLog,
  replaceStoredData,
  readStoredDocument: () => createDocumentStorage(browserKeyValueStore).loadDocument(),
  setSwitch,
};

declare global {
  interface Window {
    preview: typeof previewApi;
  }
}
