import { createCustomer, createDocument, createInvoice, createJob } from '@/test/helpers/factories';

import {
  filterInvoices,
  getUninvoicedJobs,
  searchInvoices,
  summarizeInvoices,
} from './invoice-lists';

const invoices = [
  createInvoice({ id: 'due-today', number: 'INV-0001', dueDate: '2027-03-23', poNumber: 'PO-77' }),
  createInvoice({ id: 'overdue', number: 'INV-0002', dueDate: '2027-03-22', status: 'partial' }),
  createInvoice({ id: 'paid', number: 'INV-0003', status: 'paid', customerId: 'customer-2' }),
  createInvoice({ id: 'void', number: 'INV-0004', dueDate: '2027-03-01', status: 'void' }),
  createInvoice({
    id: 'written-off',
    number: 'INV-0005',
    dueDate: '2027-03-01',
    writeOff: { amount: 33000, date: '2027-03-20' },
  }),
];
const getIds = (records) => records.map(({ id }) => id);

test.each([
  ['unpaid', ['overdue', 'due-today']],
  ['overdue', ['overdue']],
  ['paid', ['paid']],
  ['all', ['written-off', 'void', 'paid', 'overdue', 'due-today']],
])('the %s filter lists %j', (filter, expectedIds) => {
  expect(getIds(filterInvoices(invoices, filter, '2027-03-23'))).toEqual(expectedIds);
});

test.each([
  ['0002', ['overdue']],
  ['nunez', ['paid']],
  ['po-77', ['due-today']],
  ['zz', []],
])('the query %s finds %j', (query, expectedIds) => {
  const customers = [createCustomer(), createCustomer({ id: 'customer-2', name: 'Élodie Núñez' })];

  expect(getIds(searchInvoices(invoices, customers, query))).toEqual(expectedIds);
});

test('excludes void invoices from the summary of all invoices', () => {
  expect(summarizeInvoices(createDocument({ invoices }), invoices, 'all')).toEqual({
    invoiceCount: 4,
    amount: 132000,
  });
});

test('lists completed jobs without an invoice, newest first', () => {
  const jobs = [
    createJob({ id: 'older', status: 'completed', start: '2027-03-01T08:00' }),
    createJob({ id: 'invoiced', status: 'completed', invoiceId: 'paid' }),
    createJob({ id: 'scheduled' }),
    createJob({ id: 'newer', status: 'completed' }),
  ];

  expect(getIds(getUninvoicedJobs(jobs))).toEqual(['newer', 'older']);
});
