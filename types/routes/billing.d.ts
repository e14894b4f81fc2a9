import type { InvoiceFilter } from '@/domain/billing/invoice-lists';
import type { InvoicingStep } from '@/hooks/billing/useInvoiceJob';

declare global {
  interface TabRoutes {
    Invoices: { filter?: InvoiceFilter } | undefined;
  }

  interface StackRoutes {
    InvoiceDetail: { invoiceId: string };
    InvoiceForm: { invoiceId: string };
    UninvoicedJobs: undefined;
    ExcessDeposit: { jobId: string; nextStep: InvoicingStep };
    Payments: undefined;
    PaymentDetail: { paymentId: string };
    /** Records a payment on an invoice, records a deposit on a job, or edits a payment. Pass one id. */
    PaymentForm: { invoiceId?: string; jobId?: string; paymentId?: string };
    /** batchId selects the stored batch to edit. */
    BatchPaymentForm: { customerId: string; batchId?: string };
    /** Refunds an invoice, refunds the deposit of a job, or edits a refund. Pass one id. */
    RefundForm: { invoiceId?: string; jobId?: string; refundId?: string };
  }

  interface ScreenResults {
    /** The id of the saved refund. */
    RefundForm: string;
  }
}
