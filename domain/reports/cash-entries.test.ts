import { createDeposit } from '@/test/helpers/billing-factories';
import {
  createDocument,
  createInvoice,
  createJob,
  createLineItem,
  createPayment,
  createRefund,
} from '@/test/helpers/factories';

import { listCashEntries } from './cash-entries';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
// 10.00 + 1.00 of tax.
const PRICING = { lines: [createLineItem({ unitPrice: 1000 })], taxRatePct: 10 };

function getTaxes(overrides) {
  const document = createDocument({ invoices: [createInvoice(PRICING)], ...overrides });
  return listCashEntries(document, MARCH).map(({ tax }) => tax);
}

test('rounds the running total, so that installments sum to the invoice’s tax', () => {
  const payments = [367, 367, 366].map((amount, index) =>
    createPayment({ id: `payment-${index}`, amount }),
  );

  expect(getTaxes({ payments })).toEqual([33, 34, 33]);
});

test('continues the running total from the payments before the range', () => {
  const payments = [
    createPayment({ amount: 367, date: '2027-02-28' }),
    createPayment({ id: 'payment-2', amount: 367 }),
  ];

  expect(getTaxes({ payments })).toEqual([34]);
});

test('finds no tax in a tip', () => {
  expect(getTaxes({ payments: [createPayment({ amount: 1100, tip: 500 })] })).toEqual([100]);
});

test('returns all of the tax with a full refund', () => {
  const payments = [createPayment({ amount: 1100 })];

  expect(getTaxes({ payments, refunds: [createRefund({ amount: 1100 })] })).toEqual([100, -100]);
});

test('uses the job’s totals for a deposit without an invoice', () => {
  const jobs = [createJob({ ...PRICING, taxRatePct: 25 })];
  const payments = [createDeposit({ amount: 500 })];

  expect(getTaxes({ jobs, payments })).toEqual([100]);
});

test('uses the invoice’s totals for a deposit and its refund once the job is invoiced', () => {
  const deposit = { jobId: 'job-1', amount: 550 };

  const taxes = getTaxes({
    jobs: [createJob({ ...PRICING, taxRatePct: 25, invoiceId: 'invoice-1' })],
    invoices: [createInvoice({ ...PRICING, jobId: 'job-1' })],
    payments: [createPayment(deposit)],
    refunds: [createRefund({ ...deposit, invoiceId: null, amount: 110 })],
  });

  expect(taxes).toEqual([50, -10]);
});

test('finds no tax in a deposit on a job whose price was removed', () => {
  const jobs = [createJob({ lines: [], taxRatePct: 10 })];
  const payments = [createDeposit()];

  expect(getTaxes({ jobs, payments })).toEqual([0]);
});
