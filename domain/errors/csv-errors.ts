import type { NoDetails } from './common-errors';

export interface CsvErrors {
  csvTooLarge: NoDetails;
  csvTooManyRows: NoDetails;
  csvIsWorkbook: NoDetails;
  csvIsNotText: NoDetails;
  csvIsEmpty: NoDetails;
  csvInvalidQuotes: { rowNumber: number };
  csvMissingNameColumn: NoDetails;
}
