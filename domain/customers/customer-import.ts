import { getCustomerQuotes } from '../indexes';
import { memoizeByIdentity } from '../memoize';
import { findRecord } from '../records';
import type { Rule } from '../rule';
import type { Customer } from '../schemas/customer';
import { getPhoneKey } from '../text/phone-number';
import { normalizeText } from '../text/text-search';
import { hasCustomerHistory } from './customer-rules';

export type ImportedCustomer = Pick<Customer, 'name' | 'phone' | 'email' | 'address' | 'notes'>;

/** Records that share a key are one customer: the same name with the same phone or email. */
export function listContactKeys(name: string, phones: string[], emails: string[]): string[] {
  const nameKey = normalizeText(name);
  return [...phones.map(getPhoneKey), ...emails.map(normalizeText)]
    .filter(Boolean)
    .map((contactKey) => `${nameKey}\n${contactKey}`);
}

export function getAddressKey(name: string, address: string): string {
  return normalizeText(`${name}\n\n${address.replace(/[\s,]+/g, ' ')}`);
}

function getCustomerKeys(customers: readonly Customer[]): Set<string> {
  const keys = new Set<string>();
  for (const { name, phone, email, address } of customers) {
    for (const key of listContactKeys(name, [phone], [email])) keys.add(key);
    keys.add(getAddressKey(name, address));
  }
  return keys;
}

/** Caches each result, so that the rule, which cannot yield, reuses those of the preview. */
const getExistenceCheck = memoizeByIdentity((customers: readonly Customer[]) => {
  const customerKeys = getCustomerKeys(customers);
  return memoizeByIdentity(({ name, phone, email, address }: ImportedCustomer) => {
    const contactKeys = listContactKeys(name, [phone], [email]);
    const keys = contactKeys.length > 0 ? contactKeys : [getAddressKey(name, address)];
    return keys.some((key) => customerKeys.has(key));
  });
});

/** A candidate without phone and email is matched by name and address. */
export function isExistingCustomer(customers: readonly Customer[], candidate: ImportedCustomer) {
  return getExistenceCheck(customers)(candidate);
}

/** Adds the candidates that match no stored customer. Existing customers never change. */
export const importCustomers: Rule<(ImportedCustomer & { id: string })[]> = (
  document,
  candidates,
  { now },
) => {
  const { customers } = document;
  const createdAt = now.toISOString();
  const newCustomers = candidates
    .filter((candidate) => !findRecord(customers, candidate.id))
    .filter((candidate) => !isExistingCustomer(customers, candidate))
    // A literal is several times faster than a spread, and the rule cannot yield.
    .map(({ id, name, phone, email, address, notes }) => ({
      id,
      name,
      phone,
      email,
      address,
      notes,
      archived: false,
      createdAt,
      taxExempt: false,
      paymentTermsDays: null,
    }));
  if (newCustomers.length === 0) return document;
  return { ...document, customers: customers.concat(newCustomers) };
};

/** Removes the imported customers, except those that now have a quote, job or invoice. */
export const undoCustomerImport: Rule<string[]> = (document, customerIds) => {
  const importedIds = new Set(customerIds);
  const customers = document.customers.filter(
    ({ id }) =>
      !importedIds.has(id) ||
      hasCustomerHistory(document, id) ||
      getCustomerQuotes(document.quotes, id).length > 0,
  );
  return customers.length === document.customers.length ? document : { ...document, customers };
};
