import { memoizeByIdentity } from '../memoize';
import type { Expense } from '../schemas/expense';

export interface DisposalShare {
  expense: Expense;
  amount: number;
}

const getSharesByJob = memoizeByIdentity((expenses: readonly Expense[]) => {
  const sharesByJob = new Map<string, DisposalShare[]>();
  for (const expense of expenses) {
    if (!expense.disposal) continue;
    for (const { jobId, amount } of expense.disposal.shares) {
      const shares = sharesByJob.get(jobId);
      if (shares) shares.push({ expense, amount });
      else sharesByJob.set(jobId, [{ expense, amount }]);
    }
  }
  return sharesByJob;
});

/** The job's part of each disposal expense that carried it. */
export function getJobDisposalShares(
  expenses: readonly Expense[],
  jobId: string,
): readonly DisposalShare[] {
  return getSharesByJob(expenses).get(jobId) ?? [];
}

/** True when a disposal expense already contains the fees of the job's items. */
export function areItemFeesIncluded(expenses: readonly Expense[], jobId: string): boolean {
  return getJobDisposalShares(expenses, jobId).some(
    ({ expense }) => expense.disposal?.includesItemFees,
  );
}
