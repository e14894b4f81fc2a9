import * as z from 'zod';

import {
  amountSchema,
  dateSchema,
  idSchema,
  notesSchema,
  optionalIdSchema,
  positiveAmountSchema,
} from './fields';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'cheque', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const paymentSchema = z.object({
  id: idSchema,
  /** Null for a deposit until its job is invoiced. */
  invoiceId: optionalIdSchema,
  /** Excludes the tip. Zero only for a deposit that was converted to a tip in full. */
  amount: amountSchema,
  date: dateSchema,
  method: z.enum(PAYMENT_METHODS),
  note: notesSchema,
  /** Set for a deposit only, and kept after the job is invoiced. */
  jobId: optionalIdSchema.default(null),
  tip: amountSchema.default(0),
  /** Shared by the parts of one payment that was spread over several invoices. */
  batchId: optionalIdSchema.default(null),
});
export type Payment = z.infer<typeof paymentSchema>;

/** Exactly one of invoiceId (an invoice refund) and jobId (a deposit refund) is set, permanently. */
export const refundSchema = z.object({
  id: idSchema,
  invoiceId: optionalIdSchema,
  jobId: optionalIdSchema,
  amount: positiveAmountSchema,
  date: dateSchema,
  method: z.enum(PAYMENT_METHODS),
  note: notesSchema,
});
export type Refund = z.infer<typeof refundSchema>;
