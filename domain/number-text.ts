import { memoizeByKey } from './memoize';

export type NumberTextProblem = 'notANumber' | 'negative' | 'tooManyDecimals' | 'tooLarge';
export type NumberTextResult = { value: number } | { problem: NumberTextProblem };

export const getNumberSymbols = memoizeByKey((locale) => {
  const sample = new Intl.NumberFormat(locale).format(1234567.5);
  const separators = sample.match(/[^\p{Nd}]/gu) ?? [];
  return {
    groupSeparator: separators[0],
    decimalMark: separators.at(-1) === ',' ? ',' : '.',
    usesLakhGrouping: /^\d\d\D\d\d\D/.test(sample),
  };
});

export function hasMinusSign(text: string): boolean {
  return /^[-−–]/.test(text);
}

/** Parses a quantity or rate: `.` and `,` are both decimal marks, and there is no grouping. */
export function parseDecimalText(text: string, maxDecimalCount: number): NumberTextResult {
  const trimmedText = text.trim();
  if (hasMinusSign(trimmedText)) return { problem: 'negative' };
  const match = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/.exec(trimmedText);
  if (!match) return { problem: 'notANumber' };
  const [, integerDigits = '', decimalDigits = ''] = match;
  if (decimalDigits.length > maxDecimalCount) return { problem: 'tooManyDecimals' };
  return { value: Number(`0${integerDigits}.${decimalDigits}`) };
}

/** Replaces the `.` of an ungrouped decimal string with the locale's decimal mark. */
export function localizeDecimalMark(decimalText: string, locale: string): string {
  return decimalText.replace('.', getNumberSymbols(locale).decimalMark);
}
