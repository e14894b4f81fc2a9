import { memoizeByKey } from '../memoize';
import { removeInvisibleMarks } from './invisible-marks';

export type NumberTextProblem = 'notANumber' | 'negative' | 'tooManyDecimals' | 'tooLarge';
export type NumberTextResult = { value: number } | { problem: NumberTextProblem };

export const getNumberSymbols = memoizeByKey((locale) => {
  const sample = normalizeNumberText(new Intl.NumberFormat(locale).format(1234567.5));
  const separators = sample.match(/[^\p{Nd}]/gu) ?? [];
  return {
    groupSeparator: separators[0],
    decimalMark: separators.at(-1) === ',' ? ',' : '.',
    usesLakhGrouping: /^\d\d\D\d\d\D/.test(sample),
  };
});

/** The Arabic-Indic, Persian and full-width digit ranges each start at a multiple of 16. */
const OTHER_DIGIT_PATTERN = /[٠-٩۰-۹０-９]/g;

/** Converts the digits and separators of other keyboards, and of pasted text, to ASCII. */
export function normalizeNumberText(text: string): string {
  return removeInvisibleMarks(text)
    .replace(OTHER_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫．]/g, '.')
    .replace(/[٬，]/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
}

export function hasMinusSign(text: string): boolean {
  return /^[-−–]/.test(text);
}

/** Parses a quantity or rate: `.` and `,` are both decimal marks, and there is no grouping. */
export function parseDecimalText(text: string, maxDecimalCount: number): NumberTextResult {
  const numberText = normalizeNumberText(text);
  if (hasMinusSign(numberText)) return { problem: 'negative' };
  const match = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/.exec(numberText);
  if (!match) return { problem: 'notANumber' };
  const [, integerDigits = '', decimalDigits = ''] = match;
  if (decimalDigits.length > maxDecimalCount) return { problem: 'tooManyDecimals' };
  return { value: Number(`0${integerDigits}.${decimalDigits}`) };
}

/** Replaces the `.` of an ungrouped decimal string with the locale's decimal mark. */
export function localizeDecimalMark(decimalText: string, locale: string): string {
  return decimalText.replace('.', getNumberSymbols(locale).decimalMark);
}
