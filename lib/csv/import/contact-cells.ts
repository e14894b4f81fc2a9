import { getDigits } from '@/domain/text/phone-number';

export interface ParsedCell {
  values: string[];
  /** Text that is not a value, such as `call the office`. */
  remarks: string[];
}

const MIN_PHONE_DIGIT_COUNT = 6;
/** Google's `:::`, list punctuation, and the position before a label such as `Mobile:`. */
const PHONE_SEPARATOR_PATTERN =
  /:::|[;|\n]|,(?!\s*(?:x|ext))|\s(?:or|\/)\s|(?<=\d{4})\/(?=[\d(])|(?<=\d)\s(?=[a-z ]+:(?!:))/i;
/** The space between two whole 10-digit numbers. */
const ADJACENT_PHONES_PATTERN =
  /(?<=\d{3}\D{0,2}\d{3}\D?\d{4})\s(?=\D{0,20}1?\D?\d{3}\D{0,2}\d{3}\D?\d{4})/;
/** Nine digits exceed those of a date. A 7-digit number is recognized by its hyphen. */
const PHONE_OR_EMAIL_PATTERN = /\w@\w|(?:\d[\s().-]{0,2}){9}|\b\d{3}-\d{4}\b/;
/** Excel rewrites a long number as `5.55E+09`, which has lost its last digits. */
const SCIENTIFIC_NOTATION_PATTERN = /\de\+\d/i;
const EMAIL_PATTERN = /^[^@]+@[^@]+$/;

export function isPlaceholder(text: string): boolean {
  return /^(?:[-–—?.]*|n\/a|#n\/a|none|null)$/i.test(text);
}

export function hasPhoneOrEmail(text: string): boolean {
  return PHONE_OR_EMAIL_PATTERN.test(text);
}

/** Ignores email addresses, which parseEmailCell reads from the same cell. */
export function parsePhoneCell(cell: string): ParsedCell {
  const parsedCell: ParsedCell = { values: [], remarks: [] };
  const parts = (
    cell.includes('@') ? cell.replace(/(?<![^\s,;|/])[^\s,;|/]+@[^\s,;|/]+/g, '') : cell
  )
    .split(PHONE_SEPARATOR_PATTERN)
    .flatMap((part) => part.split(ADJACENT_PHONES_PATTERN));
  for (const part of parts) {
    const text = part.replace(/^[a-z ]+:/i, '').trim();
    if (isPlaceholder(text) || /\bfax\b/i.test(part)) continue;
    const isPhone =
      getDigits(text).length >= MIN_PHONE_DIGIT_COUNT && !SCIENTIFIC_NOTATION_PATTERN.test(text);
    if (isPhone) parsedCell.values.push(text.replace(/^(\d+)\.0$/, '$1'));
    else parsedCell.remarks.push(text);
  }
  return parsedCell;
}

export function parseEmailCell(cell: string): ParsedCell {
  const values = cell.split(/[\s,;:|/<>()"]+|\.$/).filter((word) => EMAIL_PATTERN.test(word));
  return { values, remarks: values.length > 0 || isPlaceholder(cell) ? [] : [cell] };
}
