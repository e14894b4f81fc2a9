import { findRecord, getRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Pricing } from '../schemas/fields';
import type { Job } from '../schemas/job';
import { assertValidPricing } from '../totals';
import { updateJob } from './job-changes';
import { assertNotInvoiced } from './job-locks';

/** An invoice can be edited after it is created, so its pricing supersedes that of the job. */
export function getJobPricing(document: BusinessDocument, job: Job): Pricing {
  return findRecord(document.invoices, job.invoiceId) ?? job;
}

/** These fields are only valid together, so they are always copied together. */
export function getPricingFields({
  lines,
  discount,
  taxRatePct,
  taxExempt,
}: Pricing & Pick<Job, 'taxExempt'>) {
  return { lines, discount, taxRatePct, taxExempt };
}

export const saveJobPricing: Rule<{ jobId: string } & Pricing> = (
  document,
  { jobId, lines, discount, taxRatePct },
) => {
  const job = getRecord(document.jobs, jobId);
  const pricing = { lines, discount, taxRatePct };
  assertNotInvoiced(job);
  assertValidPricing(pricing);
  return updateJob(document, job, pricing);
};
