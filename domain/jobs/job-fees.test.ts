import { createDeposit } from '@/test/helpers/billing-factories';
import { createErrorMatcher } from '@/test/helpers/error-matcher';
import {
  createDocument,
  createJob,
  createLineItem,
  createRuleContext,
} from '@/test/helpers/factories';

import { calculateFeeTotals, chargeJobFee, suggestFeeAmount, undoJobFee } from './job-fees';

const context = createRuleContext();
const job = createJob({ discount: 9000, taxRatePct: 10 });
const FEE = { jobId: 'job-1', kind: 'trip', amount: 7500 };

test('a fee completes the job as its only line, without the discount', () => {
  const { jobs } = chargeJobFee(createDocument({ jobs: [job] }), FEE, context);

  expect(jobs[0]).toMatchObject({
    status: 'completed',
    lines: [{ description: 'Trip fee', qty: 1, unit: 'each', unitPrice: 7500 }],
    discount: 0,
    taxRatePct: 10,
  });
});

test('undoing a fee restores the status and the price', () => {
  const document = chargeJobFee(createDocument({ jobs: [job] }), FEE, context);

  expect(undoJobFee(document, job, context).jobs).toEqual([job]);
});

test('a fee is rejected once the job is invoiced', () => {
  const jobs = [createJob({ status: 'completed', invoiceId: 'invoice-1' })];

  expect(() => chargeJobFee(createDocument({ jobs }), FEE, context)).toThrow(
    createErrorMatcher('jobLockedByInvoice'),
  );
});

test('the suggested trip fee is the last one charged', () => {
  const jobs = [5000, 6500].map((unitPrice) =>
    createJob({ lines: [createLineItem({ description: 'Trip fee', unitPrice })] }),
  );

  expect(suggestFeeAmount(createDocument({ jobs }), job, 'trip')).toBe(6500);
});

test('the suggested cancellation fee plus tax equals the deposit', () => {
  const payments = [createDeposit({ amount: 10000 })];

  expect(suggestFeeAmount(createDocument({ payments }), job, 'cancellation')).toBe(9091);
});

test('the suggested cancellation fee leaves nothing owed when no fee equals the deposit', () => {
  // At 10%, 45.45 totals 50.00 and 45.44 totals 49.98.
  const payments = [createDeposit({ amount: 4999 })];

  expect(suggestFeeAmount(createDocument({ payments }), job, 'cancellation')).toBe(4544);
});

test.each([
  [5000, 3250],
  [10000, -1750],
])('a taxed fee of 75.00 with a deposit of %i has the balance %i', (deposit, balance) => {
  expect(calculateFeeTotals(createJob({ taxRatePct: 10 }), 'trip', 7500, deposit)).toEqual({
    tax: 750,
    total: 8250,
    balance,
  });
});
