import { createCustomer, createJob } from '@/test/helpers/factories';

import { getCustomerAddresses } from './customer-addresses';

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
