import { groupBy } from '@/domain/aggregation';
import { calculateCustomerBalance } from '@/domain/billing/balances';
import { listCashEntries, type SaleEntry } from '@/domain/reports/cash-entries';
import { sumValues } from '@/domain/reports/figures';
import { listInvoicedEntries } from '@/domain/reports/sales-tax';
import type { Customer } from '@/domain/schemas/customer';
import { sortByName } from '@/domain/sorting';

import { createExportTable, type ExportQuery } from './export-table';

/** Calls listEntries for the first cell, because the export screen only counts the rows. */
function createTotalReader(listEntries: () => readonly SaleEntry[]) {
  let entriesByCustomer: Map<string, SaleEntry[]> | undefined;
  return ({ id }: Customer) => {
    entriesByCustomer ??= groupBy(listEntries(), ({ sale }) => sale.customerId);
    return { amount: sumValues(entriesByCustomer.get(id) ?? []) };
  };
}

/** Lists every customer, so that the balances sum to the outstanding balance. */
export function createCustomerTable({ document, range }: ExportQuery) {
  const { customers } = document;
  const rows = { length: customers.length, listRows: () => sortByName(customers) };
  return createExportTable(rows, {
    Name: ({ name }) => name,
    Phone: ({ phone }) => phone,
    Email: ({ email }) => email,
    Address: ({ address }) => address,
    Notes: ({ notes }) => notes,
    'Tax exempt': ({ taxExempt }) => (taxExempt ? 'Yes' : 'No'),
    Archived: ({ archived }) => (archived ? 'Yes' : 'No'),
    'Invoiced in period': createTotalReader(() => listInvoicedEntries(document, range)),
    'Paid in period': createTotalReader(() => listCashEntries(document, range)),
    'Balance today': ({ id }) => ({ amount: calculateCustomerBalance(document, id) }),
  });
}
