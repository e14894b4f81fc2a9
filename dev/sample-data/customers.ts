import type { Customer } from '@/domain/schemas/customer';

import type { SampleContext } from './context';
import {
  COMMERCIAL_CUSTOMERS,
  COMPANY_SUFFIXES,
  CUSTOMER_NOTES,
  FEATURED_CUSTOMERS,
  FIRST_NAMES,
  LAST_NAMES,
  STREET_NAMES,
  TOWN_NAMES,
} from './names';
import { getCyclicItem, type Random } from './random';
import type { JobSlot } from './schedule';

const COMMERCIAL_JOB_INTERVAL = 6;
const JOBS_PER_COMMERCIAL_CUSTOMER = 300;
const REPEAT_CUSTOMER_PROBABILITY = 0.25;

export function isCommercial(customer: Customer): boolean {
  return customer.paymentTermsDays !== null;
}

export function createAddress({ nextInteger, pickItem }: Random): string {
  return `${nextInteger(3, 980)} ${pickItem(STREET_NAMES)}, ${pickItem(TOWN_NAMES)}`;
}

export function addCustomer(
  { document, random, getPastInstant }: SampleContext,
  dayOffset: number,
  overrides: Partial<Customer> = {},
): Customer {
  const index = document.customers.length;
  // The two lists have coprime lengths, so a name repeats only after every pair has been used.
  const name =
    overrides.name ??
    `${getCyclicItem(FIRST_NAMES, index * 7)} ${getCyclicItem(LAST_NAMES, index * 11)}`;
  const phoneDigits = String(100_111 + index).padStart(7, '0');
  const emailLocalPart = name
    .normalize('NFD')
    .replace(/[^\w ]/g, '')
    .replace(/ /g, '.')
    .toLowerCase();
  const customer = {
    id: random.createId(),
    name,
    phone: `(555) ${phoneDigits.slice(0, 3)}-${phoneDigits.slice(3)}`,
    email: random.nextBoolean(0.8) ? `${emailLocalPart}@example.com` : '',
    address: createAddress(random),
    notes: random.nextBoolean(0.15) ? random.pickItem(CUSTOMER_NOTES) : '',
    archived: false,
    createdAt: getPastInstant(dayOffset),
    taxExempt: false,
    paymentTermsDays: null,
    ...overrides,
  };
  document.customers.push(customer);
  return customer;
}

function getCommercialCustomerFields(index: number): Partial<Customer> {
  const name = `${getCyclicItem(LAST_NAMES, index)} ${getCyclicItem(COMPANY_SUFFIXES, index)}`;
  return { name, ...COMMERCIAL_CUSTOMERS[index], paymentTermsDays: 30 };
}

/** Adds the regular customers, and returns a function that selects or adds each job's customer. */
export function createCustomerSelector(context: SampleContext, slots: JobSlot[]) {
  const { document, random } = context;
  const firstDayOffset = (slots[0]?.dayOffset ?? 0) - 7;
  const commercialCount = Math.max(
    COMMERCIAL_CUSTOMERS.length,
    Math.ceil(slots.length / JOBS_PER_COMMERCIAL_CUSTOMER),
  );
  const commercialCustomers = Array.from({ length: commercialCount }, (_, index) =>
    addCustomer(context, firstDayOffset, getCommercialCustomerFields(index)),
  );
  const featuredCustomers = FEATURED_CUSTOMERS.map(
    (fields) =>
      commercialCustomers.find(({ name }) => name === fields.name) ??
      addCustomer(context, firstDayOffset, fields),
  );
  const firstTodayIndex = slots.findIndex(({ dayOffset }) => dayOffset === 0);

  return function selectCustomer({ dayOffset }: JobSlot, jobIndex: number): Customer {
    const featuredCustomer = dayOffset === 0 && featuredCustomers[jobIndex - firstTodayIndex];
    if (featuredCustomer) return featuredCustomer;
    if (jobIndex % COMMERCIAL_JOB_INTERVAL === 0) {
      // Consecutive jobs for one customer make a month's invoices payable as one batch.
      const sequence = Math.floor(jobIndex / COMMERCIAL_JOB_INTERVAL / 2);
      return getCyclicItem(commercialCustomers, sequence);
    }
    const earlierCustomer = random.pickItem(document.customers);
    const isRepeat = !earlierCustomer.archived && random.nextBoolean(REPEAT_CUSTOMER_PROBABILITY);
    return isRepeat ? earlierCustomer : addCustomer(context, dayOffset - 4);
  };
}
