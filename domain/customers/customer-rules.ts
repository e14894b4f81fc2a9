import type * as z from 'zod';

import { DomainError } from '../errors/domain-error';
import { getCustomerInvoices, getCustomerJobs } from '../indexes';
import { findRecord, removeRecord, updateRecord, upsertRecord } from '../records';
import type { Rule } from '../rule';
import { customerSchema } from '../schemas/customer';
import type { BusinessDocument } from '../schemas/document';
import { isPhoneText } from '../text/phone-number';

export const customerInputSchema = customerSchema.omit({ archived: true, createdAt: true });
export type CustomerInput = z.infer<typeof customerInputSchema>;

/** query is the search text that found no customer. It becomes the phone or the name. */
export function getNewCustomerInput(id: string, query: string): CustomerInput {
  const identity = isPhoneText(query) ? { name: '', phone: query } : { name: query, phone: '' };
  return {
    id,
    ...identity,
    email: '',
    address: '',
    notes: '',
    taxExempt: false,
    paymentTermsDays: null,
  };
}

export const saveCustomer: Rule<CustomerInput> = (document, input, { now }) => {
  const customer = {
    archived: false,
    createdAt: now.toISOString(),
    ...findRecord(document.customers, input.id),
    ...input,
  };
  return { ...document, customers: upsertRecord(document.customers, customer) };
};

export const setCustomerArchived: Rule<{ customerId: string; archived: boolean }> = (
  document,
  { customerId, archived },
) => ({
  ...document,
  customers: updateRecord(document.customers, customerId, { archived }),
});

export function hasCustomerHistory(document: BusinessDocument, customerId: string): boolean {
  return (
    getCustomerJobs(document.jobs, customerId).length > 0 ||
    getCustomerInvoices(document.invoices, customerId).length > 0
  );
}

/** Also deletes the customer's quotes. */
export const deleteCustomer: Rule<{ customerId: string }> = (document, { customerId }) => {
  if (hasCustomerHistory(document, customerId)) {
    throw new DomainError('customerHasHistory', `customer ${customerId} has jobs or invoices`, {});
  }
  return {
    ...document,
    customers: removeRecord(document.customers, customerId),
    quotes: document.quotes.filter((quote) => quote.customerId !== customerId),
  };
};
