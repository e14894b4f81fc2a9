import { groupBy, sumAmounts } from '../aggregation';
import { getMonthPart } from '../dates';
import { memoizeByIdentity } from '../memoize';
import type { Expense, ExpenseCategory } from '../schemas/expense';
import { sortNewestFirst } from '../sorting';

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

const getSortedExpenses = memoizeByIdentity(sortNewestFirst<Expense>);

/** Lists the matching expenses newest first, with each month's total before its expenses. */
export function listExpensesByMonth(
  expenses: readonly Expense[],
  { category, truckId }: ExpenseFilter,
): (Expense | MonthTotal)[] {
  const matches = getSortedExpenses(expenses).filter(
    (expense) =>
      (!category || expense.category === category) && (!truckId || expense.truckId === truckId),
  );
  const groups = groupBy(matches, ({ date }) => getMonthPart(date));
  return [...groups].flatMap(([month, group]) => [{ month, amount: sumAmounts(group) }, ...group]);
}
