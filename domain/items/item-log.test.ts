import {
  createCustomer,
  createDocument,
  createHaulItem,
  createJob,
} from '@/test/helpers/factories';

import { calculateItemTotals, filterItems, getHauledJobs, searchJobsByCustomer } from './item-log';

const items = [
  createHaulItem({ id: 'sofa', sold: true, salePrice: 8000 }),
  createHaulItem({ id: 'desk', salePrice: 500 }),
  createHaulItem({ id: 'tires', fate: 'recycle', qty: 4, disposalFee: 2000 }),
];

test.each([
  [null, 'all', ['tires', 'desk', 'sofa']],
  [null, 'sold', ['sofa']],
  ['resale', 'unsold', ['desk']],
  ['donate', 'all', []],
])('fate %s and sale %s match %j', (fate, sale, expectedIds) => {
  expect(filterItems(items, { fate, sale }).map(({ id }) => id)).toEqual(expectedIds);
});

test('totals quantities, the prices of sold items and each fee once', () => {
  expect(calculateItemTotals(items)).toEqual({ quantity: 6, sales: 8000, disposalFees: 2000 });
});

describe('job picker', () => {
  const document = createDocument({
    customers: [createCustomer(), createCustomer({ id: 'customer-2', name: 'Élodie Núñez' })],
    jobs: [
      createJob({
        id: 'past',
        start: '2027-03-01T08:00',
        status: 'completed',
        customerId: 'customer-2',
      }),
      createJob({ id: 'today' }),
      createJob({ id: 'cancelled', status: 'cancelled' }),
      createJob({ id: 'future', start: '2027-03-24T08:00' }),
    ],
  });

  test('lists the jobs up to today that are not cancelled, latest first', () => {
    expect(getHauledJobs(document.jobs, '2027-03-23')).toMatchObject([
      { id: 'today' },
      { id: 'past' },
    ]);
  });

  test('matches the customer name', () => {
    expect(searchJobsByCustomer(document.jobs, document.customers, 'nunez')).toMatchObject([
      { id: 'past' },
    ]);
  });
});
