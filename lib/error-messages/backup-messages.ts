import { MAX_BACKUP_FILE_BYTES } from '@/constants/limits';
import type { CollectionName } from '@/domain/backup/collections';
import type { BackupErrors, RecordProblem } from '@/domain/errors/backup-errors';

import { formatByteCount } from '../byte-count';
import type { MessageTable } from './message-table';

const RECORD_LABELS: Record<CollectionName, string> = {
  customers: 'Customer',
  crewMembers: 'Crew member',
  trucks: 'Truck',
  quotes: 'Quote',
  jobs: 'Job',
  invoices: 'Invoice',
  payments: 'Payment',
  haulItems: 'Item',
  refunds: 'Refund',
  expenses: 'Expense',
};

const PROBLEM_TEXTS: Record<RecordProblem, string> = {
  invalidField: 'has a missing or invalid value',
  duplicateId: 'appears twice',
  duplicateNumber: 'has the same number as an earlier one',
  missingReference: 'belongs with a record that is missing',
  invoiceLink: 'has a job and an invoice that don’t match',
  totalMismatch: 'has amounts that don’t add up',
  paymentMismatch: 'doesn’t agree with its payments',
};

const SIZE_LIMIT = formatByteCount(MAX_BACKUP_FILE_BYTES);

export const backupMessages: MessageTable<BackupErrors> = {
  newerVersion: () => 'This was saved by a newer version of Clearload. Update the app to open it.',
  invalidDocument: () =>
    'The business profile, price book or a list of records is missing or damaged.',
  invalidRecord: ({ collectionName, index, problem }) =>
    `${RECORD_LABELS[collectionName]} ${index + 1} in the file ${PROBLEM_TEXTS[problem]}.`,
  backupUnreadable: ({ fileName }) =>
    `“${fileName}” couldn’t be opened. Download it to this phone, then try again.`,
  backupTooLarge: ({ fileName }) => `“${fileName}” is larger than the ${SIZE_LIMIT} limit.`,
  backupTruncated: ({ fileName }) => `“${fileName}” is cut short or damaged. Try another copy.`,
  backupWrongFormat: ({ fileName }) => `“${fileName}” isn’t a Clearload backup.`,
  backupHeaderInvalid: ({ fileName }) =>
    `The date, version or photo list of “${fileName}” is missing or invalid.`,
  backupImageInvalid: ({ fileName }) => `“${fileName}” has a damaged photo. Try another copy.`,
  backupRecordsMissing: () =>
    'Only photo files were chosen. Also choose the file whose name starts with “Clearload-backup”.',
  backupPhotosUnrelated: () => 'None of these photos belongs to a record on this phone.',
  exportTooLarge: () =>
    `Your records are larger than the ${SIZE_LIMIT} that one backup file can hold. Export them as spreadsheets instead.`,
  exportFailed: () =>
    'Could not export the backup. Check that your phone has free space, then try again.',
  restoreFailed: () => 'That copy couldn’t be read. Nothing has changed.',
};
