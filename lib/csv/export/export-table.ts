import type { DateRange } from '@/domain/dates';
import type { BusinessDocument } from '@/domain/schemas/document';

/** An amount is in minor units. Null is an empty cell. */
export type ExportCell = string | number | { amount: number } | null;

export interface ExportTable {
  headers: string[];
  rowCount: number;
  /** Cells are computed on demand, so that writing them can yield. */
  listRows: () => (() => ExportCell[])[];
}

export interface ExportQuery {
  document: BusinessDocument;
  range: DateRange;
  today: string;
}

/** Rows that are cheaper to count than to list. The export screen only counts them. */
interface LazyRows<Row> {
  length: number;
  listRows: () => Row[];
}

/** columns maps each header to the function that reads its cell, in column order. */
export function createExportTable<Row>(
  rows: Row[] | LazyRows<Row>,
  columns: Record<string, (row: Row) => ExportCell>,
): ExportTable {
  const cellReaders = Object.values(columns);
  const listRows = () => (Array.isArray(rows) ? rows : rows.listRows());
  return {
    headers: Object.keys(columns),
    rowCount: rows.length,
    listRows: () => listRows().map((row) => () => cellReaders.map((readCell) => readCell(row))),
  };
}
