import { MAX_CSV_BYTES, MAX_CSV_ROW_COUNT } from '@/constants/limits';
import type { CsvErrors } from '@/domain/errors/csv-errors';

import { formatByteCount } from '../byte-count';
import type { MessageTable } from './message-table';

export const MISSING_NAME_COLUMN_MESSAGE =
  'Tap that column and choose Name, or add a “Name” heading to the file and choose it again.';

export const csvMessages: MessageTable<CsvErrors> = {
  csvTooLarge: () =>
    `This file is over ${formatByteCount(MAX_CSV_BYTES)}. Split it into smaller files and import them one at a time.`,
  csvTooManyRows: (_details, { locale }) =>
    `This file has more than ${new Intl.NumberFormat(locale).format(MAX_CSV_ROW_COUNT)} rows. Split it into smaller files and import them one at a time.`,
  csvIsWorkbook: () =>
    'This looks like an Excel or Numbers workbook. Open it, save or export it as CSV, then choose that file.',
  csvIsNotText: () => 'This isn’t a CSV file. Export your customers as CSV, then choose that file.',
  csvIsEmpty: () => 'This file is empty. Export your customers again, then choose the new file.',
  csvInvalidQuotes: ({ rowNumber }) =>
    `Row ${rowNumber} has a quotation mark (") out of place. Remove it, save the file and choose it again.`,
  csvMissingNameColumn: () => MISSING_NAME_COLUMN_MESSAGE,
};
