import type { BillingErrors } from '@/domain/errors/billing-errors';

import type { MessageTable } from './message-table';

export const billingMessages: MessageTable<BillingErrors> = {
  jobNotCompleted: () => 'Complete the job before you invoice it.',
  invoiceHasNoLines: () => 'An invoice needs at least one line.',
  depositExceedsPrice: ({ excess }, { formatAmount }) =>
    `The deposit is ${formatAmount(excess)} more than the price. Refund it or keep it as a tip.`,
  invoiceVoided: ({ number }) => `${number} is void. Restore it first.`,
  invoiceWrittenOff: ({ number }) => `${number} is written off. Undo the write-off first.`,
  invoiceHasPayments: () =>
    'An invoice with payments can’t be voided. Refund it, write it off, or delete its payments first.',
  invoiceCustomerLocked: () => 'An invoice with payments stays with its customer.',
  invoiceHasNoBalance: () => 'Nothing is owed on this invoice.',
  totalBelowPaid: ({ paidAmount }, { formatAmount }) =>
    `The total can’t be less than the ${formatAmount(paidAmount)} already paid.`,
  dueDateBeforeIssueDate: () => 'The due date can’t be before the issue date.',
  dateInFuture: () => 'Choose today or an earlier date.',
  paymentNotPositive: () => 'Enter more than zero.',
  paymentExceedsBalance: ({ balance }, { formatAmount }) =>
    `That’s more than the ${formatAmount(balance)} still owed.`,
  paymentInBatch: () => 'This payment covers several invoices. Change it as a whole.',
  depositOnCancelledJob: () =>
    'A cancelled job can’t hold a deposit. Put it back on the schedule first.',
  allocationExceedsBalance: ({ number, balance }, { formatAmount }) =>
    `That’s more than the ${formatAmount(balance)} still owed on ${number}.`,
  allocationMismatch: ({ amount, allocatedAmount }, { formatAmount }) =>
    `The invoices below add up to ${formatAmount(allocatedAmount)}, not ${formatAmount(amount)}.`,
  refundExceedsPaid: ({ refundableAmount }, { formatAmount }) =>
    `That’s more than the ${formatAmount(refundableAmount)} you can refund.`,
  refundBeforePayment: ({ date }, { formatDate }) =>
    `The refund on ${formatDate(date)} would come before the payment it returns.`,
  refundReductionOverpays: () =>
    'That would leave the invoice overpaid. Raise its total or lower a payment first.',
  paymentsBelowRefunds: ({ refundedAmount }, { formatAmount }) =>
    `Payments can’t be less than the ${formatAmount(refundedAmount)} refunded. Change the refund first.`,
};
