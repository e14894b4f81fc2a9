interface StackRoutes {
  Reports: undefined;
  Expenses: undefined;
  ExpenseForm: { expenseId?: string };
}
