import {
  createCustomer,
  createDocument,
  createQuote,
  createRuleContext,
} from '@/test/helpers/factories';

import { importCustomers, undoCustomerImport } from './customer-import';

function createCandidate(overrides = {}) {
  return {
    id: 'new-1',
    name: 'Dana Whitfield',
    phone: '',
    email: '',
    address: '',
    notes: '',
    ...overrides,
  };
}

function countCustomersAfterImport(candidate) {
  const document = createDocument({ customers: [createCustomer()] });
  return importCustomers(document, [candidate], createRuleContext()).customers.length;
}

describe('importCustomers', () => {
  test.each([
    [
      'the same name and phone in another spelling',
      { name: 'DANA WHITFIELD', phone: '+1 555.010.0111' },
    ],
    ['the same name and email', { phone: '555-010-0999', email: 'Dana@Example.com' }],
    ['the same name and address without phone or email', { address: '418 Alder St Springfield' }],
  ])('skips a candidate with %s', (_description, fields) => {
    expect(countCustomersAfterImport(createCandidate(fields))).toBe(1);
  });

  test.each([
    ['only the name', { phone: '555-010-0999' }],
    ['only the phone', { name: 'Sam Whitfield', phone: '(555) 010-0111' }],
  ])('adds a candidate that shares %s', (_description, fields) => {
    expect(countCustomersAfterImport(createCandidate(fields))).toBe(2);
  });

  test('returns the same document when name-only candidates are imported again', () => {
    const createCandidates = (...ids) => ids.map((id) => createCandidate({ id }));
    const document = importCustomers(
      createDocument(),
      createCandidates('a', 'b'),
      createRuleContext(),
    );

    expect(document.customers).toHaveLength(2);
    expect(importCustomers(document, createCandidates('c', 'd'), createRuleContext())).toBe(
      document,
    );
  });
});

describe('undoCustomerImport', () => {
  test('keeps earlier customers and imported ones that have a quote', () => {
    const document = createDocument({
      customers: ['earlier', 'quoted', 'unused'].map((id) => createCustomer({ id })),
      quotes: [createQuote({ customerId: 'quoted' })],
    });

    const { customers } = undoCustomerImport(document, ['quoted', 'unused'], createRuleContext());

    expect(customers.map(({ id }) => id)).toEqual(['earlier', 'quoted']);
  });
});
