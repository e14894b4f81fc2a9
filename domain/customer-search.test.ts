import { createCustomer } from '@/test/helpers/factories';

import { searchCustomers } from './customer-search';

const CUSTOMERS = [
  createCustomer({ id: 'a', name: 'Élodie Núñez', phone: '(555) 010-0142' }),
  createCustomer({ id: 'b', name: 'Łucja O’Brien', phone: '' }),
  createCustomer({ id: 'c', name: '24 Hour Storage', phone: '+1 555.010.0199' }),
];

test.each([
  ['5550100142', ['a']],
  ['010-0142', ['a']],
  ['+1 (555) 010-0142', ['a']],
  ['5550100199', ['c']],
  ['nunez', ['a']],
  ['élodie', ['a']],
  ['NUNEZ elodie', ['a']],
  ["lucja o'brien", ['b']],
  ['24', ['c']],
  ['zz', []],
  ['zz1', []],
  ['  ', ['a', 'b', 'c']],
])('the query %j finds the customers %j', (query, expectedIds) => {
  expect(searchCustomers(CUSTOMERS, query).map(({ id }) => id)).toEqual(expectedIds);
});
