import { sumBy } from '../aggregation';

export interface JobShare {
  jobId: string;
  amount: number;
}

/** One of partCount integer parts that sum to amount. The first parts take the remainder. */
export function calculateEvenPart(amount: number, partCount: number, partIndex: number): number {
  return Math.floor(amount / partCount) + (partIndex < amount % partCount ? 1 : 0);
}

/** Negative when shareAmounts exceed amount. The blank or invalid values of a form count as zero. */
export function calculateUnsharedAmount(amount: number, shareAmounts: readonly number[]): number {
  return (amount || 0) - sumBy(shareAmounts, (shareAmount) => shareAmount || 0);
}

export function createEvenShares(amount: number, jobIds: readonly string[]): JobShare[] {
  return jobIds.map((jobId, index) => ({
    jobId,
    amount: calculateEvenPart(amount, jobIds.length, index),
  }));
}
