import { detectColumnMapping, hasNameColumn, isDataText } from './column-mapping';
import { hasPhoneOrEmail } from './contact-cells';

/** Reports put a few title rows above the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Exceeds the number of fields, so a row with a name column outranks any row without one. */
const NAME_COLUMN_SCORE = 100;

/** Data such as `Homeowner` and `Kansas City` reads like headers, so a row of data scores 0. */
export function scoreHeaderRow(cells: readonly string[]): number {
  if (cells.some(hasPhoneOrEmail)) return 0;
  const columnMapping = detectColumnMapping(cells);
  const fieldCount = new Set(columnMapping.filter(Boolean)).size;
  return fieldCount + (hasNameColumn(columnMapping) ? NAME_COLUMN_SCORE : 0);
}

/** Returns -1 when the file starts with data. */
export function findHeaderIndex(rows: readonly (readonly string[])[]): number {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = firstRows.map(scoreHeaderRow);
  const bestScore = Math.max(...scores);
  // With no known header, the first row is one only when it looks unlike the rows of data.
  if (bestScore === 0) return firstRows.findIndex((cells) => cells.some(isDataText)) > 0 ? 0 : -1;

  const bestIndex = scores.indexOf(bestScore);
  const hasNameAndOtherColumn = bestScore > NAME_COLUMN_SCORE + 1;
  const followsData = firstRows
    .slice(0, bestIndex)
    .some((cells) => cells.filter(Boolean).length > 1 && cells.some(hasPhoneOrEmail));
  return followsData && !hasNameAndOtherColumn ? -1 : bestIndex;
}
