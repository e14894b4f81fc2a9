import { getCustomerJobs } from '../indexes';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';

const MAX_ADDRESS_COUNT = 12;

/** The customer's own address, then the distinct addresses of their jobs, last booked first. */
export function getCustomerAddresses(
  { customers, jobs }: Pick<BusinessDocument, 'customers' | 'jobs'>,
  customerId: string,
): string[] {
  const jobAddresses = getCustomerJobs(jobs, customerId).map(({ address }) => address);
  const addressesByKey = new Map<string, string>();
  for (const address of [findRecord(customers, customerId)?.address, ...jobAddresses.reverse()]) {
    if (!address || addressesByKey.has(address.toLowerCase())) continue;
    addressesByKey.set(address.toLowerCase(), address);
    if (addressesByKey.size === MAX_ADDRESS_COUNT) break;
  }
  return [...addressesByKey.values()];
}
