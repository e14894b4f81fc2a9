import * as z from 'zod';

import { MAX_EXTRA_COUNT, MAX_LOAD_STEP_COUNT } from '@/constants/limits';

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
  loadSteps: z.array(loadStepSchema).max(MAX_LOAD_STEP_COUNT),
  extras: z.array(extraSchema).max(MAX_EXTRA_COUNT),
});
export type PriceList = z.infer<typeof priceListSchema>;
