import { createDocument, createInvoice, createPayment, NOW } from '@/test/helpers/factories';

import { calculateDashboard } from './dashboard';
import { planReminders } from './reminder-plan';

const coreDocument = createDocument({
  invoices: [createInvoice({ jobId: 'job-1', status: 'partial' })],
  payments: [createPayment()],
});
delete coreDocument.refunds;
delete coreDocument.expenses;
delete coreDocument.priceList;

test('calculateDashboard accepts a document with only the required fields', () => {
  expect(calculateDashboard(coreDocument, NOW)).toMatchObject({
    monthRevenue: 10000,
    outstandingBalance: 23000,
  });
});

test('planReminders accepts a document with only the required fields', () => {
  expect(planReminders(coreDocument, NOW)).toMatchObject([{ body: 'Dana Whitfield owes $230.00' }]);
});
