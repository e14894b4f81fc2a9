import { createEmptyDocument } from '@/domain/empty-document';
import { getPriceList } from '@/domain/pricing/suggested-price-list';
import type { BusinessDocument } from '@/domain/schemas/document';
import { compareByDate } from '@/domain/sorting';

import { addFleet, createSampleProfile } from './sample-data/business';
import { createSampleContext } from './sample-data/context';
import { addExpenses } from './sample-data/expenses';
import { addJobsWithRecords } from './sample-data/job-records';
import { addRecentQuotes, assignQuoteNumbers } from './sample-data/quotes';
import { createRandom } from './sample-data/random';
import { calculateFleetScale } from './sample-data/schedule';

interface SampleOptions {
  jobCount: number;
  seed: number;
  now: Date;
}

/** Creates the records of a business with exactly jobCount jobs. Equal options give equal results. */
export function createSampleDocument({ jobCount, seed, now }: SampleOptions): BusinessDocument {
  const random = createRandom(seed);
  const document = createEmptyDocument(createSampleProfile());
  const context = createSampleContext(document, random, now);

  document.priceList = getPriceList(document);
  addFleet(context, calculateFleetScale(jobCount).truckCount);
  if (jobCount === 0) return document;

  addJobsWithRecords(context, jobCount);
  addRecentQuotes(context);
  assignQuoteNumbers(context);
  addExpenses(context);
  // The app appends records as they are entered, so a real collection is in date order.
  document.payments.sort(compareByDate);
  return document;
}
