import { getMonthPart } from '../dates';
import { memoizeByIdentity } from '../memoize';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';

export interface ImageReference {
  name: string;
  kind: 'logo' | 'signature' | 'photo';
  /** The `YYYY-MM` of the record that holds the image. Null when it has no date, as for the logo. */
  month: string | null;
}

/** Maps the name of every image that document uses to its first reference. */
export const getImageReferences = memoizeByIdentity((document: BusinessDocument) => {
  const references = new Map<string, ImageReference>();

  function addReference(name: string | null, kind: ImageReference['kind'], date: string | null) {
    if (!name || references.has(name)) return;
    references.set(name, { name, kind, month: date && getMonthPart(date) });
  }

  addReference(document.profile.logoUri, 'logo', null);
  for (const { signature } of document.quotes) {
    if (signature) addReference(signature.imageUri, 'signature', signature.date);
  }
  for (const { photos, start } of document.jobs) {
    for (const { imageUri } of photos) addReference(imageUri, 'photo', start);
  }
  for (const { photoUri, jobId } of document.haulItems) {
    if (photoUri) addReference(photoUri, 'photo', findRecord(document.jobs, jobId)?.start ?? null);
  }
  for (const { receiptUri, date } of document.expenses) addReference(receiptUri, 'photo', date);
  return references;
});

/** Returns, oldest first, the months in which document uses an image outside availableNames. */
export function findMissingImageMonths(
  document: BusinessDocument,
  availableNames: ReadonlySet<string>,
): string[] {
  const months = new Set<string>();
  for (const { name, month } of getImageReferences(document).values()) {
    if (month && !availableNames.has(name)) months.add(month);
  }
  return [...months].sort();
}

/** Replaces each image name that is a key of nextNames. */
export function renameImages(
  document: BusinessDocument,
  nextNames: ReadonlyMap<string, string>,
): BusinessDocument {
  if (nextNames.size === 0) return document;
  const renameImage = (name: string | null) => name && (nextNames.get(name) ?? name);
  const renameHeldImage = <Holder extends { imageUri: string }>(holder: Holder) => ({
    ...holder,
    imageUri: renameImage(holder.imageUri),
  });
  const { profile, quotes, jobs, haulItems, expenses } = document;
  return {
    ...document,
    profile: { ...profile, logoUri: renameImage(profile.logoUri) },
    quotes: quotes.map((quote) => ({
      ...quote,
      signature: quote.signature && renameHeldImage(quote.signature),
    })),
    jobs: jobs.map((job) => ({ ...job, photos: job.photos.map(renameHeldImage) })),
    haulItems: haulItems.map((item) => ({ ...item, photoUri: renameImage(item.photoUri) })),
    expenses: expenses.map((expense) => ({
      ...expense,
      receiptUri: renameImage(expense.receiptUri),
    })),
  };
}
