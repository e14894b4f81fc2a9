import { memoizeByIdentity } from './memoize';
import type { Customer } from './schemas/customer';
import { getDigits, getPhoneKey, isPhoneText } from './text/phone-number';
import { createTextMatcher, getNormalizedName } from './text/text-search';

const FULL_NUMBER_DIGIT_COUNT = 11;

const getNames = memoizeByIdentity((customers: readonly Customer[]) =>
  customers.map(getNormalizedName),
);
const getPhones = memoizeByIdentity((customers: readonly Customer[]) =>
  customers.map(({ phone }) => getDigits(phone)),
);

/** Matches by name or phone, ignoring case, accents and phone formatting. Keeps the order. */
export function searchCustomers(
  customers: readonly Customer[],
  query: string,
): readonly Customer[] {
  if (query.trim() === '') return customers;
  const names = getNames(customers);
  const matchesName = createTextMatcher(query);
  if (!isPhoneText(query)) {
    return customers.filter((_customer, index) => matchesName(names[index] ?? ''));
  }

  const phones = getPhones(customers);
  const digits = getDigits(query);
  // A query with a country code also finds a number that was saved without one.
  const phoneQuery = (digits.length >= FULL_NUMBER_DIGIT_COUNT && getPhoneKey(digits)) || digits;
  return customers.filter(
    (_customer, index) => phones[index]?.includes(phoneQuery) || matchesName(names[index] ?? ''),
  );
}
