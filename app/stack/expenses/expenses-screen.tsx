import { useState } from 'react';

import { ExpenseFilterChips } from '@/components/expenses/ExpenseFilterChips';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState, NoMatchState } from '@/components/ui/EmptyState';
import { MonthTotalHeader } from '@/components/ui/MonthTotalHeader';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { EXPENSE_CATEGORY_LABELS } from '@/domain/expenses/expense-labels';
import {
  type ExpenseFilter,
  listExpensesByMonth,
  type MonthTotal,
} from '@/domain/expenses/expense-list';
import { joinDetails } from '@/domain/formatter';
import type { Expense } from '@/domain/schemas/expense';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecord } from '@/hooks/useRecord';

const NO_FILTER: ExpenseFilter = { category: null, truckId: null };

function renderRow({ item }: { item: Expense | MonthTotal }) {
  return 'month' in item ? <MonthTotalHeader {...item} /> : <ExpenseRow expense={item} />;
}

export function ExpensesScreen() {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const expenses = useDocumentValue((document) => document.expenses);
  const truckName = useRecord('trucks', filter.truckId)?.name;
  const filterText = joinDetails(
    filter.category && EXPENSE_CATEGORY_LABELS[filter.category],
    truckName,
  );
  const hasExpenses = expenses.length > 0;
  const addExpense = () => navigation.navigate('ExpenseForm', {});

  const emptyState = hasExpenses ? (
    <NoMatchState
      hint={`No expenses match “${filterText}”.`}
      clearLabel="Clear filters"
      onClear={() => setFilter(NO_FILTER)}
    />
  ) : (
    <EmptyState
      icon="credit-card"
      title="No expenses yet"
      hint="Log costs to see your real profit."
      action={{ label: 'Add an expense', icon: 'plus', onPress: addExpense }}
    />
  );

  return (
    <Screen title="Expenses">
      <RecordList
        data={listExpensesByMonth(expenses, filter)}
        keyExtractor={(item) => ('month' in item ? item.month : item.id)}
        getItemType={(item) => ('month' in item ? 'month' : 'expense')}
        renderItem={renderRow}
        ListHeaderComponent={
          hasExpenses ? <ExpenseFilterChips filter={filter} onChange={setFilter} /> : null
        }
        ListEmptyComponent={emptyState}
      />
      <AddButton accessibilityLabel="New expense" onPress={addExpense} />
    </Screen>
  );
}
