import {
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createQuote,
  createRuleContext,
} from '@/test/helpers/factories';

import { deleteCustomer, getNewCustomerInput, saveCustomer } from './customer-rules';

const context = createRuleContext();

test('adds one customer when the same input is saved twice', () => {
  const input = getNewCustomerInput('new-id', 'Ray Okafor');

  const document = saveCustomer(saveCustomer(createDocument(), input, context), input, context);

  expect(document.customers.map(({ name }) => name)).toEqual(['Ray Okafor']);
});

test('keeps an edited customer archived', () => {
  const document = createDocument({ customers: [createCustomer({ archived: true })] });

  const { customers } = saveCustomer(document, getNewCustomerInput('customer-1', 'Dana'), context);

  expect(customers).toMatchObject([{ name: 'Dana', archived: true }]);
});

test('prefills the phone from a search for a number', () => {
  expect(getNewCustomerInput('new-id', '555-0142')).toMatchObject({ name: '', phone: '555-0142' });
});

test('deletes only the quotes of the deleted customer', () => {
  const document = createDocument({
    customers: [createCustomer(), createCustomer({ id: 'customer-2' })],
    quotes: [createQuote(), createQuote({ id: 'quote-2', customerId: 'customer-2' })],
  });

  const { quotes } = deleteCustomer(document, { customerId: 'customer-1' }, context);

  expect(quotes.map(({ id }) => id)).toEqual(['quote-2']);
});

test.each([
  ['a job', { jobs: [createJob({ status: 'cancelled' })] }],
  ['an invoice', { invoices: [createInvoice({ status: 'void' })] }],
])('rejects deleting a customer with %s', (_name, records) => {
  const document = createDocument({ customers: [createCustomer()], ...records });

  expect(() => deleteCustomer(document, { customerId: 'customer-1' }, context)).toThrow(
    'has jobs or invoices',
  );
});
