import {
  createDeposit,
  createDepositRefund,
  createInvoicedDocument,
  createUninvoicedDocument,
} from '@/test/helpers/billing-factories';
import { createPayment, createRefund, createRuleContext } from '@/test/helpers/factories';

import { calculateNetDeposit, calculateOutstandingBalance } from './balances';
import { canAcceptDeposit, deletePayment, moveExcessToTip, recordPayment } from './payment-rules';
import { calculateRevenue } from './revenue';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const payments = [createPayment({ amount: 10000, date: '2027-03-15' })];
const refunds = [createRefund({ amount: 5000, date: '2027-03-20' })];

const applyPayment = (document, payment) => recordPayment(document, payment, createRuleContext());
const applyDeletion = (document) =>
  deletePayment(document, { paymentId: 'payment-1' }, createRuleContext());

describe('a payment', () => {
  test.each([
    [10000, 'partial'],
    [33000, 'paid'],
  ])('of %i sets the status to %s', (amount, expectedStatus) => {
    expect(
      applyPayment(createInvoicedDocument(), createPayment({ amount })).invoices[0].status,
    ).toBe(expectedStatus);
  });

  test('keeps its tip outside the balance and revenue', () => {
    const document = applyPayment(createInvoicedDocument(), createPayment({ tip: 2000 }));

    expect(calculateOutstandingBalance(document)).toBe(23000);
    expect(calculateRevenue(document, MARCH)).toBe(10000);
  });

  test('returns the same document when its id is repeated', () => {
    const payment = createPayment({ amount: 33000 });
    const document = applyPayment(createInvoicedDocument(), payment);

    expect(applyPayment(document, payment)).toBe(document);
  });

  test('keeps the identity of invoices when the status is unchanged', () => {
    const document = createInvoicedDocument({ payments });

    expect(applyPayment(document, createPayment({ id: 'payment-2' })).invoices).toBe(
      document.invoices,
    );
  });

  test.each([
    ['above the balance', { amount: 30000 }, 'amount (30000) exceeds balance (23000)'],
    ['of zero', { amount: 0 }, 'amount (0) is not positive'],
    ['dated tomorrow', { date: '2027-03-24' }, 'is after today (2027-03-23)'],
  ])('%s is rejected', (_description, overrides, expectedMessage) => {
    const payment = createPayment({ id: 'payment-2', ...overrides });

    expect(() => applyPayment(createInvoicedDocument({ payments }), payment)).toThrow(
      expectedMessage,
    );
  });

  test('on a void invoice is rejected', () => {
    expect(() =>
      applyPayment(createInvoicedDocument({ invoice: { status: 'void' } }), createPayment()),
    ).toThrow('is void');
  });
});

describe('an edit', () => {
  test('can raise the amount to the total', () => {
    const document = applyPayment(
      createInvoicedDocument({ payments }),
      createPayment({ amount: 33000 }),
    );

    expect(document).toMatchObject({
      payments: [{ amount: 33000 }],
      invoices: [{ status: 'paid' }],
    });
  });

  test.each([
    [
      'lower payments below refunds',
      { amount: 4999 },
      'paidAmount (4999) is below refundedAmount (5000)',
    ],
    [
      'move a payment after its refund',
      { date: '2027-03-21' },
      'exceeds the payments dated up to 2027-03-20',
    ],
  ])('cannot %s', (_description, overrides, expectedMessage) => {
    expect(() =>
      applyPayment(createInvoicedDocument({ payments, refunds }), createPayment(overrides)),
    ).toThrow(expectedMessage);
  });

  test('cannot change one part of a batch', () => {
    const document = createInvoicedDocument({ payments: [createPayment({ batchId: 'batch-1' })] });

    expect(() => applyPayment(document, createPayment({ amount: 1 }))).toThrow(
      'is in batch batch-1',
    );
  });
});

describe('a deletion', () => {
  test('returns the invoice to unpaid', () => {
    expect(applyDeletion(createInvoicedDocument({ payments })).invoices[0].status).toBe('unpaid');
  });

  test('cannot lower payments below refunds', () => {
    expect(() => applyDeletion(createInvoicedDocument({ payments, refunds }))).toThrow(
      'is below refundedAmount',
    );
  });

  test('is rejected on a written-off invoice', () => {
    const invoice = { writeOff: { amount: 23000, date: '2027-03-20' } };

    expect(() => applyDeletion(createInvoicedDocument({ payments, invoice }))).toThrow(
      'is written off',
    );
  });
});

describe('a deposit', () => {
  test('is revenue on its date', () => {
    expect(calculateRevenue(applyPayment(createUninvoicedDocument(), createDeposit()), MARCH)).toBe(
      10000,
    );
  });

  test('is limited to the job total less the net deposit', () => {
    const document = createUninvoicedDocument({
      payments: [createDeposit()],
      refunds: [createDepositRefund()],
    });

    expect(() => applyPayment(document, createDeposit({ id: 'deposit-2', amount: 28001 }))).toThrow(
      'exceeds balance (28000)',
    );
  });

  test('can be lowered while it exceeds a reduced price', () => {
    const document = createUninvoicedDocument({ payments: [createDeposit({ amount: 50000 })] });

    expect(
      calculateNetDeposit(applyPayment(document, createDeposit({ amount: 40000 })), 'job-1'),
    ).toBe(40000);
  });

  test('on a cancelled job is rejected', () => {
    expect(() =>
      applyPayment(createUninvoicedDocument({ job: { status: 'cancelled' } }), createDeposit()),
    ).toThrow('is cancelled');
  });

  test('on an invoiced job is rejected', () => {
    expect(() => applyPayment(createInvoicedDocument(), createDeposit())).toThrow(
      'has invoice invoice-1',
    );
  });

  test('cannot fall below its refunds although another payment covers them', () => {
    const deposit = createDeposit({ invoiceId: 'invoice-1' });
    const document = createInvoicedDocument({
      payments: [deposit, ...payments],
      refunds: [createDepositRefund()],
    });

    expect(() => applyPayment(document, { ...deposit, amount: 4000 })).toThrow(
      'is below refundedAmount (5000)',
    );
  });
});

test.each([
  [{ amount: 30000, tip: 500 }, 23000, { amount: 23000, tip: 7500 }],
  [{ amount: 23000, tip: 0 }, 23000, null],
  [{ amount: 100, tip: 0 }, 0, null],
  [{ amount: 30000, tip: NaN }, 23000, null],
])('moveExcessToTip(%j, %i) returns %j', (payment, limit, expectedOffer) => {
  expect(moveExcessToTip(payment, limit)).toEqual(expectedOffer);
});

test.each([
  ['a balance', 'scheduled', [], true],
  ['no balance', 'scheduled', [createDeposit({ amount: 33000 })], false],
  ['the cancelled status', 'cancelled', [], false],
])('whether a job with %s accepts a deposit', (_description, status, deposits, expected) => {
  const document = createUninvoicedDocument({ job: { status }, payments: deposits });

  expect(canAcceptDeposit(document, document.jobs[0])).toBe(expected);
});
