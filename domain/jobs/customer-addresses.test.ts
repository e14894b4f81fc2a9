import { createCustomer, createDocument, createJob } from '@/test/helpers/factories';

import { getAddressForCustomer, getCustomerAddresses } from './customer-addresses';

test('lists the own address, then distinct job addresses from the last booked', () => {
  const customers = [createCustomer({ address: '90 Harbor Rd' })];
  const jobs = ['7 Mill Ct', '', '90 harbor rd', '14 Canal St'].map((address) =>
    createJob({ address }),
  );

  expect(getCustomerAddresses({ customers, jobs }, 'customer-1')).toEqual([
    '90 Harbor Rd',
    '14 Canal St',
    '7 Mill Ct',
  ]);
});

test.each([
  ['', '9 Elm St'],
  ['418 Alder St, Springfield', '9 Elm St'],
  ['7 Mill Ct', '7 Mill Ct'],
])('a change of customer turns the address "%s" into "%s"', (address, expectedAddress) => {
  const customers = [createCustomer(), createCustomer({ id: 'customer-2', address: '9 Elm St' })];
  const [previousCustomer, customer] = customers;

  expect(
    getAddressForCustomer(createDocument({ customers }), address, customer, previousCustomer),
  ).toBe(expectedAddress);
});
