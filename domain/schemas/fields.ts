import Big from 'big.js';
import * as z from 'zod';

import {
  MAX_AMOUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_LINE_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_TERM_DAYS,
  QUANTITY_DECIMAL_COUNT,
  TAX_RATE_DECIMAL_COUNT,
} from '@/constants/limits';

function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Number.isInteger(value) || new Big(value).round(decimalCount).eq(value);
}

export const idSchema = z.string().min(1).max(64);
export const optionalIdSchema = idSchema.nullable();

export const shortTextSchema = z.string().trim().max(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const addressSchema = z.string().trim().max(MAX_DESCRIPTION_LENGTH);
export const descriptionSchema = z.string().trim().min(1).max(MAX_DESCRIPTION_LENGTH);
export const notesSchema = z.string().trim().max(MAX_NOTES_LENGTH);

/** A local calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();
/** A local time of day, `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1 });
/** A local wall-clock time without a zone, `YYYY-MM-DDTHH:mm`. */
export const dateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
/** An ISO 8601 instant. */
export const instantSchema = z.iso.datetime({ offset: true });

/** Integer minor units of the profile's currency. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const positiveAmountSchema = z.int().positive().max(MAX_AMOUNT);
export const dayCountSchema = z.int().min(0).max(MAX_TERM_DAYS);

const quantitySchema = z
  .number()
  .positive()
  .max(MAX_QUANTITY)
  .refine((value) => hasAtMostDecimals(value, QUANTITY_DECIMAL_COUNT));

export const taxRateSchema = z
  .number()
  .min(0)
  .max(100)
  .refine((value) => hasAtMostDecimals(value, TAX_RATE_DECIMAL_COUNT));

/** The name of a file in the images directory. It cannot contain a path. */
export const imageNameSchema = z.string().regex(/^[\w-]{1,100}\.(?:jpg|png)$/);

export const REMINDER_LEAD_MINUTES = [0, 30, 60, 1440] as const;
export const reminderLeadSchema = z.literal(REMINDER_LEAD_MINUTES);

export const lineItemSchema = z.object({
  description: descriptionSchema,
  qty: quantitySchema,
  unit: shortTextSchema,
  unitPrice: amountSchema,
});
export type LineItem = z.infer<typeof lineItemSchema>;

/** The priced part that a quote, a job and an invoice share. */
export const pricingSchema = z.object({
  lines: z.array(lineItemSchema).max(MAX_LINE_COUNT),
  discount: amountSchema,
  taxRatePct: taxRateSchema,
});
export type Pricing = z.infer<typeof pricingSchema>;
