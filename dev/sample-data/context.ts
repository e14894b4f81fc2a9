import { addDays, toDateString, toDateTimeString } from '@/domain/dates';
import { memoizeByKey } from '@/domain/memoize';
import type { BusinessDocument } from '@/domain/schemas/document';

import type { Random } from './random';

/** The state of one generation. A dayOffset counts days from today and is negative in the past. */
export interface SampleContext {
  /** Under construction: the generators append to its collections. */
  document: BusinessDocument;
  random: Random;
  currentDateTime: string;
  getDate: (dayOffset: number) => string;
  /** An ISO instant on that day, or on yesterday when the day is later. */
  getPastInstant: (dayOffset: number) => string;
}

export function createSampleContext(
  document: BusinessDocument,
  random: Random,
  now: Date,
): SampleContext {
  const today = toDateString(now);
  const getCachedDate = memoizeByKey((dayOffset) => addDays(today, Number(dayOffset)));
  const getDate = (dayOffset: number) => getCachedDate(String(dayOffset));

  return {
    document,
    random,
    currentDateTime: toDateTimeString(now),
    getDate,
    getPastInstant: (dayOffset) => `${getDate(Math.min(dayOffset, -1))}T11:00:00.000Z`,
  };
}
