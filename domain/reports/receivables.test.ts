import { createDocument, createInvoice } from '@/test/helpers/factories';

import { calculateReceivables } from './receivables';

test.each([
  ['2027-04-02', 'notDue'],
  ['2027-04-01', 'notDue'],
  ['2027-03-31', 'days1To30'],
  ['2027-03-02', 'days1To30'],
  ['2027-03-01', 'days31To60'],
  ['2027-01-31', 'days31To60'],
  ['2027-01-30', 'days61To90'],
  ['2027-01-01', 'days61To90'],
  ['2026-12-31', 'over90Days'],
])('on 2027-04-01 an invoice due %s is in bucket %s', (dueDate, expectedBucket) => {
  const document = createDocument({ invoices: [createInvoice({ dueDate })] });

  const { owedByAge } = calculateReceivables(document, '2027-04-01');

  expect(owedByAge.find(({ value }) => value === 33000).key).toBe(expectedBucket);
});
