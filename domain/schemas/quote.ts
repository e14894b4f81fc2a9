import * as z from 'zod';

import {
  addressSchema,
  dateSchema,
  idSchema,
  imageNameSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  optionalIdSchema,
  pricingSchema,
} from './fields';

export const signatureSchema = z.object({
  name: nameSchema,
  date: dateSchema,
  imageUri: imageNameSchema,
  /** The profile's quoteTerms at the time of signing. */
  terms: notesSchema,
});
export type Signature = z.infer<typeof signatureSchema>;

export const quoteSchema = z.object({
  id: idSchema,
  number: nameSchema,
  customerId: idSchema,
  ...pricingSchema.shape,
  notes: notesSchema,
  validUntil: dateSchema,
  /** The app derives 'expired' from validUntil and does not write it. */
  status: z.enum(['draft', 'sent', 'accepted', 'declined', 'expired', 'converted']),
  jobId: optionalIdSchema,
  createdAt: instantSchema,
  address: addressSchema.default(''),
  taxExempt: z.boolean().default(false),
  signature: signatureSchema.nullable().default(null),
});
export type Quote = z.infer<typeof quoteSchema>;
export type QuoteStatus = Quote['status'];
