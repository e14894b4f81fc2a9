import { createGroupLookup } from '../aggregation';
import { memoizeByIdentity } from '../memoize';
import { findRecord } from '../records';
import type { Customer } from '../schemas/customer';
import type { BusinessDocument } from '../schemas/document';
import { sortByName } from '../sorting';
import { getPhoneKey } from '../text/phone-number';

const RECENT_CUSTOMER_COUNT = 6;

export const getActiveCustomers = memoizeByIdentity((customers: readonly Customer[]) =>
  sortByName(customers.filter(({ archived }) => !archived)),
);

export const getArchivedCustomers = memoizeByIdentity((customers: readonly Customer[]) =>
  sortByName(customers.filter(({ archived }) => archived)),
);

const getCustomersByPhoneKey = createGroupLookup<Customer>(
  ({ phone }) => getPhoneKey(phone) || null,
);

export function findOtherCustomerWithPhone(
  customers: readonly Customer[],
  { id, phone }: Pick<Customer, 'id' | 'phone'>,
): Customer | undefined {
  const phoneKey = getPhoneKey(phone);
  if (phoneKey === '') return undefined;
  return getCustomersByPhoneKey(customers, phoneKey).find((customer) => customer.id !== id);
}

/** The active customers that were last added, quoted or booked, alternating between the three. */
export function getRecentCustomers({ customers, quotes, jobs }: BusinessDocument): Customer[] {
  const recentCustomers = new Set<Customer>();
  for (let offset = 1; offset <= RECENT_CUSTOMER_COUNT; offset++) {
    const customerIds = [
      customers.at(-offset)?.id,
      quotes.at(-offset)?.customerId,
      jobs.at(-offset)?.customerId,
    ];
    for (const customerId of customerIds) {
      const customer = findRecord(customers, customerId);
      if (customer && !customer.archived) recentCustomers.add(customer);
    }
  }
  return [...recentCustomers].slice(0, RECENT_CUSTOMER_COUNT);
}
