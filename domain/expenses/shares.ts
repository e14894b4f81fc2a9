export interface JobShare {
  jobId: string;
  amount: number;
}

/** One of partCount integer parts that sum to amount. The first parts take the remainder. */
export function calculateEvenPart(amount: number, partCount: number, partIndex: number): number {
  return Math.floor(amount / partCount) + (partIndex < amount % partCount ? 1 : 0);
}

export function createEvenShares(amount: number, jobIds: readonly string[]): JobShare[] {
  return jobIds.map((jobId, index) => ({
    jobId,
    amount: calculateEvenPart(amount, jobIds.length, index),
  }));
}
