import { ExpenseFormScreen } from './expense-form-screen';
import { ExpensesScreen } from './expenses-screen';

export const expenseScreens = { ExpenseForm: ExpenseFormScreen, Expenses: ExpensesScreen };
