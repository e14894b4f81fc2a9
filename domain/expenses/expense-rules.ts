import { sumAmounts } from '../aggregation';
import { DomainError } from '../errors/domain-error';
import { assertRecordExists, findRecord, removeRecord, upsertRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import { sumItemFees } from './disposal-jobs';
import { type ExpenseInput, getSelectedJobIds } from './expense-input';
import { createEvenShares, type JobShare } from './shares';

function createShares(document: BusinessDocument, input: ExpenseInput): JobShare[] {
  const { amount, shareAmounts } = input;
  const jobIds = getSelectedJobIds(document, input);
  for (const jobId of jobIds) assertRecordExists(document.jobs, jobId);
  if (shareAmounts.length === 0) return createEvenShares(amount, jobIds);

  const shares = jobIds.map((jobId, index) => ({ jobId, amount: shareAmounts[index] ?? 0 }));
  const shareSum = sumAmounts(shares);
  if (shareSum !== amount) {
    const message = `shareSum (${shareSum}) differs from amount (${amount})`;
    throw new DomainError('sharesDifferFromAmount', message, { amount, shareSum });
  }
  return shares;
}

function createDisposalDetails(document: BusinessDocument, input: ExpenseInput) {
  const { facility, weight, weightUnit } = input;
  // The form asks only about existing fees, so its default must not hide a fee logged later.
  const includesItemFees =
    input.includesItemFees && sumItemFees(document, getSelectedJobIds(document, input)) > 0;
  return { facility, weight, weightUnit, shares: createShares(document, input), includesItemFees };
}

export const saveExpense: Rule<ExpenseInput> = (document, input) => {
  const { id, date, category, amount, truckId, note, receiptUri } = input;
  if (truckId) assertRecordExists(document.trucks, truckId);
  const disposal = category === 'disposal' ? createDisposalDetails(document, input) : null;
  const expense = { id, date, category, amount, truckId, note, receiptUri, disposal };
  return { ...document, expenses: upsertRecord(document.expenses, expense) };
};

export const deleteExpense: Rule<string> = (document, expenseId) =>
  findRecord(document.expenses, expenseId)
    ? { ...document, expenses: removeRecord(document.expenses, expenseId) }
    : document;
