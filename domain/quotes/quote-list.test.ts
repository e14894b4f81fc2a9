import { createCustomer, createQuote } from '@/test/helpers/factories';

import { listQuotes, summarizeSentQuotes } from './quote-list';

const TODAY = '2027-03-23';
const customers = [createCustomer(), createCustomer({ id: 'customer-2', name: 'Élodie Núñez' })];
const quotes = [
  createQuote({ number: 'Q-0001', status: 'sent', validUntil: '2027-03-22' }),
  createQuote({ number: 'Q-0002', status: 'sent', customerId: 'customer-2' }),
  createQuote({ number: 'Q-0042', createdAt: '2027-03-23T12:00:00.000Z' }),
];
const listNumbers = ({ filter = 'all', query = '' }) =>
  listQuotes({ quotes, customers }, { filter, query, today: TODAY }).map(({ number }) => number);

test.each([
  ['all', ['Q-0042', 'Q-0002', 'Q-0001']],
  ['sent', ['Q-0002']],
  ['expired', ['Q-0001']],
  ['declined', []],
])('lists the quotes of filter %s, newest first', (filter, expectedNumbers) => {
  expect(listNumbers({ filter })).toEqual(expectedNumbers);
});

test.each([
  ['nunez', ['Q-0002']],
  ['42', ['Q-0042']],
  [' q-0001 ', ['Q-0001']],
  ['zz', []],
])('finds the quotes that match %p', (query, expectedNumbers) => {
  expect(listNumbers({ query })).toEqual(expectedNumbers);
});

test('sums the sent quotes that have not expired', () => {
  expect(summarizeSentQuotes(quotes, TODAY)).toEqual({ quoteCount: 1, total: 33000 });
});
