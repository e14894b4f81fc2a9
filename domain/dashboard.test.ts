import {
  createDocument,
  createInvoice,
  createJob,
  createLineItem,
  createPayment,
  createRefund,
  NOW,
} from '@/test/helpers/factories';

import { calculateDashboard, getNextJobs } from './dashboard';

test('assigns payments at a year end to their own months', () => {
  const payments = [
    createPayment({ id: 'a', amount: 9000, date: '2026-12-31' }),
    createPayment({ id: 'b', amount: 4000, date: '2027-01-01' }),
    createPayment({ id: 'c', amount: 7000, date: '2026-09-30' }),
  ];

  const { revenueByMonth } = calculateDashboard(
    createDocument({ payments }),
    new Date(2027, 2, 31),
  );

  expect(revenueByMonth).toEqual([
    { month: '2026-10', amount: 0 },
    { month: '2026-11', amount: 0 },
    { month: '2026-12', amount: 9000 },
    { month: '2027-01', amount: 4000 },
    { month: '2027-02', amount: 0 },
    { month: '2027-03', amount: 0 },
  ]);
});

test('subtracts refunds from the revenue of the month', () => {
  const document = createDocument({
    payments: [createPayment({ amount: 10000 })],
    refunds: [createRefund({ amount: 2500 })],
  });

  expect(calculateDashboard(document, NOW).monthRevenue).toBe(7500);
});

test('excludes tips from revenue', () => {
  const document = createDocument({ payments: [createPayment({ amount: 10000, tip: 2000 })] });

  expect(calculateDashboard(document, NOW).monthRevenue).toBe(10000);
});

test('counts the unpaid part of a partly paid invoice as outstanding', () => {
  const document = createDocument({
    invoices: [createInvoice({ lines: [createLineItem({ unitPrice: 50000 })], status: 'partial' })],
    payments: [createPayment({ amount: 20000 })],
  });

  expect(calculateDashboard(document, NOW).outstandingBalance).toBe(30000);
});

test('excludes a voided invoice from the outstanding balance', () => {
  const document = createDocument({ invoices: [createInvoice({ status: 'void' })] });

  expect(calculateDashboard(document, NOW).outstandingBalance).toBe(0);
});

test.each([
  [new Date(2027, 5, 10, 23, 30), 0],
  [new Date(2027, 5, 11, 0, 0), 1],
])('at %s an invoice due on June 10 gives an overdue count of %i', (now, expectedCount) => {
  const document = createDocument({ invoices: [createInvoice({ dueDate: '2027-06-10' })] });

  expect(calculateDashboard(document, now).overdueCount).toBe(expectedCount);
});

test('counts the pickups of today that are not cancelled', () => {
  const jobs = [
    createJob({ id: 'a' }),
    createJob({ id: 'b', status: 'completed' }),
    createJob({ id: 'c', status: 'cancelled' }),
    createJob({ id: 'd', start: '2027-03-24T00:00' }),
  ];

  expect(calculateDashboard(createDocument({ jobs }), NOW).todayPickupCount).toBe(2);
});

test('lists unfinished jobs from today onward in start order', () => {
  const jobs = [
    createJob({ id: 'tomorrow', start: '2027-03-24T08:00' }),
    createJob({ id: 'yesterday', start: '2027-03-22T08:00' }),
    createJob({ id: 'completed', status: 'completed' }),
    createJob({ id: 'started', start: '2027-03-23T08:00', status: 'in_progress' }),
  ];

  expect(getNextJobs(jobs, '2027-03-23').map(({ id }) => id)).toEqual(['started', 'tomorrow']);
});
