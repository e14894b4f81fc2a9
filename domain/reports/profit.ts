import { type DateRange, isInRange } from '../dates';
import type { BusinessDocument } from '../schemas/document';
import { type Expense, EXPENSE_CATEGORIES } from '../schemas/expense';
import type { CashEntry } from './cash-entries';
import {
  createFigure,
  createFixedFigures,
  createRankedFigures,
  replaceValue,
  type ReportEntry,
} from './figures';
import type { ItemEntries } from './item-entries';

interface TruckEntry extends ReportEntry {
  truckId: string | null;
}

function createTruckEntry(
  { type, recordId, date }: ReportEntry,
  value: number,
  truckId: string | null,
): TruckEntry {
  return { type, recordId, date, value, truckId };
}

function createExpenseEntry({ id, date, amount, truckId, category }: Expense) {
  return { type: 'expense' as const, recordId: id, date, value: -amount, truckId, category };
}

/** Profit is payments less refunds and their tax, plus resale, less expenses and disposal fees. */
export function calculateProfitSections(
  document: BusinessDocument,
  range: DateRange,
  cashEntries: readonly CashEntry[],
  { sales, fees }: ItemEntries,
) {
  const expenses = document.expenses
    .filter(({ date }) => isInRange(date, range))
    .map(createExpenseEntry);
  // A deposit that became a tip in full has no amount.
  const revenueEntries = cashEntries.filter(({ value }) => value !== 0);
  const taxedEntries = cashEntries.filter(({ tax }) => tax !== 0);
  const profitEntries = [
    ...revenueEntries.map((entry) =>
      createTruckEntry(entry, entry.value - entry.tax, entry.job?.truckId ?? null),
    ),
    ...[...sales, ...fees].map((entry) => createTruckEntry(entry, entry.value, entry.job.truckId)),
    ...expenses,
  ];

  return {
    profit: [createFigure('total', profitEntries)] as const,
    profitParts: [
      createFigure(
        'payments',
        revenueEntries.filter(({ type }) => type === 'payment'),
      ),
      createFigure(
        'refunds',
        revenueEntries.filter(({ type }) => type === 'refund'),
      ),
      createFigure(
        'tax',
        taxedEntries.map((entry) => replaceValue(entry, -entry.tax)),
      ),
      createFigure('resale', sales),
      createFigure('expenses', expenses),
      createFigure('itemFees', fees),
    ],
    profitByTruck: createRankedFigures(profitEntries, ({ truckId }) => truckId),
    expensesByCategory: createFixedFigures(
      EXPENSE_CATEGORIES,
      expenses.map((entry) => ({ ...entry, value: -entry.value })),
      ({ category }) => category,
    ),
  };
}
