import { ExpenseFormScreen } from './expense-form-screen';
import { ExpensesScreen } from './expenses-screen';
import { ReceivablesScreen } from './receivables-screen';
import { ReportEntriesScreen } from './report-entries-screen';
import { ReportsScreen } from './reports-screen';

export const reportScreens = {
  ExpenseForm: ExpenseFormScreen,
  Expenses: ExpensesScreen,
  Receivables: ReceivablesScreen,
  ReportEntries: ReportEntriesScreen,
  Reports: ReportsScreen,
};
