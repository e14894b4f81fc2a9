import { calculateNetDeposit } from '../billing/balances';
import { getDatePart } from '../dates';
import { DomainError } from '../errors/domain-error';
import { getRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Job, JobStatus } from '../schemas/job';
import { replaceJobs, updateJob } from './job-changes';
import { assertNotInvoiced } from './job-locks';
import { getLaterVisits, type SeriesScope } from './job-series';

const ACTIVE_STATUSES: readonly JobStatus[] = ['scheduled', 'in_progress'];

/** True while the job occupies its truck and crew. */
export function isJobActive({ status }: Pick<Job, 'status'>): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function isJobBooked({ status }: Job): boolean {
  return status !== 'cancelled';
}

function assertJobStatus({ id, status }: Job, allowedStatuses: readonly JobStatus[]): void {
  if (allowedStatuses.includes(status)) return;
  throw new DomainError(
    'jobStatusConflict',
    `status (${status}) of job ${id} is not one of ${allowedStatuses.join(', ')}`,
    { status },
  );
}

function createTransition(
  fromStatuses: readonly JobStatus[],
  status: JobStatus,
): Rule<{ jobId: string }> {
  return (document, { jobId }) => {
    const job = getRecord(document.jobs, jobId);
    assertJobStatus(job, [...fromStatuses, status]);
    return updateJob(document, job, { status });
  };
}

export const startJob = createTransition(['scheduled'], 'in_progress');
export const completeJob = createTransition(['in_progress'], 'completed');
export const startAndCompleteJob = createTransition(ACTIVE_STATUSES, 'completed');

interface Cancellation {
  jobId: string;
  scope: SeriesScope;
}

export function getJobsToCancel({ jobs }: BusinessDocument, { jobId, scope }: Cancellation): Job[] {
  const job = getRecord(jobs, jobId);
  assertJobStatus(job, [...ACTIVE_STATUSES, 'cancelled']);
  const laterVisits = scope === 'following' ? getLaterVisits(jobs, job, 'scheduled') : [];
  return [job, ...laterVisits].filter(isJobActive);
}

function assertNoDeposit(document: BusinessDocument, job: Job): void {
  const amount = calculateNetDeposit(document, job.id);
  if (amount <= 0) return;
  throw new DomainError('jobHoldsDeposit', `net deposit (${amount}) of job ${job.id} is not 0`, {
    amount,
    date: getDatePart(job.start),
  });
}

/** Cancels every job in scope, or none when one of them holds a deposit. */
export const cancelJob: Rule<Cancellation> = (document, cancellation) => {
  const jobs = getJobsToCancel(document, cancellation);
  for (const job of jobs) assertNoDeposit(document, job);
  return replaceJobs(
    document,
    jobs.map((job) => ({ ...job, status: 'cancelled' })),
  );
};

/** Returns each job to the given active status, which reverses any transition until invoicing. */
export const reopenJobs: Rule<Pick<Job, 'id' | 'status'>[]> = (document, targets) => {
  const changedJobs = targets.flatMap(({ id, status }) => {
    const job = getRecord(document.jobs, id);
    assertNotInvoiced(job);
    assertJobStatus({ ...job, status }, ACTIVE_STATUSES);
    return job.status === status ? [] : { ...job, status };
  });
  return replaceJobs(document, changedJobs);
};
