import { sumAmounts } from '../balances';
import { compareByDate } from '../compare-by-date';
import { getMonthPart } from '../dates';
import { memoizeByIdentity } from '../memoize';
import { groupBy } from '../records';
import type { Expense, ExpenseCategory } from '../schemas/expense';

/** A null field matches every expense. */
export interface ExpenseFilter {
  category: ExpenseCategory | null;
  truckId: string | null;
}

export interface MonthTotal {
  /** `YYYY-MM` */
  month: string;
  amount: number;
}

const sortNewestFirst = memoizeByIdentity((expenses: readonly Expense[]) =>
  [...expenses].sort(compareByDate).reverse(),
);

/** Lists the matching expenses newest first, with each month's total before its expenses. */
export function listExpensesByMonth(
  expenses: readonly Expense[],
  { category, truckId }: ExpenseFilter,
): (Expense | MonthTotal)[] {
  const matches = sortNewestFirst(expenses).filter(
    (expense) =>
      (!category || expense.category === category) && (!truckId || expense.truckId === truckId),
  );
  const groups = groupBy(matches, ({ date }) => getMonthPart(date));
  return [...groups].flatMap(([month, group]) => [{ month, amount: sumAmounts(group) }, ...group]);
}
