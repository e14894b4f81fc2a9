import { getCustomerJobs } from '../indexes';
import { findRecord } from '../records';
import type { Rule } from '../rule';
import type { Customer } from '../schemas/customer';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';
import { replaceJobs } from './job-changes';
import { isJobActive } from './job-status';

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

/** Keeps a job's address unless it is blank or is one of previousCustomer's. */
export function getAddressForCustomer(
  document: BusinessDocument,
  address: string,
  customer: Customer,
  previousCustomer: Customer | undefined,
): string {
  const previousAddresses = getCustomerAddresses(document, previousCustomer?.id ?? '');
  return address === '' || previousAddresses.includes(address) ? customer.address : address;
}

export interface AddressChange {
  customerId: string;
  previousAddress: string;
  address: string;
}

/** The customer's active jobs at previousAddress. Empty when address is blank or unchanged. */
export function getJobsAtPreviousAddress(
  { jobs }: BusinessDocument,
  { customerId, previousAddress, address }: AddressChange,
): Job[] {
  if (address === '' || address === previousAddress) return [];
  return getCustomerJobs(jobs, customerId).filter(
    (job) => isJobActive(job) && job.address === previousAddress,
  );
}

export const changeJobAddresses: Rule<AddressChange> = (document, change) =>
  replaceJobs(
    document,
    getJobsAtPreviousAddress(document, change).map((job) => ({ ...job, address: change.address })),
  );
