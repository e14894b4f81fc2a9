import * as z from 'zod';

import { customerSchema } from './customer';
import { expenseSchema } from './expense';
import { crewMemberSchema, truckSchema } from './fleet';
import { haulItemSchema } from './haul-item';
import { invoiceSchema } from './invoice';
import { jobSchema } from './job';
import { paymentSchema, refundSchema } from './payment';
import { priceListSchema } from './price-list';
import { profileSchema } from './profile';
import { quoteSchema } from './quote';

export const DOCUMENT_VERSION = 1;

export const documentSchema = z.object({
  version: z.literal(DOCUMENT_VERSION),
  profile: profileSchema,
  /** Null until the owner accepts or changes the suggested prices. */
  priceList: priceListSchema.nullable().default(null),
  customers: z.array(customerSchema),
  crewMembers: z.array(crewMemberSchema),
  trucks: z.array(truckSchema),
  quotes: z.array(quoteSchema),
  jobs: z.array(jobSchema),
  invoices: z.array(invoiceSchema),
  payments: z.array(paymentSchema),
  haulItems: z.array(haulItemSchema),
  refunds: z.array(refundSchema).default([]),
  expenses: z.array(expenseSchema).default([]),
});
export type BusinessDocument = z.infer<typeof documentSchema>;
