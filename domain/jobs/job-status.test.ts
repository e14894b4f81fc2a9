import { createDeposit, createDepositRefund } from '@/test/helpers/billing-factories';
import { createErrorMatcher } from '@/test/helpers/error-matcher';
import { createDocument, createJob, createRuleContext } from '@/test/helpers/factories';

import { cancelJob, completeJob, reopenJobs, startAndCompleteJob, startJob } from './job-status';

const context = createRuleContext();
const INPUT = { jobId: 'job-1', scope: 'single' };
const RULES = { startJob, completeJob, startAndCompleteJob, cancelJob };

const createJobDocument = (overrides) => createDocument({ jobs: [createJob(overrides)] });
const getStatuses = ({ jobs }) => jobs.map(({ status }) => status);

test.each([
  ['startJob', 'scheduled', 'in_progress'],
  ['completeJob', 'in_progress', 'completed'],
  ['startAndCompleteJob', 'scheduled', 'completed'],
  ['cancelJob', 'scheduled', 'cancelled'],
  ['cancelJob', 'in_progress', 'cancelled'],
])('%s changes %s to %s', (ruleName, status, expectedStatus) => {
  const document = RULES[ruleName](createJobDocument({ status }), INPUT, context);

  expect(getStatuses(document)).toEqual([expectedStatus]);
});

test.each([
  ['startJob', 'completed'],
  ['startJob', 'cancelled'],
  ['completeJob', 'scheduled'],
  ['completeJob', 'cancelled'],
  ['startAndCompleteJob', 'cancelled'],
  ['cancelJob', 'completed'],
])('%s rejects a %s job', (ruleName, status) => {
  expect(() => RULES[ruleName](createJobDocument({ status }), INPUT, context)).toThrow(
    createErrorMatcher('jobStatusConflict'),
  );
});

test.each([
  ['startJob', 'in_progress'],
  ['completeJob', 'completed'],
  ['cancelJob', 'cancelled'],
])('%s returns the same document for a %s job', (ruleName, status) => {
  const document = createJobDocument({ status });

  expect(RULES[ruleName](document, INPUT, context)).toBe(document);
});

describe('cancelJob', () => {
  const jobs = [
    createJob({ id: 'earlier', seriesId: 'series-1', start: '2027-03-16T10:30' }),
    createJob({ seriesId: 'series-1' }),
    createJob({
      id: 'completed',
      seriesId: 'series-1',
      start: '2027-03-30T10:30',
      status: 'completed',
    }),
    createJob({ id: 'later', seriesId: 'series-1', start: '2027-04-06T10:30' }),
  ];
  const SERIES_INPUT = { jobId: 'job-1', scope: 'following' };

  test('cancels the later scheduled visits of a series', () => {
    expect(getStatuses(cancelJob(createDocument({ jobs }), SERIES_INPUT, context))).toEqual([
      'scheduled',
      'cancelled',
      'completed',
      'cancelled',
    ]);
  });

  test('rejects a job that holds a deposit', () => {
    const document = createDocument({ jobs, payments: [createDeposit({ amount: 5000 })] });

    expect(() => cancelJob(document, INPUT, context)).toThrow(
      createErrorMatcher('jobHoldsDeposit'),
    );
  });

  test('rejects a series whose later visit holds a deposit', () => {
    const document = createDocument({
      jobs,
      payments: [createDeposit({ jobId: 'later', amount: 5000 })],
    });

    expect(() => cancelJob(document, SERIES_INPUT, context)).toThrow(
      expect.objectContaining({ details: { amount: 5000, date: '2027-04-06' } }),
    );
  });

  test('accepts a job whose deposit was refunded in full', () => {
    const refunds = [createDepositRefund({ amount: 5000 })];
    const document = createDocument({ jobs, payments: [createDeposit({ amount: 5000 })], refunds });

    expect(cancelJob(document, INPUT, context).jobs[1].status).toBe('cancelled');
  });
});

describe('reopenJobs', () => {
  const targets = [{ id: 'job-1', status: 'scheduled' }];

  test('returns a cancelled job to the schedule', () => {
    const document = reopenJobs(createJobDocument({ status: 'cancelled' }), targets, context);

    expect(getStatuses(document)).toEqual(['scheduled']);
  });

  test('rejects an invoiced job', () => {
    const document = createJobDocument({ status: 'completed', invoiceId: 'invoice-1' });

    expect(() => reopenJobs(document, targets, context)).toThrow(
      createErrorMatcher('jobLockedByInvoice'),
    );
  });
});
