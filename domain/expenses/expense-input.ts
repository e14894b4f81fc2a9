import * as z from 'zod';

import { getDatePart } from '../dates';
import { findOnlyActiveId } from '../fleet/resources';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import { disposalDetailsSchema, type Expense, expenseSchema } from '../schemas/expense';
import { amountSchema, idSchema } from '../schemas/fields';
import { suggestJobIds } from './disposal-jobs';
import { createEvenShares } from './shares';

const inputFieldsSchema = expenseSchema.omit({ disposal: true }).extend({
  ...disposalDetailsSchema.omit({ shares: true }).shape,
  /** Null selects the suggested jobs, which follow date and truckId. */
  jobIds: z.array(idSchema).nullable(),
  /** The share of each of jobIds. Empty selects an even split. */
  shareAmounts: z.array(amountSchema),
});
export type ExpenseInput = z.infer<typeof inputFieldsSchema>;

const BLANK_DISPOSAL_FIELDS = { facility: '', weight: null, shareAmounts: [] };

/** The form hides the disposal fields for other categories, so their values must not be checked. */
export const expenseInputSchema = z.preprocess(
  (input: ExpenseInput) =>
    input.category === 'disposal' ? input : { ...input, ...BLANK_DISPOSAL_FIELDS },
  inputFieldsSchema,
);

export function getSelectedJobIds(
  document: BusinessDocument,
  input: Pick<ExpenseInput, 'id' | 'date' | 'truckId' | 'jobIds'>,
): string[] {
  return input.jobIds ?? suggestJobIds(document, input);
}

function getDefaultDisposalFields({ expenses, profile }: BusinessDocument) {
  const lastDisposal = expenses.findLast(({ disposal }) => disposal)?.disposal;
  return {
    ...BLANK_DISPOSAL_FIELDS,
    facility: lastDisposal?.facility ?? '',
    weightUnit: lastDisposal?.weightUnit ?? (profile.currency === 'USD' ? 'lb' : 'kg'),
    includesItemFees: true,
    jobIds: null,
  };
}

/** The values of a new disposal expense, without its amount. It carries jobId when that is set. */
export function getNewExpenseInput(
  document: BusinessDocument,
  { id, today, jobId }: { id: string; today: string; jobId?: string },
): Omit<ExpenseInput, 'amount'> {
  const job = findRecord(document.jobs, jobId);
  const trip = {
    id,
    date: job ? getDatePart(job.start) : today,
    truckId: job?.truckId ?? findOnlyActiveId(document.trucks),
  };
  return {
    ...trip,
    category: 'disposal',
    note: '',
    receiptUri: null,
    ...getDefaultDisposalFields(document),
    jobIds: job ? [...new Set([...suggestJobIds(document, trip), job.id])] : null,
  };
}

export function toExpenseInput(document: BusinessDocument, expense: Expense): ExpenseInput {
  const { disposal, ...fields } = expense;
  if (!disposal) return { ...fields, ...getDefaultDisposalFields(document), jobIds: [] };

  const { shares, ...details } = disposal;
  const jobIds = shares.map(({ jobId }) => jobId);
  const isEven = createEvenShares(expense.amount, jobIds).every(
    ({ amount }, index) => amount === shares[index]?.amount,
  );
  const shareAmounts = isEven ? [] : shares.map(({ amount }) => amount);
  return { ...fields, ...details, jobIds, shareAmounts };
}
