import { getCollectionNames } from '@/domain/backup/collections';
import { createRecordChecker } from '@/domain/backup/record-checker';
import { documentSchema } from '@/domain/schemas/document';

/** Throws unless the serialized document passes the shape and consistency checks of an import. */
export function assertImportable(document) {
  const parsedDocument = documentSchema.parse(JSON.parse(JSON.stringify(document)));
  const assertConsistentRecord = createRecordChecker(parsedDocument);
  for (const name of getCollectionNames(parsedDocument)) {
    parsedDocument[name].forEach((_record, index) => assertConsistentRecord(name, index));
  }
}
