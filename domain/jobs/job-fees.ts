import Big from 'big.js';

import { calculateNetDeposit } from '../billing/balances';
import { getRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { LineItem, Pricing } from '../schemas/fields';
import type { Job } from '../schemas/job';
import { calculateTotals } from '../totals';
import { saveJobPricing } from './job-pricing';
import { reopenJobs, startAndCompleteJob } from './job-status';

export const FEE_DESCRIPTIONS = { trip: 'Trip fee', cancellation: 'Cancellation fee' };
export type FeeKind = keyof typeof FEE_DESCRIPTIONS;

export function isFeeLine({ description }: LineItem): boolean {
  return Object.values(FEE_DESCRIPTIONS).includes(description);
}

function createFeePricing(job: Job, kind: FeeKind, amount: number): Pricing {
  const line = { description: FEE_DESCRIPTIONS[kind], qty: 1, unit: 'each', unitPrice: amount };
  return { lines: [line], discount: 0, taxRatePct: job.taxRatePct };
}

/** balance is negative when deposit exceeds the total. */
export function calculateFeeTotals(job: Job, kind: FeeKind, amount: number, deposit: number) {
  const { tax, total } = calculateTotals(createFeePricing(job, kind, amount));
  return { tax, total, balance: total - deposit };
}

/** The last trip fee charged, or the largest cancellation fee that the deposit covers with tax. */
export function suggestFeeAmount(document: BusinessDocument, job: Job, kind: FeeKind) {
  if (kind === 'trip') {
    const lastFeeJob = document.jobs.findLast(
      ({ lines }) => lines[0]?.description === FEE_DESCRIPTIONS.trip,
    );
    return lastFeeJob?.lines[0]?.unitPrice;
  }
  const deposit = calculateNetDeposit(document, job.id);
  const fee = new Big(deposit).times(100).div(new Big(job.taxRatePct).plus(100)).round().toNumber();
  // Tax rounding skips some totals, and one above the deposit would leave a minor unit owed.
  return calculateTotals(createFeePricing(job, kind, fee)).total > deposit ? fee - 1 : fee;
}

/** Completes the job with the fee as its only line. */
export const chargeJobFee: Rule<{ jobId: string; kind: FeeKind; amount: number }> = (
  document,
  { jobId, kind, amount },
  context,
) => {
  const pricing = createFeePricing(getRecord(document.jobs, jobId), kind, amount);
  const pricedDocument = saveJobPricing(document, { jobId, ...pricing }, context);
  return startAndCompleteJob(pricedDocument, { jobId }, context);
};

/** previousJob is the job as it was before chargeJobFee. */
export const undoJobFee: Rule<Job> = (document, previousJob, context) => {
  const reopenedDocument = reopenJobs(document, [previousJob], context);
  return saveJobPricing(reopenedDocument, { jobId: previousJob.id, ...previousJob }, context);
};
