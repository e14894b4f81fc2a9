import * as z from 'zod';

import {
  addressSchema,
  dayCountSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
} from './fields';

export const customerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phone: shortTextSchema,
  email: shortTextSchema,
  address: addressSchema,
  notes: notesSchema,
  archived: z.boolean(),
  createdAt: instantSchema,
  taxExempt: z.boolean().default(false),
  /** Null selects the profile's paymentTermsDays. */
  paymentTermsDays: dayCountSchema.nullable().default(null),
});
export type Customer = z.infer<typeof customerSchema>;
