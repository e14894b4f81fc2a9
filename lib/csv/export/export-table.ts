import type { DateRange } from '@/domain/dates';
import type { BusinessDocument } from '@/domain/schemas/document';

/** An amount is in minor units. Null is an empty cell. */
export type ExportCell = string | number | { amount: number } | null;

export interface ExportTable {
  headers: string[];
  /** Cells are computed on demand, so that counting rows is cheap and writing them can yield. */
  rows: (() => ExportCell[])[];
}

export interface ExportQuery {
  document: BusinessDocument;
  range: DateRange;
  today: string;
}

/** columns maps each header to the function that reads its cell, in column order. */
export function createExportTable<Row>(
  rows: readonly Row[],
  columns: Record<string, (row: Row) => ExportCell>,
): ExportTable {
  const cellReaders = Object.values(columns);
  return {
    headers: Object.keys(columns),
    rows: rows.map((row) => () => cellReaders.map((readCell) => readCell(row))),
  };
}
