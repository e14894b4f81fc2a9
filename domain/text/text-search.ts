import { memoizeByIdentity } from '../memoize';

/** Letters that Unicode decomposition leaves whole, and typographic apostrophes. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Removes case and accents. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (/^[ -~]*$/.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđıßæœ’]/g, (character) => REPLACEMENTS[character] ?? character);
}

/** Returns a predicate that accepts a normalized text containing every word of query. */
export function createTextMatcher(query: string): (normalizedText: string) => boolean {
  const [firstWord = '', ...otherWords] = normalizeText(query).split(/\s+/).filter(Boolean);
  // Most queries have one word, and a loop for each text would double their time.
  if (otherWords.length === 0) return (text) => text.includes(firstWord);
  return (text) => text.includes(firstWord) && otherWords.every((word) => text.includes(word));
}

/** Runs search once for the indexes that it caches. A digit is matched against all of them. */
export function buildSearchIndexes(search: (query: string) => unknown): void {
  search('0');
}

export const getNormalizedName = memoizeByIdentity((record: { name: string }) =>
  normalizeText(record.name),
);
