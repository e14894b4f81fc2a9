interface TabRoutes {
  Invoices: { filter?: 'unpaid' | 'overdue' | 'paid' | 'all' } | undefined;
}

interface StackRoutes {
  InvoiceDetail: { invoiceId: string };
  UninvoicedJobs: undefined;
  Payments: undefined;
  /** Records a payment on an invoice, records a deposit on a job, or edits a payment. */
  PaymentForm: { invoiceId: string } | { jobId: string } | { paymentId: string };
  BatchPaymentForm: { customerId: string };
}
