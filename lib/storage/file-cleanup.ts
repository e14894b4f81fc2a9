import * as z from 'zod';

import { getImageReferences } from '@/domain/backup/image-references';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { FileDirectory } from '@/services/files';
import type { Services } from '@/services/services';

import { loadDrafts } from './form-drafts';
import { parseOptionalJson } from './optional-json';
import type { Repositories } from './repositories';

const MARKED_NAMES_FILE = 'unreferenced-images.json';

export async function removeAllFiles(directory: FileDirectory): Promise<void> {
  for (const { name } of await directory.listFiles()) await directory.deleteFile(name);
}

async function readMarkedNames(directory: FileDirectory): Promise<Set<string>> {
  if (!(await directory.hasFile(MARKED_NAMES_FILE))) return new Set();
  return new Set(
    parseOptionalJson(z.array(z.string()), await directory.readText(MARKED_NAMES_FILE)),
  );
}

/** Rejects when a copy, the drafts or the previous save is unreadable, so nothing is removed. */
async function excludeRetainedNames(
  names: string[],
  { keyValueStore }: Services,
  { storage, snapshots, undoCopies }: Repositories,
) {
  if (names.length === 0) return names;
  const copies = [...(await snapshots.listCopies()), ...(await undoCopies.listCopies())];
  const copiedNames = new Set(copies.flatMap(({ imageNames }) => imageNames));
  const draftsText = JSON.stringify(await loadDrafts(keyValueStore));
  const remainingNames = names.filter(
    (name) => !copiedNames.has(name) && !draftsText.includes(name),
  );
  // Loading the previous document costs as much as a launch.
  const previousDocument = remainingNames.length > 0 && (await storage.loadPreviousDocument());
  if (!previousDocument) return remainingNames;
  return remainingNames.filter((name) => !getImageReferences(previousDocument).has(name));
}

/**
 * Marks the images that document does not use, and removes those marked at an earlier launch.
 * It must run once per launch: an image that only an open form holds is then never removed.
 */
export async function removeUnreferencedImages(
  document: BusinessDocument,
  services: Services,
  repositories: Repositories,
): Promise<void> {
  const { images, data } = services.files;
  const references = getImageReferences(document);
  const unreferencedNames = (await images.listFiles())
    .map(({ name }) => name)
    .filter((name) => !references.has(name));
  const markedNames = await readMarkedNames(data);
  const candidateNames = unreferencedNames.filter((name) => markedNames.has(name));

  await data.writeText(MARKED_NAMES_FILE, JSON.stringify(unreferencedNames));
  for (const name of await excludeRetainedNames(candidateNames, services, repositories)) {
    await images.deleteFile(name);
  }
}
