import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Pricing } from '../schemas/fields';
import type { Job } from '../schemas/job';

/** An invoice can be edited after it is created, so its pricing supersedes that of the job. */
export function getJobPricing(document: BusinessDocument, job: Job): Pricing {
  return findRecord(document.invoices, job.invoiceId) ?? job;
}
