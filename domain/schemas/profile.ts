import * as z from 'zod';

import { DEFAULT_REMINDER_LEAD_MIN } from '@/constants/defaults';

import { isCurrencyCode } from '../currencies';
import {
  addressSchema,
  dayCountSchema,
  imageNameSchema,
  nameSchema,
  notesSchema,
  reminderLeadSchema,
  shortTextSchema,
  taxRateSchema,
} from './fields';

const counterSchema = z.int().min(1).max(999_999_999);

export const profileSchema = z.object({
  name: nameSchema,
  logoUri: imageNameSchema.nullable(),
  phone: shortTextSchema,
  email: shortTextSchema,
  address: addressSchema,
  taxRatePct: taxRateSchema,
  currency: z.string().refine(isCurrencyCode),
  invoicePrefix: z.string().trim().max(20),
  nextInvoiceNo: counterSchema,
  nextQuoteNo: counterSchema,
  paymentTermsDays: dayCountSchema,
  overdueReminderDays: dayCountSchema,
  defaultReminderLeadMin: reminderLeadSchema.default(DEFAULT_REMINDER_LEAD_MIN),
  taxId: shortTextSchema.default(''),
  quoteTerms: notesSchema.default(''),
  paymentInstructions: notesSchema.default(''),
  paymentLink: z.string().trim().max(500).default(''),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
});
export type BusinessProfile = z.infer<typeof profileSchema>;
export type Appearance = BusinessProfile['appearance'];
