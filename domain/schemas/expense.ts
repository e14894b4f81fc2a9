import * as z from 'zod';

import {
  amountSchema,
  dateSchema,
  idSchema,
  imageNameSchema,
  notesSchema,
  optionalIdSchema,
  positiveAmountSchema,
  shortTextSchema,
} from './fields';

export const EXPENSE_CATEGORIES = ['disposal', 'fuel', 'labor', 'repairs', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const disposalDetailsSchema = z.object({
  facility: shortTextSchema,
  weight: z.number().positive().max(999_999).nullable(),
  weightUnit: z.enum(['lb', 'ton', 'kg', 'tonne']),
  /** Empty, or summing exactly to the expense's amount. */
  shares: z.array(z.object({ jobId: idSchema, amount: amountSchema })),
  /** True when the amount already contains the disposal fees of these jobs' items. */
  includesItemFees: z.boolean(),
});

export const expenseSchema = z.object({
  id: idSchema,
  date: dateSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: positiveAmountSchema,
  truckId: optionalIdSchema,
  note: notesSchema,
  receiptUri: imageNameSchema.nullable(),
  disposal: disposalDetailsSchema.nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;
