import {
  createCustomer,
  createDocument,
  createLineItem,
  createProfile,
  createQuote,
  createRuleContext,
} from '@/test/helpers/factories';

import { toQuoteInput } from './quote-input';
import { saveQuote } from './quote-rules';
import { signQuote } from './quote-signature';

const context = createRuleContext();

function createSignedDocument() {
  const document = createDocument({
    profile: createProfile({ quoteTerms: 'No hazardous waste.' }),
    customers: [createCustomer(), createCustomer({ id: 'customer-2' })],
    quotes: [createQuote()],
  });
  return signQuote(document, { quoteId: 'quote-1', name: 'Dana', imageUri: 'a.png' }, context);
}

function saveSignedQuote(changes) {
  const input = { ...toQuoteInput(createQuote()), id: 'quote-1', ...changes };
  return saveQuote(createSignedDocument(), input, context).quotes[0];
}

test('accepts the quote with the name, date, image and current terms', () => {
  expect(createSignedDocument().quotes[0]).toMatchObject({
    status: 'accepted',
    signature: {
      name: 'Dana',
      date: '2027-03-23',
      imageUri: 'a.png',
      terms: 'No hazardous waste.',
    },
  });
});

test.each([
  ['a unit price', { lines: [createLineItem({ unitPrice: 33001 })] }],
  ['a description', { lines: [createLineItem({ description: 'Piano' })] }],
  ['the line count', { lines: [createLineItem(), createLineItem()] }],
  ['the discount', { discount: 1 }],
  ['the tax rate', { taxRatePct: 1 }],
  ['the customer', { customerId: 'customer-2' }],
])('returns a signed quote to an unsigned draft when %s changes', (_field, changes) => {
  expect(saveSignedQuote(changes)).toMatchObject({ status: 'draft', signature: null });
});

test('keeps the signature when the notes, address and date change', () => {
  const quote = saveSignedQuote({ notes: 'Gate', address: '7 Mill Ct', validUntil: '2027-05-01' });

  expect(quote).toMatchObject({ status: 'accepted', signature: { name: 'Dana' } });
});
