import * as z from 'zod';

import { amountSchema, idSchema, nameSchema, shortTextSchema } from './fields';

export const loadStepSchema = z.object({
  id: idSchema,
  label: nameSchema,
  /** The part of a full truck that the step fills. */
  fraction: z.number().positive().max(1),
  price: amountSchema.nullable(),
});
export type LoadStep = z.infer<typeof loadStepSchema>;

export const extraSchema = z.object({
  id: idSchema,
  name: nameSchema,
  unit: shortTextSchema,
  price: amountSchema.nullable(),
});
export type Extra = z.infer<typeof extraSchema>;

export const priceListSchema = z.object({
  /** Null selects the capacity of the first truck. */
  fullLoadYd3: z.number().positive().max(999).nullable(),
  loadSteps: z.array(loadStepSchema).max(20),
  extras: z.array(extraSchema).max(100),
});
export type PriceList = z.infer<typeof priceListSchema>;
