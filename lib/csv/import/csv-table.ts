import Papa from 'papaparse';

import { MAX_CSV_BYTES, MAX_CSV_ROW_COUNT } from '@/constants/limits';
import { DomainError } from '@/domain/errors/domain-error';
import { removeInvisibleMarks } from '@/domain/text/invisible-marks';
import { decodeText } from '@/lib/decode-text';
import { type ProgressListener, yieldToUi } from '@/lib/yield-to-ui';

import { normalizeCsvSyntax } from './csv-syntax';
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './header-row';

export interface CsvRow {
  /** The number that a spreadsheet shows for this row. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** Empty strings when the file has no header row. */
  headers: string[];
  /** The rows below the header that are not empty. */
  rows: CsvRow[];
}

const CHUNK_LENGTH = 128 * 1024;
/** The signatures of ZIP (.xlsx, .numbers) and of OLE (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Binary formats have a NUL in their first bytes. A later NUL is a stray character in a cell. */
const OTHER_FORMAT_PATTERN = /^(%PDF|BEGIN:VCARD|<(!doctype|html|table|\?xml)|[^\0]{0,16}\0)/i;

export function assertCsvSize(byteCount: number): void {
  if (byteCount > MAX_CSV_BYTES) {
    throw new DomainError('csvTooLarge', `byteCount (${byteCount}) exceeds ${MAX_CSV_BYTES}`, {});
  }
}

function decodeCsv(bytes: Uint8Array): string {
  assertCsvSize(bytes.length);
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    throw new DomainError('csvIsWorkbook', 'file is an .xlsx or .xls workbook, not CSV', {});
  }
  const text = decodeText(bytes);
  if (OTHER_FORMAT_PATTERN.test(text)) {
    throw new DomainError('csvIsNotText', 'file is binary, PDF, vCard or markup, not CSV', {});
  }
  return removeInvisibleMarks(text.replaceAll('\0', ''));
}

/** Removes the `="07601"` and `'+1555` wrappers that keep a value as text in a spreadsheet. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  if (text[0] === '=') return text.replace(/^="(.*)"$/, '$1').trim();
  return text[0] === "'" ? text.replace(/^'(?=[-+=@(\d])/, '') : text;
}

function parseRows(decodedText: string, onProgress?: ProgressListener): Promise<CsvRow[]> {
  const { text, delimiter } = normalizeCsvSyntax(decodedText);
  const rows: CsvRow[] = [];
  let rowNumber = 0;

  return new Promise((resolve, reject) => {
    function addChunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
      // An error beyond data belongs to the partial last row, which the next chunk parses again.
      const error = errors.find(({ row = 0 }) => row < data.length);
      if (error) {
        const details = { rowNumber: rowNumber + (error.row ?? 0) + 1 };
        const message = `row ${details.rowNumber}: ${error.message}`;
        reject(new DomainError('csvInvalidQuotes', message, details));
        return parser.abort();
      }
      for (const rawCells of data) {
        const cells = rawCells.map(cleanCell);
        rowNumber++;
        if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      }
      if (rows.length > MAX_CSV_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) return parser.abort();
      onProgress?.(meta.cursor / text.length);
      parser.pause();
      void yieldToUi().then(() => parser.resume());
    }

    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: addChunk,
      complete: () => resolve(rows),
    });
  });
}

export async function readCsvTable(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<CsvTable> {
  const allRows = await parseRows(decodeCsv(bytes), onProgress);
  if (!allRows[0]) throw new DomainError('csvIsEmpty', 'file is empty', {});

  const headerIndex = findHeaderIndex(allRows.map(({ cells }) => cells));
  const rows = allRows.slice(headerIndex + 1);
  if (rows.length > MAX_CSV_ROW_COUNT) {
    throw new DomainError('csvTooManyRows', `rowCount exceeds ${MAX_CSV_ROW_COUNT}`, {});
  }
  return { headers: allRows[headerIndex]?.cells ?? allRows[0].cells.map(() => ''), rows };
}
