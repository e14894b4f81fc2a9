export interface ExpenseErrors {
  sharesDifferFromAmount: { amount: number; shareSum: number };
}
