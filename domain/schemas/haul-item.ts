import * as z from 'zod';

import { MAX_QUANTITY } from '@/constants/limits';

import { amountSchema, dateSchema, descriptionSchema, idSchema, imageNameSchema } from './fields';

export const ITEM_FATES = ['resale', 'disposal', 'recycle', 'donate'] as const;
export type ItemFate = (typeof ITEM_FATES)[number];

export const haulItemSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  description: descriptionSchema,
  qty: z.int().positive().max(MAX_QUANTITY),
  fate: z.enum(ITEM_FATES),
  /** For the whole quantity, as is salePrice. */
  disposalFee: amountSchema.nullable(),
  salePrice: amountSchema.nullable(),
  sold: z.boolean(),
  photoUri: imageNameSchema.nullable(),
  saleDate: dateSchema.nullable().default(null),
});
export type HaulItem = z.infer<typeof haulItemSchema>;
