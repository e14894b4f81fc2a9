import { clear } from 'idb-keyval';

import { MAX_BACKUP_PHOTO_BYTES } from '@/constants/limits';
import { createEmptyDocument } from '@/domain/empty-document';
import type { BusinessDocument } from '@/domain/schemas/document';
import { createDocumentCopies } from '@/lib/storage/document-copies';
import { createDocumentStorage } from '@/lib/storage/document-storage';
import { MANIFEST_KEY } from '@/lib/storage/manifest';

import { createExtremeDocument } from '../sample-data/extreme-document';
import { fileDatabase, openBrowserFiles } from './browser-files';
import { browserKeyValueStore, valueDatabase } from './browser-key-value-store';
import { createBrowserServices } from './browser-services';
import { attachSampleImages, writeSampleImages } from './sample-images';

/** Erases the stored data and files, and stores businessDocument unless it is null. */
export async function replaceStoredData(businessDocument: BusinessDocument | null) {
  await Promise.all([clear(valueDatabase), clear(fileDatabase)]);
  if (!businessDocument) return;
  await createDocumentStorage(browserKeyValueStore).saveDocument(businessDocument);
}

async function storeIllustratedSample(sample: BusinessDocument) {
  await replaceStoredData(attachSampleImages(sample));
  const { images } = await openBrowserFiles();
  await writeSampleImages(images);
  return images;
}

/** The values of the `data` URL parameter. Each function stores its variant of the sample. */
export const DATA_SETS = {
  empty: () => replaceStoredData(null),
  new: (sample) => replaceStoredData(createEmptyDocument(sample.profile)),
  sample: replaceStoredData,
  extreme: (sample) => replaceStoredData(createExtremeDocument(sample)),
  illustrated: storeIllustratedSample,
  /** Pads one photo, so that a backup needs several files. */
  async largePhotos(sample) {
    const images = await storeIllustratedSample(sample);
    await images.writeText('before.png', ' '.repeat(MAX_BACKUP_PHOTO_BYTES), { append: true });
  },
  /** An unreadable manifest, with a previous save and a daily snapshot to recover from. */
  async damaged(sample) {
    await replaceStoredData(sample);
    await createDocumentStorage(browserKeyValueStore).saveDocument(sample);
    await createDocumentCopies(await createBrowserServices(), 'snapshot').writeCopy(sample);
    await browserKeyValueStore.setItem(MANIFEST_KEY, '{');
  },
} satisfies Record<string, (sample: BusinessDocument) => Promise<unknown>>;

export type DataSetName = keyof typeof DATA_SETS;
