import { createMultiInvoiceDocument } from '@/test/helpers/billing-factories';
import { createRuleContext } from '@/test/helpers/factories';

import {
  allocateAmount,
  calculateUnallocatedAmount,
  getBatchInput,
  getPayableInvoices,
  recordBatchPayment,
} from './batch-payment';
import { deletePayment } from './payment-rules';

const BATCH = { customerId: 'customer-1', batchId: 'batch-1' };
const context = createRuleContext();

function applyBatch(document, amount, overrides = {}) {
  const allocations = allocateAmount(getPayableInvoices(document, BATCH), amount);
  const input = {
    ...getBatchInput(document, BATCH, '2027-03-23'),
    amount,
    allocations,
    ...overrides,
  };
  return recordBatchPayment(document, input, context);
}

const getStatuses = ({ invoices }) => invoices.map(({ status }) => status);

test('pays the invoice with the oldest issue date first', () => {
  const document = applyBatch(createMultiInvoiceDocument(), 25000);

  expect(document.payments).toMatchObject([
    { invoiceId: 'invoice-2', amount: 20000, batchId: 'batch-1' },
    { invoiceId: 'invoice-1', amount: 5000, batchId: 'batch-1' },
  ]);
  expect(getStatuses(document)).toEqual(['partial', 'paid', 'unpaid']);
});

test('follows adjusted allocations', () => {
  const allocations = [{ invoiceId: 'invoice-3', amount: 30000 }];

  expect(getStatuses(applyBatch(createMultiInvoiceDocument(), 30000, { allocations }))).toEqual([
    'unpaid',
    'unpaid',
    'paid',
  ]);
});

test('stores the tip once', () => {
  const { payments } = applyBatch(createMultiInvoiceDocument(), 60000, { tip: 1500 });

  expect(payments.map(({ tip }) => tip)).toEqual([1500, 0, 0]);
});

test('returns the same document when its batchId is repeated', () => {
  const document = applyBatch(createMultiInvoiceDocument(), 60000);

  expect(applyBatch(document, 60000)).toBe(document);
});

test('removes the parts that an edit no longer covers', () => {
  const document = applyBatch(applyBatch(createMultiInvoiceDocument(), 60000), 15000);

  expect(document.payments).toMatchObject([{ invoiceId: 'invoice-2', amount: 15000 }]);
  expect(getStatuses(document)).toEqual(['unpaid', 'partial', 'unpaid']);
});

test('deletes every part when one is deleted', () => {
  const paidDocument = applyBatch(createMultiInvoiceDocument(), 60000);

  const document = deletePayment(paidDocument, { paymentId: paidDocument.payments[1].id }, context);

  expect(document.payments).toEqual([]);
  expect(getStatuses(document)).toEqual(['unpaid', 'unpaid', 'unpaid']);
});

test.each([
  ['an amount above the sum of the balances', 60001, {}, 'amount (60001) exceeds balance (60000)'],
  [
    'an allocation above its balance',
    15000,
    { allocations: [{ invoiceId: 'invoice-1', amount: 15000 }] },
    'exceeds balance (10000) of invoice INV-0001',
  ],
  [
    'allocations that do not sum to the amount',
    15000,
    { allocations: [{ invoiceId: 'invoice-1', amount: 10000 }] },
    'allocatedAmount (10000) differs from amount (15000)',
  ],
  ['a future date', 15000, { date: '2027-03-24' }, 'is after today'],
])('rejects %s', (_description, amount, overrides, expectedMessage) => {
  expect(() => applyBatch(createMultiInvoiceDocument(), amount, overrides)).toThrow(
    expectedMessage,
  );
});

test.each([
  [25000, 3000],
  [20000, -2000],
])('allocating 220.00 of %i leaves %i', (amount, expectedAmount) => {
  const allocations = [{ amount: 20000 }, { amount: 2000 }];

  expect(calculateUnallocatedAmount({ amount, allocations })).toBe(expectedAmount);
});
