import type { CollectionName } from '../backup/collections';
import type { NoDetails } from './common-errors';

export type RecordProblem =
  | 'invalidField'
  | 'duplicateId'
  | 'duplicateNumber'
  | 'missingReference'
  | 'invoiceLink'
  | 'totalMismatch'
  | 'paymentMismatch';

export interface BackupErrors {
  newerVersion: NoDetails;
  invalidDocument: NoDetails;
  /** index is zero-based. */
  invalidRecord: { collectionName: CollectionName; index: number; problem: RecordProblem };
  backupUnreadable: { fileName: string };
  backupTooLarge: { fileName: string };
  backupTruncated: { fileName: string };
  backupWrongFormat: { fileName: string };
  backupHeaderInvalid: { fileName: string };
  backupImageInvalid: { fileName: string };
  backupRecordsMissing: NoDetails;
  backupPhotosUnrelated: NoDetails;
  exportTooLarge: NoDetails;
  exportFailed: NoDetails;
  restoreFailed: NoDetails;
}
