import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { DEFAULT_CURRENCY } from '@/constants/defaults';
import { isCurrencyCode } from '@/domain/currencies';

import type { Region } from '../region';

/** The regions for which CLDR's paperSize is US-Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function readRegion(): Region {
  const [{ languageTag, currencyCode, regionCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();

  return {
    locale: languageTag,
    currency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : DEFAULT_CURRENCY,
    firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    uses24HourClock: uses24hourClock ?? false,
    paperSize: LETTER_REGION_CODES.includes(regionCode ?? 'US') ? 'letter' : 'a4',
  };
}
