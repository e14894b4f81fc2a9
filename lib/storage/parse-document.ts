import * as z from 'zod';

import { getCollectionNames } from '@/domain/backup/collections';
import { DomainError } from '@/domain/errors/domain-error';
import { type BusinessDocument, documentSchema } from '@/domain/schemas/document';

import type { ProgressListener } from '../yield-to-ui';
import { assertSupportedVersion } from './document-version';
import { type RecordBatch, processRecordBatches } from './record-batches';

/** Validates everything but the records, and returns a document with empty collections. */
function parseEmptyDocument(fields: Record<string, unknown>): BusinessDocument {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    Array.isArray(value) ? [] : value,
  ]);
  const { data, error } = documentSchema.safeParse(Object.fromEntries(entries));
  if (error) throw new DomainError('invalidDocument', z.prettifyError(error), {});
  return data;
}

function parseRecords({ collectionName, startIndex, records }: RecordBatch): unknown[] {
  const { data, error } = documentSchema.shape[collectionName].safeParse(records);
  if (!error) return data;
  const [offset, ...fieldPath] = error.issues[0]?.path ?? [];
  const index = startIndex + Number(offset);
  throw new DomainError(
    'invalidRecord',
    `${collectionName}[${index}].${fieldPath.join('.')}: ${error.issues[0]?.message}`,
    {
      collectionName,
      index,
      problem: 'invalidField',
    },
  );
}

/** Validates the version and shape of a whole document, in batches that keep the UI responsive. */
export async function parseDocument(
  fields: Record<string, unknown>,
  onProgress: ProgressListener,
): Promise<BusinessDocument> {
  assertSupportedVersion(fields);
  const document = parseEmptyDocument(fields);
  const collections = getCollectionNames(document).map((name) => [name, fields[name] ?? []]);

  await processRecordBatches(
    { ...document, ...Object.fromEntries(collections) },
    (batch) => (document[batch.collectionName] as unknown[]).push(...parseRecords(batch)),
    onProgress,
  );
  return document;
}
