import {
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createPayment,
  createRefund,
} from '@/test/helpers/factories';

import { calculateCustomerBalance } from '../billing/balances';
import { calculateStatement, summarizeStatement } from './statement';

const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

function calculateCustomerStatement(records, range = MARCH) {
  return calculateStatement(
    createDocument({ customers: [createCustomer()], ...records }),
    'customer-1',
    range,
  );
}

function listEntries({ entries }) {
  return entries.map(({ date, kind, amount, balance }) => [date, kind, amount, balance]);
}

describe('calculateStatement', () => {
  test('carries earlier activity in the opening balance', () => {
    const statement = calculateCustomerStatement({
      invoices: [createInvoice({ issueDate: '2027-02-10', status: 'partial' })],
      payments: [
        createPayment({ date: '2027-02-28' }),
        createPayment({ id: 'payment-2', date: '2027-03-01', amount: 3000 }),
      ],
    });

    expect(statement).toMatchObject({ openingBalance: 23000, closingBalance: 20000 });
    expect(listEntries(statement)).toEqual([['2027-03-01', 'payment', -3000, 20000]]);
  });

  test('ignores activity after the range', () => {
    const statement = calculateCustomerStatement({ invoices: [createInvoice()] }, FEBRUARY);

    expect(statement).toEqual({
      openingBalance: 0,
      entries: [],
      closingBalance: 0,
      heldDeposit: 0,
    });
  });

  test('lists the refund of a tipped payment as a credit and a refund entry', () => {
    const statement = calculateCustomerStatement({
      invoices: [createInvoice({ status: 'paid' })],
      payments: [createPayment({ amount: 33000, tip: 2000 })],
      refunds: [createRefund()],
    });

    expect(listEntries(statement)).toEqual([
      ['2027-03-15', 'invoice', 33000, 33000],
      ['2027-03-15', 'payment', -33000, 0],
      ['2027-03-20', 'credit', -5000, -5000],
      ['2027-03-20', 'refund', 5000, 0],
    ]);
  });

  test('clears the balance on the date of a write-off', () => {
    const writeOff = { amount: 33000, date: '2027-03-22' };

    const statement = calculateCustomerStatement({ invoices: [createInvoice({ writeOff })] });

    expect(listEntries(statement).at(-1)).toEqual(['2027-03-22', 'writeOff', -33000, 0]);
  });

  test('omits void invoices and those of other customers', () => {
    const invoices = [
      createInvoice({ status: 'void' }),
      createInvoice({ id: 'invoice-2', customerId: 'customer-2' }),
    ];

    expect(calculateCustomerStatement({ invoices }).entries).toEqual([]);
  });
});

describe('a deposit of 100.00 with 20.00 refunded in February, invoiced in March', () => {
  const records = {
    jobs: [createJob({ status: 'completed', invoiceId: 'invoice-1' })],
    invoices: [createInvoice({ jobId: 'job-1', status: 'partial' })],
    payments: [createPayment({ jobId: 'job-1', date: '2027-02-10' })],
    refunds: [createRefund({ invoiceId: null, jobId: 'job-1', amount: 2000, date: '2027-02-12' })],
  };

  test('is held outside the balance in February', () => {
    expect(calculateCustomerStatement(records, FEBRUARY)).toMatchObject({
      closingBalance: 0,
      heldDeposit: 8000,
    });
  });

  test('is applied on the issue date', () => {
    const statement = calculateCustomerStatement(records);

    expect(statement.heldDeposit).toBe(0);
    expect(listEntries(statement)).toEqual([
      ['2027-03-15', 'invoice', 33000, 33000],
      ['2027-03-15', 'deposit', -10000, 23000],
      ['2027-03-15', 'depositRefund', 2000, 25000],
    ]);
  });

  test('closes at the customer balance', () => {
    expect(calculateCustomerStatement(records).closingBalance).toBe(25000);
    expect(calculateCustomerBalance(createDocument(records), 'customer-1')).toBe(25000);
  });
});

test('the summary separates invoices from the other entries', () => {
  const statement = calculateCustomerStatement({
    invoices: [createInvoice({ status: 'partial' })],
    payments: [createPayment()],
    refunds: [createRefund()],
  });

  expect(summarizeStatement(statement)).toEqual({ invoicedAmount: 33000, settledAmount: -10000 });
});
