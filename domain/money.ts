import Big from 'big.js';

import { MAX_AMOUNT } from '@/constants/limits';

import { getCurrencyDecimalCount } from './currencies';
import { memoizeByKey } from './memoize';
import {
  getNumberSymbols,
  hasMinusSign,
  normalizeNumberText,
  type NumberTextResult,
} from './text/number-text';

export interface MoneyFormat {
  currency: string;
  locale: string;
}

const getLocaleFormatters = memoizeByKey((locale) =>
  memoizeByKey((currency) => {
    const decimalCount = getCurrencyDecimalCount(currency);
    return new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  }),
);

export function formatAmount(amount: number, { currency, locale }: MoneyFormat): string {
  // Negating a zero amount gives -0, which Intl prints with a minus sign.
  const majorUnits = amount === 0 ? 0 : amount / 10 ** getCurrencyDecimalCount(currency);
  // The typographic minus sign is harder to overlook than the hyphen of Intl.
  return getLocaleFormatters(locale)(currency).format(majorUnits).replace('-', '−');
}

/** Returns major units with a `.` and no grouping or symbol, such as `1250.00`. */
export function toDecimalString(amount: number, currency: string): string {
  const decimalCount = getCurrencyDecimalCount(currency);
  return new Big(amount).div(10 ** decimalCount).toFixed(decimalCount);
}

export function getCurrencySymbol(format: MoneyFormat): string {
  return formatAmount(0, format)
    .replace(/\p{Nd}(?:.\p{Nd}+)?/u, '')
    .trim();
}

/** `$`, `US$` or `R$`. A cent sign is excluded, because `50¢` is not 50 major units. */
const CURRENCY_SIGN_PATTERN = /^[A-Z]{0,2}(?![¢￠])\p{Sc}|(?![¢￠])\p{Sc}$/u;

function removeCurrencySymbols(text: string, format: MoneyFormat): string {
  const symbol = normalizeNumberText(getCurrencySymbol(format)).toUpperCase();
  let numberText = text.toUpperCase();
  for (const affix of [format.currency, symbol, symbol.replace(/\.$/, '')]) {
    if (numberText.startsWith(affix)) numberText = numberText.slice(affix.length).trim();
    else if (numberText.endsWith(affix)) numberText = numberText.slice(0, -affix.length).trim();
  }
  return numberText.replace(CURRENCY_SIGN_PATTERN, '').trim();
}

function splitAtDecimalMark(text: string, locale: string): [string, string] {
  const [, head, separator, tail] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (head === undefined || separator === undefined || tail === undefined) return [text, ''];
  const isRepeated = head.includes(separator);
  const isSingleGroupSeparator =
    /^\d+$/.test(head) &&
    tail.length === 3 &&
    separator === getNumberSymbols(locale).groupSeparator;
  return isRepeated || isSingleGroupSeparator ? [text, ''] : [head, tail];
}

function isGroupedCorrectly(integerText: string, locale: string): boolean {
  return (
    /^\d*$/.test(integerText) ||
    /^[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*$/.test(integerText) ||
    (getNumberSymbols(locale).usesLakhGrouping && /^[1-9]\d?(?:,\d\d)+,\d{3}$/.test(integerText))
  );
}

/** Parses typed text to minor units without rounding, or names the reason that it cannot. */
export function parseAmountText(text: string, format: MoneyFormat): NumberTextResult {
  const numberText = removeCurrencySymbols(normalizeNumberText(text), format);
  if (hasMinusSign(numberText)) return { problem: 'negative' };

  const [integerText, decimalDigits] = splitAtDecimalMark(numberText, format.locale);
  if (!/\d/.test(numberText) || !isGroupedCorrectly(integerText, format.locale)) {
    return { problem: 'notANumber' };
  }
  const decimalCount = getCurrencyDecimalCount(format.currency);
  if (decimalDigits.length > decimalCount) return { problem: 'tooManyDecimals' };

  const value = Number(integerText.replace(/\D/g, '') + decimalDigits.padEnd(decimalCount, '0'));
  return value > MAX_AMOUNT ? { problem: 'tooLarge' } : { value };
}

export function parseAmount(text: string, format: MoneyFormat): number | null {
  const result = parseAmountText(text, format);
  return 'value' in result ? result.value : null;
}
