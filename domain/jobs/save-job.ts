import { getDatePart, getTimePart } from '../dates';
import { DomainError } from '../errors/domain-error';
import { markQuoteConverted } from '../quotes/quote-status';
import { getChangedFields } from '../record-changes';
import { assertRecordExists, findRecord, getRecord } from '../records';
import type { Rule, RuleContext } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Job, SeriesInterval } from '../schemas/job';
import { assertValidPricing } from '../totals';
import { replaceJobs, updateJob } from './job-changes';
import type { JobInput } from './job-input';
import { assertCustomerUnlocked, assertNotInvoiced } from './job-locks';
import { getPricingFields } from './job-pricing';
import { getLaterVisits, getMovedVisitStart, getVisitDates, type SeriesScope } from './job-series';

type JobFields = Omit<JobInput, 'date' | 'time' | 'repeat' | 'visitCount'> & { start: string };

function createScheduledJob(fields: JobFields & Partial<Job>): Job {
  return {
    seriesId: null,
    ...fields,
    status: 'scheduled',
    notificationId: null,
    invoiceId: null,
    photos: [],
    printsPhotos: false,
  };
}

function addJob(document: BusinessDocument, fields: JobFields, context: RuleContext) {
  const nextDocument = { ...document, jobs: [...document.jobs, createScheduledJob(fields)] };
  if (fields.quoteId === null) return nextDocument;
  const { number, customerId } = getRecord(document.quotes, fields.quoteId);
  if (customerId !== fields.customerId) {
    const message = `customerId (${fields.customerId}) differs from that of quote ${number}`;
    throw new DomainError('jobCustomerLocked', message, {});
  }
  return markQuoteConverted(nextDocument, { quoteId: fields.quoteId, jobId: fields.id }, context);
}

/** Later visits receive only the fields that changed, so their own edits are kept. */
function editJob(document: BusinessDocument, job: Job, fields: JobFields, scope: SeriesScope) {
  const changes = getChangedFields(job, fields);
  if (Object.keys(changes).length === 0) return document;

  const pricing = getPricingFields(fields);
  const isPricingChanged = Object.keys(pricing).some((name) => name in changes);
  const laterVisits = scope === 'following' ? getLaterVisits(document.jobs, job, 'scheduled') : [];
  if (isPricingChanged) assertNotInvoiced(job);
  if (changes.customerId) {
    for (const visit of [job, ...laterVisits]) assertCustomerUnlocked(document, visit);
  }

  const changedVisits = laterVisits.map((visit) => ({
    ...visit,
    ...changes,
    ...(isPricingChanged && pricing),
    start: getMovedVisitStart(visit, job.start, fields.start),
  }));
  return replaceJobs(document, [{ ...job, ...changes }, ...changedVisits]);
}

/** A quote converts to one job, so only the first visit refers to it. */
function startSeries(
  document: BusinessDocument,
  firstVisit: Job,
  { interval, visitCount }: { interval: SeriesInterval; visitCount: number },
  { createId }: RuleContext,
) {
  const series = { seriesId: createId(), seriesInterval: interval };
  const [, ...laterDates] = getVisitDates(getDatePart(firstVisit.start), interval, visitCount);
  const laterVisits = laterDates.map((date) =>
    createScheduledJob({
      ...firstVisit,
      ...series,
      id: createId(),
      quoteId: null,
      start: `${date}T${getTimePart(firstVisit.start)}`,
    }),
  );
  const { jobs } = updateJob(document, firstVisit, series);
  return { ...document, jobs: [...jobs, ...laterVisits] };
}

/** Adds or edits a job. repeat is ignored for a job that is already part of a series. */
export const saveJob: Rule<JobInput & { scope?: SeriesScope }> = (document, input, context) => {
  const { date, time, repeat, visitCount, scope = 'single', ...otherFields } = input;
  const fields = { ...otherFields, start: `${date}T${time}` };
  assertRecordExists(document.customers, fields.customerId);
  assertValidPricing(fields);

  const job = findRecord(document.jobs, fields.id);
  const nextDocument = job
    ? editJob(document, job, fields, scope)
    : addJob(document, fields, context);
  if (repeat === 'none' || job?.seriesId) return nextDocument;
  const firstVisit = getRecord(nextDocument.jobs, fields.id);
  return startSeries(nextDocument, firstVisit, { interval: repeat, visitCount }, context);
};
