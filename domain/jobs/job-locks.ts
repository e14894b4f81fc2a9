import { DomainError } from '../errors/domain-error';
import { getJobDeposits } from '../indexes';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';

export function assertNotInvoiced(job: Job): void {
  if (job.invoiceId === null) return;
  throw new DomainError('jobLockedByInvoice', `job ${job.id} has invoice ${job.invoiceId}`, {});
}

/** A quote, a deposit and an invoice each belong to the customer that the job has now. */
export function isJobCustomerLocked(document: BusinessDocument, job: Job): boolean {
  return (
    job.quoteId !== null ||
    job.invoiceId !== null ||
    getJobDeposits(document.payments, job.id).length > 0
  );
}

export function assertCustomerUnlocked(document: BusinessDocument, job: Job): void {
  if (!isJobCustomerLocked(document, job)) return;
  throw new DomainError('jobCustomerLocked', `job ${job.id} has a quote, deposit or invoice`, {});
}
