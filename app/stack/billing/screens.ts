import { BatchPaymentFormScreen } from './batch-payment-form-screen';
import { ExcessDepositScreen } from './excess-deposit-screen';
import { InvoiceDetailScreen } from './invoice-detail-screen';
import { InvoiceFormScreen } from './invoice-form-screen';
import { PaymentDetailScreen } from './payment-detail-screen';
import { PaymentFormScreen } from './payment-form-screen';
import { PaymentsScreen } from './payments-screen';
import { RefundFormScreen } from './refund-form-screen';
import { UninvoicedJobsScreen } from './uninvoiced-jobs-screen';

export const billingScreens = {
  InvoiceDetail: InvoiceDetailScreen,
  InvoiceForm: InvoiceFormScreen,
  UninvoicedJobs: UninvoicedJobsScreen,
  ExcessDeposit: ExcessDepositScreen,
  Payments: PaymentsScreen,
  PaymentDetail: PaymentDetailScreen,
  PaymentForm: PaymentFormScreen,
  BatchPaymentForm: BatchPaymentFormScreen,
  RefundForm: RefundFormScreen,
};
