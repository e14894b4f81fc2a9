import type { BusinessDocument } from '../schemas/document';

export type CollectionName = {
  [Name in keyof BusinessDocument]: BusinessDocument[Name] extends unknown[] ? Name : never;
}[keyof BusinessDocument];

export function getCollectionNames(document: BusinessDocument): CollectionName[] {
  return Object.entries(document).flatMap(([name, value]) =>
    Array.isArray(value) ? (name as CollectionName) : [],
  );
}
