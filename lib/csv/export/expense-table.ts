import { isInRange } from '@/domain/dates';
import { EXPENSE_CATEGORY_LABELS } from '@/domain/expenses/expense-labels';
import { findRecord } from '@/domain/records';
import { compareByDate } from '@/domain/sorting';

import { createExportTable, type ExportQuery } from './export-table';

export function createExpenseTable({ document, range }: ExportQuery) {
  const expenses = document.expenses.filter(({ date }) => isInRange(date, range));
  return createExportTable(expenses.sort(compareByDate), {
    Date: ({ date }) => date,
    Category: ({ category }) => EXPENSE_CATEGORY_LABELS[category],
    Truck: ({ truckId }) => findRecord(document.trucks, truckId)?.name ?? null,
    Facility: ({ disposal }) => disposal?.facility ?? null,
    Weight: ({ disposal }) => disposal?.weight ?? null,
    'Weight unit': ({ disposal }) => (disposal?.weight ? disposal.weightUnit : null),
    Amount: ({ amount }) => ({ amount }),
    Note: ({ note }) => note,
  });
}
