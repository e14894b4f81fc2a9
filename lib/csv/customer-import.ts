import type { ImportedCustomer } from '@/domain/customers/customer-import';
import { DomainError } from '@/domain/errors/domain-error';
import { type ProgressListener, scaleProgress } from '@/lib/yield-to-ui';

import { processItems } from '../batches';
import { type ColumnMapping, detectColumnMapping, hasNameColumn } from './import/column-mapping';
import { type CsvTable, readCsvTable } from './import/csv-table';
import { createRowGrouper, mergeRows } from './import/customer-merger';
import { createRowReader } from './import/row-reader';
import { findLengthSkipReason, findRowSkipReason, type SkipReason } from './import/skip-reasons';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The start of the row's text. */
  excerpt: string;
}

/** A further row of the customer that first appears at firstRowNumber. */
export interface MergedRow {
  rowNumber: number;
  firstRowNumber: number;
  name: string;
}

export interface ParsedCustomers {
  customers: ImportedCustomer[];
  skippedRows: SkippedRow[];
  mergedRows: MergedRow[];
}

const EXCERPT_LENGTH = 80;

export async function extractCustomers(
  { headers, rows }: CsvTable,
  columnMapping: ColumnMapping,
  onProgress: ProgressListener,
): Promise<ParsedCustomers> {
  if (!hasNameColumn(columnMapping)) {
    const message = `no name column among headers (${headers.join(', ').slice(0, EXCERPT_LENGTH)})`;
    throw new DomainError('csvMissingNameColumn', message, {});
  }
  const readRow = createRowReader(headers, columnMapping);
  const grouper = createRowGrouper();
  const result: ParsedCustomers = { customers: [], skippedRows: [], mergedRows: [] };

  function skipRow(rowNumber: number, reason: SkipReason, text: string) {
    result.skippedRows.push({ rowNumber, reason, excerpt: text.slice(0, EXCERPT_LENGTH) });
  }

  await processItems(
    rows,
    ({ rowNumber, cells }) => {
      const values = readRow(cells);
      const reason = findRowSkipReason(cells, headers, values);
      if (reason) skipRow(rowNumber, reason, cells.filter(Boolean).join(', '));
      else grouper.addRow({ rowNumber, ...values });
    },
    scaleProgress(onProgress, 0, 2),
  );

  await processItems(
    grouper.listGroups(),
    (group) => {
      const { name, rowNumber: firstRowNumber } = group[0];
      const customer = mergeRows(name, group);
      const reason = findLengthSkipReason(customer);
      if (reason) {
        for (const { rowNumber } of group) skipRow(rowNumber, reason, name);
        return;
      }
      result.customers.push(customer);
      for (const { rowNumber } of group.slice(1)) {
        result.mergedRows.push({ rowNumber, firstRowNumber, name });
      }
    },
    scaleProgress(onProgress, 1, 2),
  );

  result.skippedRows.sort((left, right) => left.rowNumber - right.rowNumber);
  return result;
}

/** Rejects with a DomainError. columnMapping defaults to the meaning of the file's headers. */
export async function parseCustomerCsv(
  bytes: Uint8Array,
  columnMapping?: ColumnMapping,
): Promise<ParsedCustomers> {
  const table = await readCsvTable(bytes);
  return extractCustomers(
    table,
    columnMapping ?? detectColumnMapping(table.headers),
    () => undefined,
  );
}
