import {
  createCrewMember,
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createLineItem,
  createProfile,
  createQuote,
  createTruck,
} from '@/test/helpers/factories';

import { getNewJobInput } from './new-job-input';

function getInput(prefill, overrides = {}, currentMinute = '2027-03-23T09:41') {
  const profile = createProfile({ taxRatePct: 15 });
  const document = createDocument({ profile, customers: [createCustomer()], ...overrides });
  return getNewJobInput(document, 'job-2', prefill, currentMinute);
}

test.each([
  ['2027-03-23T05:10', '2027-03-23', '09:00'],
  ['2027-03-23T09:41', '2027-03-23', '10:00'],
  ['2027-03-31T23:30', '2027-04-01', '09:00'],
])('at %s suggests %s %s', (currentMinute, date, time) => {
  expect(getInput({}, {}, currentMinute)).toMatchObject({ date, time });
});

test('uses the address of the customer and the tax rate of the profile', () => {
  expect(getInput({ customerId: 'customer-1' })).toMatchObject({
    address: '418 Alder St, Springfield',
    taxRatePct: 15,
  });
});

test('charges no tax to an exempt customer', () => {
  const customers = [createCustomer({ taxExempt: true })];

  expect(getInput({ customerId: 'customer-1' }, { customers })).toMatchObject({
    taxRatePct: 0,
    taxExempt: true,
  });
});

test('carries the lines, discount, tax rate and address of a quote', () => {
  const lines = [createLineItem({ unitPrice: 40000 })];
  const fields = { lines, discount: 4000, taxRatePct: 10, address: '7 Mill Ct' };

  expect(getInput({ quoteId: 'quote-1' }, { quotes: [createQuote(fields)] })).toMatchObject(fields);
});

test('selects the truck when only one is active', () => {
  const trucks = [createTruck({ active: false }), createTruck({ id: 'truck-2' })];

  expect(getInput({}, { trucks }).truckId).toBe('truck-2');
});

describe('a copied job', () => {
  const copyJob = (fields, overrides = {}) =>
    getInput({ copiedJobId: 'job-1' }, { jobs: [createJob(fields)], ...overrides });

  test('has the current tax rate and no discount', () => {
    expect(copyJob({ taxRatePct: 10, discount: 500 })).toMatchObject({
      taxRatePct: 15,
      discount: 0,
    });
  });

  test('omits inactive crew members', () => {
    const crewMembers = [createCrewMember({ active: false }), createCrewMember({ id: 'crew-2' })];

    expect(copyJob({ crewIds: ['crew-1', 'crew-2'] }, { crewMembers }).crewIds).toEqual(['crew-2']);
  });

  test('has the lines of its invoice, which can be corrected after the job', () => {
    const lines = [createLineItem({ unitPrice: 28000 })];
    const invoices = [createInvoice({ lines })];

    expect(copyJob({ invoiceId: 'invoice-1' }, { invoices }).lines).toEqual(lines);
  });

  test('omits a trip fee', () => {
    expect(copyJob({ lines: [createLineItem({ description: 'Trip fee' })] }).lines).toEqual([]);
  });
});
