import { createErrorMatcher } from '@/test/helpers/error-matcher';
import {
  createDocument,
  createExpense,
  createInvoice,
  createProfile,
  createQuote,
  createRuleContext,
} from '@/test/helpers/factories';

import { updateProfile } from './profile-rules';

const context = createRuleContext();

test('changes to any currency while no amount is stored', () => {
  expect(updateProfile(createDocument(), { currency: 'JPY' }, context).profile.currency).toBe(
    'JPY',
  );
});

test('changes to a currency with the same decimals while a quote exists', () => {
  const document = createDocument({ quotes: [createQuote()] });

  expect(updateProfile(document, { currency: 'EUR' }, context).profile.currency).toBe('EUR');
});

test('rejects a currency with other decimals while a quote exists', () => {
  const document = createDocument({ quotes: [createQuote()] });

  expect(() => updateProfile(document, { currency: 'JPY' }, context)).toThrow('other decimals');
});

test.each([
  ['an invoice', { invoices: [createInvoice()] }],
  ['an expense', { expenses: [createExpense()] }],
])('locks the currency once %s exists', (_name, records) => {
  expect(() => updateProfile(createDocument(records), { currency: 'EUR' }, context)).toThrow(
    'is locked',
  );
});

test.each(['nextInvoiceNo', 'nextQuoteNo'])('rejects a lower %s', (counter) => {
  const document = createDocument({ profile: createProfile({ [counter]: 8 }) });

  expect(() => updateProfile(document, { [counter]: 7 }, context)).toThrow(
    `${counter} (7) is below 8`,
  );
});

test.each([
  ['venmo.com/u/Haul-Co', 'https://venmo.com/u/Haul-Co'],
  ['cash.app/$haulco', 'https://cash.app/$haulco'],
  ['Https://pay.example.com?to=a@b.co', 'Https://pay.example.com?to=a@b.co'],
  ['', ''],
])('stores the payment link %j as %j', (paymentLink, expectedLink) => {
  expect(updateProfile(createDocument(), { paymentLink }, context).profile.paymentLink).toBe(
    expectedLink,
  );
});

test.each([
  '@haulco',
  'pay@example.com',
  '555.010.0111',
  'https://',
  'venmo.com/haul co',
  'javascript:alert(1)',
  `example.com/${'a'.repeat(485)}`,
])('rejects the payment link %j', (paymentLink) => {
  expect(() => updateProfile(createDocument(), { paymentLink }, context)).toThrow(
    createErrorMatcher('invalidPaymentLink'),
  );
});
