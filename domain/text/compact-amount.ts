import { getCurrencyDecimalCount } from '../currencies';
import type { MoneyFormat } from '../money';
import { localizeDecimalMark } from './number-text';

const SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** A chart label such as `21.3k`. Hermes on iOS has no compact notation. */
export function formatCompactAmount(amount: number, { currency, locale }: MoneyFormat): string {
  let value = amount / 10 ** getCurrencyDecimalCount(currency);
  let suffixIndex = 0;
  while (Math.abs(value) >= 999.5) {
    value /= 1000;
    suffixIndex++;
  }
  const decimalCount = suffixIndex > 0 && Math.abs(value) < 99.95 ? 1 : 0;
  return localizeDecimalMark(value.toFixed(decimalCount), locale) + SUFFIXES[suffixIndex];
}
