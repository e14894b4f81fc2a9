import { memo } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { getExpenseTitle } from '@/domain/expenses/expense-labels';
import { joinDetails } from '@/domain/formatter';
import type { Expense } from '@/domain/schemas/expense';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecord';

import { EXPENSE_ICONS } from './expense-categories';

export const ExpenseRow = memo(function ExpenseRow({ expense }: { expense: Expense }) {
  const navigation = useAppNavigation();
  const { formatAmount, formatRelativeDate } = useFormatter();
  const today = useToday();
  const truckName = useRecord('trucks', expense.truckId)?.name;

  return (
    <CardRow
      leading={<IconCircle icon={EXPENSE_ICONS[expense.category]} />}
      title={getExpenseTitle(expense)}
      detail={joinDetails(
        formatRelativeDate(expense.date, today),
        truckName,
        expense.note || expense.disposal?.facility,
      )}
      value={formatAmount(expense.amount)}
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id })}
    />
  );
});
