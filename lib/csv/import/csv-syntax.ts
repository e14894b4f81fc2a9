import Papa from 'papaparse';

import { HEADER_SEARCH_ROW_COUNT, scoreHeaderRow } from './header-row';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;

/** papaparse's own guess counts title rows, so the delimiter that reveals a header is preferred. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const config = { newline: '\n', skipEmptyLines: 'greedy' } as const;
  const guessedDelimiter = Papa.parse(sample, config).meta.delimiter;
  const delimiters = [guessedDelimiter, ...DELIMITERS];
  const scores = delimiters.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { ...config, delimiter });
    return Math.max(0, ...data.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow));
  });
  return delimiters[scores.indexOf(Math.max(...scores))] ?? guessedDelimiter;
}

/** papaparse reads a quote that follows a space as text, which would split `a, "b, c"` wrongly. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCellPattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCellPattern, '$1$2');
}

/** Returns the delimiter, and the text with `\n` line ends and without Excel's `sep=` line. */
export function normalizeCsvSyntax(decodedText: string): { text: string; delimiter: string } {
  const lines = decodedText.replace(/\r\n?/g, '\n');
  const [separatorLine = '', declaredDelimiter] = /^"?sep=([,;\t|:~]).*\n?/i.exec(lines) ?? [];
  const text = lines.slice(separatorLine.length);
  const delimiter = declaredDelimiter ?? detectDelimiter(text);
  return { text: removeSpacesBeforeQuotes(text, delimiter), delimiter };
}
