interface StackRoutes {
  Expenses: undefined;
  /** jobId prefills a new disposal expense with that job's date and truck. */
  ExpenseForm: { expenseId?: string; jobId?: string };
}
