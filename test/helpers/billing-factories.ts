import { reconcileInvoices } from '@/domain/billing/reconcile-invoices';

import {
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createLineItem,
  createPayment,
  createProfile,
  createRefund,
} from './factories';

/** One customer with INV-0001 for 330.00 on a completed job. Each status follows the payments. */
export function createInvoicedDocument({ invoice = {}, ...overrides } = {}) {
  const document = createDocument({
    profile: createProfile({ nextInvoiceNo: 2 }),
    customers: [createCustomer()],
    jobs: [createJob({ status: 'completed', start: '2027-03-15T10:30', invoiceId: 'invoice-1' })],
    invoices: [createInvoice({ jobId: 'job-1', ...invoice })],
    ...overrides,
  });
  return reconcileInvoices(document, document.invoices);
}

/** One customer with a 330.00 job today that has no invoice. */
export function createUninvoicedDocument({ job = {}, ...overrides } = {}) {
  return createDocument({ customers: [createCustomer()], jobs: [createJob(job)], ...overrides });
}

/** One customer who owes 100.00, 200.00 and 300.00. The oldest invoice is INV-0002. */
export function createMultiInvoiceDocument(overrides = {}) {
  const invoices = ['2027-02-15', '2027-02-01', '2027-03-15'].map((issueDate, index) =>
    createInvoice({
      id: `invoice-${index + 1}`,
      number: `INV-000${index + 1}`,
      issueDate,
      lines: [createLineItem({ unitPrice: (index + 1) * 10000 })],
    }),
  );
  return createInvoicedDocument({
    profile: createProfile({ nextInvoiceNo: 4 }),
    jobs: [],
    invoices,
    ...overrides,
  });
}

export function createDeposit(overrides = {}) {
  return createPayment({ id: 'deposit-1', invoiceId: null, jobId: 'job-1', ...overrides });
}

export function createDepositRefund(overrides = {}) {
  return createRefund({ invoiceId: null, jobId: 'job-1', ...overrides });
}
