import {
  createDocument,
  createHaulItem,
  createInvoice,
  createJob,
  createLineItem,
} from '@/test/helpers/factories';

import { calculateJobProfit } from './job-profit';

const INVOICED_JOB = createJob({ status: 'completed', invoiceId: 'invoice-1', taxRatePct: 10 });

test('uses the price of an edited invoice', () => {
  const invoices = [
    createInvoice({ lines: [createLineItem({ unitPrice: 40000 })], taxRatePct: 10 }),
  ];

  expect(calculateJobProfit(createDocument({ invoices }), INVOICED_JOB).profit).toBe(40000);
});

test('is zero when the whole invoice is written off', () => {
  const invoices = [
    createInvoice({ taxRatePct: 10, writeOff: { amount: 36300, date: '2027-03-20' } }),
  ];

  expect(calculateJobProfit(createDocument({ invoices }), INVOICED_JOB).profit).toBe(0);
});

test('counts only the costs of a cancelled job', () => {
  const document = createDocument({ haulItems: [createHaulItem({ disposalFee: 2000 })] });

  expect(calculateJobProfit(document, createJob({ status: 'cancelled' })).profit).toBe(-2000);
});

test('ignores the price of an item that is not sold', () => {
  const document = createDocument({ haulItems: [createHaulItem({ salePrice: 8000 })] });

  expect(calculateJobProfit(document, createJob()).resale).toBe(0);
});
