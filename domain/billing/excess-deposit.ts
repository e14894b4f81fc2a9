import { toDateString } from '../dates';
import { DomainError } from '../errors/domain-error';
import { getJobDeposits } from '../indexes';
import { upsertRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';
import { sortNewestFirst } from '../sorting';
import { calculateTotals } from '../totals';
import { calculateNetDeposit } from './balances';
import { getNewRefundInput, saveRefund } from './refund-rules';

export type ExcessSettlement = 'refund' | 'tip';

/** The part of the net deposit that is above the job's total. */
export function calculateExcessDeposit(document: BusinessDocument, job: Job): number {
  return Math.max(0, calculateNetDeposit(document, job.id) - calculateTotals(job).total);
}

/** Takes from the newest deposits first, so that every earlier refund stays covered on its date. */
function convertDepositsToTips(document: BusinessDocument, job: Job, excess: number) {
  let { payments } = document;
  let remainder = excess;
  for (const deposit of sortNewestFirst(getJobDeposits(payments, job.id))) {
    const share = Math.min(remainder, deposit.amount);
    payments = upsertRecord(payments, {
      ...deposit,
      amount: deposit.amount - share,
      tip: deposit.tip + share,
    });
    remainder -= share;
  }
  return { ...document, payments };
}

/** Lowers the net deposit to the job's total. settlement is required when there is an excess. */
export const settleExcessDeposit: Rule<{ job: Job; settlement?: ExcessSettlement }> = (
  document,
  { job, settlement },
  context,
) => {
  const excess = calculateExcessDeposit(document, job);
  if (excess === 0) return document;
  if (!settlement) {
    throw new DomainError(
      'depositExceedsPrice',
      `net deposit of job ${job.id} exceeds its total by ${excess}`,
      { excess },
    );
  }
  if (settlement === 'tip') return convertDepositsToTips(document, job, excess);

  const target = { invoiceId: null, jobId: job.id };
  const refund = getNewRefundInput(document, target, toDateString(context.now));
  return saveRefund(document, { ...refund, id: context.createId(), amount: excess }, context);
};
