export interface ExpenseErrors {}
