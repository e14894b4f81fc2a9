/** The errorFields of a form that has an amount and a date of money received or returned. */
export const PAYMENT_ERROR_FIELDS = {
  paymentNotPositive: 'amount',
  paymentExceedsBalance: 'amount',
  paymentsBelowRefunds: 'amount',
  allocationMismatch: 'amount',
  depositOnCancelledJob: 'amount',
  refundExceedsPaid: 'amount',
  refundReductionOverpays: 'amount',
  refundBeforePayment: 'date',
  dateInFuture: 'date',
} as const;
