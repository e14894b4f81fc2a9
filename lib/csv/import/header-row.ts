import { detectColumnMapping, hasNameColumn, isDataText } from './column-mapping';

/** Reports put a few title rows above the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Exceeds the number of fields, so a row with a name column outranks any row without one. */
const NAME_COLUMN_SCORE = 100;

export function scoreHeaderRow(cells: readonly string[]): number {
  const columnMapping = detectColumnMapping(cells);
  const fieldCount = new Set(columnMapping.filter(Boolean)).size;
  return fieldCount + (hasNameColumn(columnMapping) ? NAME_COLUMN_SCORE : 0);
}

/** Returns -1 when the file starts with data. */
export function findHeaderIndex(rows: readonly (readonly string[])[]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow);
  const bestScore = Math.max(...scores);
  if (bestScore > 0) return scores.indexOf(bestScore);
  return rows[0]?.some(isDataText) ? -1 : 0;
}
