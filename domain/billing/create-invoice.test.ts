import {
  createDeposit,
  createDepositRefund,
  createUninvoicedDocument,
} from '@/test/helpers/billing-factories';
import {
  createCustomer,
  createInvoice as createInvoiceRecord,
  createLineItem,
  createProfile,
  createRuleContext,
} from '@/test/helpers/factories';

import { calculateInvoiceBalance } from './balances';
import { createInvoice } from './create-invoice';

function createJobDocument(jobOverrides = {}, overrides = {}) {
  return createUninvoicedDocument({ job: { status: 'completed', ...jobOverrides }, ...overrides });
}

function invoiceJob(document, excessSettlement = undefined) {
  return createInvoice(document, { jobId: 'job-1', excessSettlement }, createRuleContext());
}

test('issues the next number today, due after the payment terms', () => {
  const document = invoiceJob(createJobDocument());

  expect(document.invoices).toMatchObject([
    { number: 'INV-0001', issueDate: '2027-03-23', dueDate: '2027-04-06', status: 'unpaid' },
  ]);
  expect(document.profile.nextInvoiceNo).toBe(2);
});

test('carries the discount and tax rate of the job', () => {
  const job = { lines: [createLineItem({ unitPrice: 40000 })], discount: 4000, taxRatePct: 10 };

  expect(invoiceJob(createJobDocument(job)).invoices[0].total).toBe(39600);
});

test('copies the customer name and address and the PO number', () => {
  expect(invoiceJob(createJobDocument({ poNumber: 'PO-77' })).invoices[0]).toMatchObject({
    billToName: 'Dana Whitfield',
    billToAddress: '418 Alder St, Springfield',
    poNumber: 'PO-77',
  });
});

test('prefers the payment terms of the customer', () => {
  const customers = [createCustomer({ paymentTermsDays: 30 })];

  expect(invoiceJob(createJobDocument({}, { customers })).invoices[0].dueDate).toBe('2027-04-22');
});

test('marks a zero total as paid', () => {
  const job = { lines: [createLineItem({ qty: 2.25, unitPrice: 4002 })], discount: 9005 };

  expect(invoiceJob(createJobDocument(job)).invoices[0]).toMatchObject({
    total: 0,
    status: 'paid',
  });
});

test('returns the same document for a job that has an invoice', () => {
  const document = invoiceJob(createJobDocument());

  expect(invoiceJob(document)).toBe(document);
});

test('skips a number that was issued under another prefix', () => {
  const profile = createProfile({ invoicePrefix: 'A', nextInvoiceNo: 10001 });
  const invoices = [createInvoiceRecord({ number: 'A10001' })];

  const document = invoiceJob(createJobDocument({}, { profile, invoices }));

  expect(document.invoices[1].number).toBe('A10002');
  expect(document.profile.nextInvoiceNo).toBe(10003);
});

test.each(['scheduled', 'in_progress', 'cancelled'])('rejects a job with status %s', (status) => {
  expect(() => invoiceJob(createJobDocument({ status }))).toThrow('is not completed');
});

test('rejects a job without lines', () => {
  expect(() => invoiceJob(createJobDocument({ lines: [] }))).toThrow('job job-1 has no lines');
});

test('counts the net deposit as paid', () => {
  const payments = [createDeposit({ amount: 10000 })];
  const refunds = [createDepositRefund({ amount: 2500 })];

  const document = invoiceJob(createJobDocument({}, { payments, refunds }));

  expect(document.invoices[0].status).toBe('partial');
  expect(calculateInvoiceBalance(document, document.invoices[0])).toBe(25500);
});

describe('a deposit above the total', () => {
  const payments = [
    createDeposit({ id: 'newer', amount: 5000, date: '2027-03-20' }),
    createDeposit({ id: 'older', amount: 35000, date: '2027-03-10', method: 'card' }),
  ];
  const document = createJobDocument({}, { payments });

  test('is rejected without a settlement', () => {
    expect(() => invoiceJob(document)).toThrow('exceeds its total by 7000');
  });

  test('is refunded today', () => {
    const { refunds, invoices } = invoiceJob(document, 'refund');

    expect(refunds).toMatchObject([
      { jobId: 'job-1', invoiceId: null, amount: 7000, date: '2027-03-23' },
    ]);
    expect(invoices[0].status).toBe('paid');
  });

  test('becomes a tip, taken from the newest deposit first', () => {
    expect(invoiceJob(document, 'tip').payments).toMatchObject([
      { id: 'newer', amount: 0, tip: 5000 },
      { id: 'older', amount: 33000, tip: 2000 },
    ]);
  });
});

test.each([
  ['is not exempt when a rate was entered on an exempt job', true, 10, false],
  ['is exempt at 0% when the customer became exempt after booking', false, 0, true],
])('an invoice %s', (_description, taxExempt, taxRatePct, expectedTaxExempt) => {
  const customers = [createCustomer({ taxExempt: true })];

  const { invoices } = invoiceJob(createJobDocument({ taxExempt, taxRatePct }, { customers }));

  expect(invoices[0].taxExempt).toBe(expectedTaxExempt);
});
