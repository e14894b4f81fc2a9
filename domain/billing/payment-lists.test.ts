import { createDeposit, createInvoicedDocument } from '@/test/helpers/billing-factories';
import { createJob, createPayment, createRefund } from '@/test/helpers/factories';

import { getCustomerPayments, groupLedgerByMonth, sumPaymentParts } from './payment-lists';

test('lists each payment, deposit and refund of a customer once, newest first', () => {
  const document = createInvoicedDocument({
    jobs: [
      createJob({ status: 'completed', invoiceId: 'invoice-1' }),
      createJob({ id: 'job-2' }),
      createJob({ id: 'job-3', customerId: 'customer-2' }),
    ],
    payments: [
      createDeposit({ id: 'invoiced-deposit', invoiceId: 'invoice-1', date: '2027-03-01' }),
      createDeposit({ id: 'held-deposit', jobId: 'job-2', date: '2027-03-22' }),
      createDeposit({ id: 'other-customer', jobId: 'job-3' }),
      createPayment({ date: '2027-03-20' }),
    ],
    refunds: [createRefund({ date: '2027-03-20' })],
  });

  expect(getCustomerPayments(document, 'customer-1').map(({ id }) => id)).toEqual([
    'held-deposit',
    'refund-1',
    'payment-1',
    'invoiced-deposit',
  ]);
});

test('gives a month that has only a refund its own group', () => {
  const ledger = {
    payments: [createPayment({ date: '2026-12-31' })],
    refunds: [createRefund({ date: '2027-01-01' })],
  };

  expect(groupLedgerByMonth(ledger).map(({ month }) => month)).toEqual(['2027-01', '2026-12']);
});

test('the total of a payment’s parts includes the tip', () => {
  const parts = [createPayment({ tip: 1500 }), createPayment({ id: 'payment-2', amount: 5000 })];

  expect(sumPaymentParts(parts)).toEqual({ amount: 15000, tip: 1500, total: 16500 });
});
