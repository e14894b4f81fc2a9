import { createInvoicedDocument } from '@/test/helpers/billing-factories';
import {
  createCustomer,
  createJob,
  createLineItem,
  createPayment,
  createProfile,
  createQuote,
  createRuleContext,
} from '@/test/helpers/factories';

import { editInvoice, toInvoiceInput } from './edit-invoice';

const customers = [createCustomer(), createCustomer({ id: 'customer-2', name: 'Ray Okafor' })];
const payments = [createPayment({ amount: 10000 })];

function applyEdit(document, changes) {
  const input = { ...toInvoiceInput(document, document.invoices[0]), ...changes };
  return editInvoice(document, input, createRuleContext());
}

test('returns the same document when nothing changed', () => {
  const document = createInvoicedDocument();

  expect(applyEdit(document, {})).toBe(document);
});

test('marks the invoice paid when the total falls to the amount paid', () => {
  const document = applyEdit(createInvoicedDocument({ payments }), { discount: 23000 });

  expect(document.invoices[0]).toMatchObject({ total: 10000, status: 'paid' });
});

test('reopens a paid invoice when the total rises', () => {
  const document = createInvoicedDocument({ payments: [createPayment({ amount: 33000 })] });

  expect(applyEdit(document, { taxRatePct: 10 }).invoices[0]).toMatchObject({
    total: 36300,
    status: 'partial',
  });
});

test('keeps the tax rate of the invoice after the profile rate changes', () => {
  const document = createInvoicedDocument({
    profile: createProfile({ taxRatePct: 15 }),
    invoice: { lines: [createLineItem({ unitPrice: 20000 })], taxRatePct: 10 },
  });

  expect(applyEdit(document, { notes: 'Thanks' }).invoices[0].total).toBe(22000);
});

test('clears taxExempt when a tax rate is entered', () => {
  const document = createInvoicedDocument({ invoice: { taxExempt: true } });

  expect(applyEdit(document, { taxRatePct: 5 }).invoices[0].taxExempt).toBe(false);
});

test.each([
  [
    'a total below the amount paid',
    { discount: 23001 },
    'total (9999) of invoice INV-0001 is below paidAmount (10000)',
  ],
  [
    'a discount above the subtotal',
    { discount: 33001 },
    'discount (33001) exceeds subtotal (33000)',
  ],
  ['an empty list of lines', { lines: [] }, 'has no lines'],
  [
    'a due date before the issue date',
    { dueDate: '2027-03-14' },
    'is before issueDate (2027-03-15)',
  ],
  ['a future issue date', { issueDate: '2027-03-24' }, 'is after today'],
  ['a change of customer after a payment', { customerId: 'customer-2' }, 'has payments'],
])('rejects %s', (_description, changes, expectedMessage) => {
  expect(() => applyEdit(createInvoicedDocument({ customers, payments }), changes)).toThrow(
    expectedMessage,
  );
});

test.each([
  ['void', { status: 'void' }],
  ['written off', { writeOff: { amount: 33000, date: '2027-03-20' } }],
])('rejects an invoice that is %s', (state, invoice) => {
  expect(() => applyEdit(createInvoicedDocument({ invoice }), { notes: 'Late' })).toThrow(
    `is ${state}`,
  );
});

test('moves the job and its quote to the new customer', () => {
  const jobs = [createJob({ status: 'completed', invoiceId: 'invoice-1', quoteId: 'quote-1' })];
  const quotes = [createQuote({ status: 'converted', jobId: 'job-1' })];
  const expectedRecords = [{ customerId: 'customer-2' }];

  const document = applyEdit(createInvoicedDocument({ customers, jobs, quotes }), {
    customerId: 'customer-2',
  });

  expect(document).toMatchObject({
    invoices: expectedRecords,
    jobs: expectedRecords,
    quotes: expectedRecords,
  });
});

test('clears sentAt when the customer changes', () => {
  const document = createInvoicedDocument({
    customers,
    invoice: { sentAt: '2027-03-15T12:00:00.000Z' },
  });

  expect(applyEdit(document, { customerId: 'customer-2' }).invoices[0].sentAt).toBeNull();
});

test('becomes exempt when the rate is removed for a customer who is now exempt', () => {
  const document = createInvoicedDocument({
    customers: [createCustomer({ taxExempt: true })],
    invoice: { taxRatePct: 10 },
  });

  expect(applyEdit(document, { taxRatePct: 0 }).invoices[0].taxExempt).toBe(true);
});
