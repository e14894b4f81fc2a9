import { createDocument, createInvoice, createRefund } from '@/test/helpers/factories';

import { getFigure } from './figures';
import { createSalesTaxFigures, listInvoicedEntries } from './sales-tax';

function getInvoicedValue(overrides, key) {
  const entries = listInvoicedEntries(createDocument(overrides), {
    from: '2027-03-01',
    to: '2027-03-31',
  });
  return getFigure(createSalesTaxFigures(entries), key).value;
}

test('separates a sale at 0% from the exempt sales', () => {
  const invoices = [createInvoice({ taxRatePct: 0, taxExempt: false })];

  expect(getInvoicedValue({ invoices }, 'untaxed')).toBe(33000);
});

test('credits the tax of a refund in the refund’s period', () => {
  const invoices = [createInvoice({ taxRatePct: 10, issueDate: '2027-02-10' })];

  expect(getInvoicedValue({ invoices, refunds: [createRefund({ amount: 11000 })] }, 'tax')).toBe(
    -1000,
  );
});

test('keeps the tax of an invoice that is written off', () => {
  const invoices = [
    createInvoice({ taxRatePct: 10, writeOff: { amount: 36300, date: '2027-03-20' } }),
  ];

  expect(getInvoicedValue({ invoices }, 'tax')).toBe(3300);
});
