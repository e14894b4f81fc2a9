import Papa from 'papaparse';

import { type MoneyFormat, toDecimalString } from '@/domain/money';
import { getNumberSymbols, localizeDecimalMark } from '@/domain/text/number-text';
import type { ProgressListener } from '@/lib/yield-to-ui';
import type { FileDirectory } from '@/services/files';

import { processItems } from '../../batches';
import type { ExportCell, ExportTable } from './export-table';

/** Excel reads UTF-8 only after this mark. It is written as bytes, which no bridge can strip. */
const BYTE_ORDER_MARK_BASE64 = '77u/';
/** Text that a spreadsheet would run as a formula. A negative number is not such text. */
const FORMULA_PATTERN = /^(?!-\d+(?:[.,]\d+)?$)[=+\-@\t\r]/;

interface WriteOptions {
  directory: FileDirectory;
  format: MoneyFormat;
  onProgress?: ProgressListener;
}

function formatCell(cell: ExportCell, { currency, locale }: MoneyFormat): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return cell;
  const text = typeof cell === 'number' ? String(cell) : toDecimalString(cell.amount, currency);
  return localizeDecimalMark(text, locale);
}

export async function writeCsvFile(
  fileName: string,
  { headers, listRows }: ExportTable,
  { directory, format, onProgress }: WriteOptions,
): Promise<void> {
  // Where the decimal mark is a comma, Excel splits columns at semicolons.
  const delimiter = getNumberSymbols(format.locale).decimalMark === ',' ? ';' : ',';
  const formatLine = (cells: ExportCell[]) =>
    Papa.unparse([cells.map((cell) => formatCell(cell, format))], {
      delimiter,
      escapeFormulae: FORMULA_PATTERN,
    });

  const lines = [formatLine(headers)];
  await processItems(listRows(), (getCells) => lines.push(formatLine(getCells())), onProgress);
  await directory.writeBase64(fileName, BYTE_ORDER_MARK_BASE64);
  await directory.writeText(fileName, `${lines.join('\r\n')}\r\n`, { append: true });
}
