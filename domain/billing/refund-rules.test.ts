import {
  createDeposit,
  createDepositRefund,
  createInvoicedDocument,
  createUninvoicedDocument,
} from '@/test/helpers/billing-factories';
import { createPayment, createRefund, createRuleContext } from '@/test/helpers/factories';

import { calculateNetDeposit, calculateOutstandingBalance } from './balances';
import { deleteRefund, saveRefund } from './refund-rules';
import { calculateRevenue } from './revenue';

const payments = [
  createPayment({ amount: 10000, date: '2027-02-15' }),
  createPayment({ id: 'payment-2', amount: 23000, tip: 2000, date: '2027-02-20' }),
];

const applyRefund = (document, refund) => saveRefund(document, refund, createRuleContext());
const applyDeletion = (document) =>
  deleteRefund(document, { refundId: 'refund-1' }, createRuleContext());

describe('an invoice refund', () => {
  test('does not reopen the balance', () => {
    const document = applyRefund(createInvoicedDocument({ payments }), createRefund());

    expect(document.invoices[0].status).toBe('paid');
    expect(calculateOutstandingBalance(document)).toBe(0);
  });

  test('lowers revenue on its own date', () => {
    const document = applyRefund(createInvoicedDocument({ payments }), createRefund());

    expect(calculateRevenue(document, { from: '2027-03-01', to: '2027-03-31' })).toBe(-5000);
  });

  test('returns the same document when its id is repeated', () => {
    const refund = createRefund({ amount: 33000 });
    const document = applyRefund(createInvoicedDocument({ payments }), refund);

    expect(applyRefund(document, refund)).toBe(document);
  });

  test.each([
    [
      'above the payments less earlier refunds',
      { amount: 28001 },
      'exceeds refundableAmount (28000)',
    ],
    [
      'dated before any payment',
      { date: '2027-02-14' },
      'exceeds the payments dated up to 2027-02-14',
    ],
    [
      'above the payments up to its date',
      { amount: 10001, date: '2027-02-19' },
      'dated up to 2027-02-19',
    ],
    ['dated tomorrow', { date: '2027-03-24' }, 'is after today'],
  ])('%s is rejected', (_description, overrides, expectedMessage) => {
    const document = createInvoicedDocument({ payments, refunds: [createRefund()] });

    expect(() => applyRefund(document, createRefund({ id: 'refund-2', ...overrides }))).toThrow(
      expectedMessage,
    );
  });

  test('is rejected when it leaves a later refund uncovered', () => {
    const document = createInvoicedDocument({
      payments,
      refunds: [createRefund({ amount: 8000, date: '2027-02-18' })],
    });

    expect(() =>
      applyRefund(document, createRefund({ id: 'refund-2', date: '2027-02-16' })),
    ).toThrow('refund refund-1 exceeds');
  });

  test('can be edited up to the amount paid', () => {
    const document = createInvoicedDocument({ payments, refunds: [createRefund()] });

    expect(applyRefund(document, createRefund({ amount: 33000 })).refunds).toMatchObject([
      { amount: 33000 },
    ]);
  });
});

describe('a deposit refund', () => {
  const refunds = [createDepositRefund({ amount: 7000 })];

  test('reduces the net deposit', () => {
    const document = applyRefund(
      createUninvoicedDocument({ payments: [createDeposit()] }),
      refunds[0],
    );

    expect(calculateNetDeposit(document, 'job-1')).toBe(3000);
  });

  test('raises the amount paid on the invoice when it is deleted', () => {
    const document = createInvoicedDocument({
      payments: [createDeposit({ invoiceId: 'invoice-1', amount: 33000 })],
      refunds,
    });

    expect(applyDeletion(document).invoices[0].status).toBe('paid');
  });

  test('cannot be deleted when that overpays the invoice', () => {
    const document = createInvoicedDocument({
      payments: [createDeposit({ invoiceId: 'invoice-1', amount: 40000 })],
      refunds,
    });

    expect(() => applyDeletion(document)).toThrow('exceeds the balance of invoice INV-0001');
  });

  test('cannot be deleted from a cancelled job', () => {
    const document = createUninvoicedDocument({
      job: { status: 'cancelled' },
      payments: [createDeposit({ amount: 7000 })],
      refunds,
    });

    expect(() => applyDeletion(document)).toThrow('is cancelled');
  });
});
