import { clear } from 'idb-keyval';

import { toInstant } from '@/domain/dates';
import type { BusinessDocument } from '@/domain/schemas/document';
import { createDocumentStorage } from '@/lib/storage/document-storage';

import { createSampleDocument } from '../sample-data';
import { fileDatabase } from './browser-files';
import { browserKeyValueStore, valueDatabase } from './browser-key-value-store';
import { getPreviewTime, setPreviewTime, setSwitch, SWITCH_NAMES } from './preview-settings';

const DEFAULT_JOB_COUNT = 150;
const SAMPLE_SEED = 1;

/** Erases the stored data and files, and stores businessDocument unless it is null. */
export async function replaceStoredData(businessDocument: BusinessDocument | null) {
  await Promise.all([clear(valueDatabase), clear(fileDatabase)]);
  if (!businessDocument) return;
  await createDocumentStorage(browserKeyValueStore).saveDocument(businessDocument);
}

/** Applies the parameters once and removes them from the URL, so that a reload keeps the data. */
export async function applyUrlParameters() {
  const parameters = new URLSearchParams(location.search);
  const data = parameters.get('data');
  const now = parameters.get('now');

  if (data) localStorage.clear();
  if (now) setPreviewTime(toInstant(now));
  if (data === 'empty') await replaceStoredData(null);
  if (data === 'sample') {
    const jobCount = Number(parameters.get('jobs') ?? DEFAULT_JOB_COUNT);
    await replaceStoredData(
      createSampleDocument({ jobCount, seed: SAMPLE_SEED, now: new Date(getPreviewTime()) }),
    );
  }
  for (const name of SWITCH_NAMES) {
    if (parameters.has(name)) setSwitch(name, parameters.get(name) !== 'false');
  }
  history.replaceState(null, '', location.pathname);
}
