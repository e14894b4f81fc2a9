import * as z from 'zod';

import {
  addressSchema,
  amountSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  optionalIdSchema,
  positiveAmountSchema,
  pricingSchema,
  shortTextSchema,
} from './fields';

export const invoiceSchema = z.object({
  id: idSchema,
  number: nameSchema,
  customerId: idSchema,
  jobId: optionalIdSchema,
  ...pricingSchema.shape,
  total: amountSchema,
  issueDate: dateSchema,
  dueDate: dateSchema,
  /** Follows the payments alone; a write-off does not change it. */
  status: z.enum(['unpaid', 'partial', 'paid', 'void']),
  reminderNotificationId: z.string().nullable(),
  billToName: shortTextSchema.default(''),
  billToAddress: addressSchema.default(''),
  notes: notesSchema.default(''),
  poNumber: shortTextSchema.default(''),
  taxExempt: z.boolean().default(false),
  sentAt: instantSchema.nullable().default(null),
  writeOff: z.object({ amount: positiveAmountSchema, date: dateSchema }).nullable().default(null),
});
export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoiceStatus = Invoice['status'];
