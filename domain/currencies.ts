import { data as currencies } from 'currency-codes';

const decimalCountByCode = new Map(currencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return decimalCountByCode.has(code);
}

/** Reads ISO 4217, because the Intl data of iOS, Android and Node disagree on this value. */
export function getCurrencyDecimalCount(code: string): number {
  const decimalCount = decimalCountByCode.get(code);
  if (decimalCount === undefined) throw new RangeError(`currency (${code}) is not in ISO 4217`);
  return decimalCount;
}

export function listCurrencies(): { code: string; name: string }[] {
  return currencies.map(({ code, currency }) => ({ code, name: currency }));
}
