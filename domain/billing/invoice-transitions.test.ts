import { createInvoicedDocument } from '@/test/helpers/billing-factories';
import { createPayment, createRuleContext, NOW } from '@/test/helpers/factories';

import { calculateOutstandingBalance } from './balances';
import { getInvoiceDisplayStatus } from './invoice-status';
import {
  markInvoiceSent,
  restoreInvoice,
  undoWriteOff,
  voidInvoice,
  writeOffInvoice,
} from './invoice-transitions';

const payments = [createPayment({ amount: 10000 })];

function applyRules(document, ...rules) {
  return rules.reduce(
    (result, rule) => rule(result, { invoiceId: 'invoice-1' }, createRuleContext()),
    document,
  );
}

test('excludes a void invoice from the outstanding balance', () => {
  expect(calculateOutstandingBalance(applyRules(createInvoicedDocument(), voidInvoice))).toBe(0);
});

test('rejects voiding an invoice that has a payment', () => {
  expect(() => applyRules(createInvoicedDocument({ payments }), voidInvoice)).toThrow(
    'has payments',
  );
});

test.each([
  [0, 'unpaid'],
  [33000, 'paid'],
])('restores a void invoice with discount %i as %s', (discount, status) => {
  const document = applyRules(
    createInvoicedDocument({ invoice: { discount } }),
    voidInvoice,
    restoreInvoice,
  );

  expect(document.invoices[0]).toMatchObject({ number: 'INV-0001', status });
});

test('writes off the remaining balance today', () => {
  const document = applyRules(createInvoicedDocument({ payments }), writeOffInvoice);

  expect(document.invoices[0].writeOff).toEqual({ amount: 23000, date: '2027-03-23' });
  expect(calculateOutstandingBalance(document)).toBe(0);
});

test('displays a written-off invoice past its due date as writtenOff', () => {
  const { invoices } = applyRules(createInvoicedDocument(), writeOffInvoice);

  expect(getInvoiceDisplayStatus(invoices[0], '2027-06-01')).toBe('writtenOff');
});

test('reopens the balance when a write-off is undone', () => {
  const document = applyRules(createInvoicedDocument({ payments }), writeOffInvoice, undoWriteOff);

  expect(calculateOutstandingBalance(document)).toBe(23000);
});

test('rejects writing off a paid invoice', () => {
  const document = createInvoicedDocument({ payments: [createPayment({ amount: 33000 })] });

  expect(() => applyRules(document, writeOffInvoice)).toThrow('balance of invoice INV-0001 is 0');
});

test('rejects voiding a written-off invoice', () => {
  expect(() => applyRules(createInvoicedDocument(), writeOffInvoice, voidInvoice)).toThrow(
    'is written off',
  );
});

test('records the instant of sending', () => {
  expect(applyRules(createInvoicedDocument(), markInvoiceSent).invoices[0].sentAt).toBe(
    NOW.toISOString(),
  );
});

test('does not mark a void invoice as sent', () => {
  expect(
    applyRules(createInvoicedDocument(), voidInvoice, markInvoiceSent).invoices[0].sentAt,
  ).toBeNull();
});

test.each(
  Object.entries({ markInvoiceSent, voidInvoice, restoreInvoice, writeOffInvoice, undoWriteOff }),
)('%s returns the same document when repeated', (_name, rule) => {
  const document = applyRules(createInvoicedDocument(), rule);

  expect(applyRules(document, rule)).toBe(document);
});
