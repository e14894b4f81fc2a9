import type { RecordProblem } from '../errors/backup-errors';
import { DomainError } from '../errors/domain-error';
import type { BusinessDocument } from '../schemas/document';
import type { CollectionName } from './collections';
import { PROBLEM_FINDERS } from './record-problems';

/** Returns an assertion to call once for each record of document, which must be schema-valid. */
export function createRecordChecker(document: BusinessDocument) {
  const seenKeys = new Set<string>();

  function isRepeated(key: string): boolean {
    const wasSeen = seenKeys.has(key);
    seenKeys.add(key);
    return wasSeen;
  }

  function findProblem<Name extends CollectionName>(
    name: Name,
    record: BusinessDocument[Name][number],
  ): RecordProblem | undefined {
    if (isRepeated(`${name}.id:${record.id}`)) return 'duplicateId';
    if ('number' in record && isRepeated(`${name}.number:${record.number}`))
      return 'duplicateNumber';
    return PROBLEM_FINDERS[name]?.(record, document);
  }

  return function assertConsistentRecord(collectionName: CollectionName, index: number): void {
    const record = document[collectionName][index];
    const problem = record && findProblem(collectionName, record);
    if (!problem) return;
    throw new DomainError(
      'invalidRecord',
      `${collectionName}[${index}] (id ${record.id}) has problem ${problem}`,
      { collectionName, index, problem },
    );
  };
}
