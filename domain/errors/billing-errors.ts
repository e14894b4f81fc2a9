import type { NoDetails } from './common-errors';

export interface BillingErrors {
  jobNotCompleted: NoDetails;
  invoiceHasNoLines: NoDetails;
  depositExceedsPrice: { excess: number };
  invoiceVoided: { number: string };
  invoiceWrittenOff: { number: string };
  invoiceHasPayments: NoDetails;
  invoiceCustomerLocked: NoDetails;
  invoiceHasNoBalance: NoDetails;
  totalBelowPaid: { paidAmount: number };
  dueDateBeforeIssueDate: NoDetails;
  dateInFuture: NoDetails;
  paymentNotPositive: NoDetails;
  paymentExceedsBalance: { balance: number };
  paymentInBatch: NoDetails;
  depositOnCancelledJob: NoDetails;
  allocationExceedsBalance: { number: string; balance: number };
  allocationMismatch: { amount: number; allocatedAmount: number };
  refundExceedsPaid: { refundableAmount: number };
  refundBeforePayment: { date: string };
  refundReductionOverpays: NoDetails;
  paymentsBelowRefunds: { refundedAmount: number };
}
