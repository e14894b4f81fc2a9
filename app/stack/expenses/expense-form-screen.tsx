import { useState } from 'react';

import { DisposalFields } from '@/components/expenses/DisposalFields';
import { EXPENSE_CATEGORY_OPTIONS } from '@/components/expenses/expense-categories';
import { TruckField } from '@/components/fleet/TruckField';
import { Button } from '@/components/ui/Button';
import { ChipField } from '@/components/ui/fields/ChipField';
import { DateField } from '@/components/ui/fields/DateField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { PhotoField } from '@/components/ui/fields/PhotoField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { MenuButton } from '@/components/ui/Menu';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useToday } from '@/context/ClockProvider';
import {
  expenseInputSchema,
  getNewExpenseInput,
  toExpenseInput,
} from '@/domain/expenses/expense-input';
import { deleteExpense, saveExpense } from '@/domain/expenses/expense-rules';
import { findRecord } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentSnapshot } from '@/hooks/useDocument';
import { useRecordDeletion } from '@/hooks/useRecordDeletion';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordId } from '@/hooks/useRecordId';

export function ExpenseFormScreen({ route }: StackScreenProps<'ExpenseForm'>) {
  const { expenseId, jobId } = route.params;
  const navigation = useAppNavigation();
  const commit = useCommit();
  const confirmDeletion = useRecordDeletion();
  const document = useDocumentSnapshot();
  const today = useToday();
  const id = useRecordId(expenseId);
  const expense = findRecord(document.expenses, expenseId);
  const [defaultValues] = useState(() =>
    expense
      ? toExpenseInput(document, expense)
      : getNewExpenseInput(document, { id, today, jobId }),
  );
  const form = useRecordForm({ schema: expenseInputSchema, defaultValues });
  const { control } = form;
  if (expenseId && !expense) return <MissingRecordScreen recordName="Expense" />;

  const submitForm = () =>
    form.submit((input) => commit(saveExpense, input), {
      successMessage: 'Expense saved',
      onSaved: () => navigation.goBack(),
    });

  const requestDeletion = () =>
    confirmDeletion({
      title: 'Delete this expense?',
      message: 'It will no longer count in your reports.',
      deleteRecord: () => commit(deleteExpense, id),
      successMessage: 'Expense deleted',
      onDeleted: form.discardChanges,
    });

  const menuButton = (
    <MenuButton
      title="Expense"
      items={[
        { label: 'Delete expense', icon: 'trash-2', isDestructive: true, onPress: requestDeletion },
      ]}
    />
  );

  return (
    <FormScreen
      form={form}
      title={expense ? 'Edit expense' : 'New expense'}
      headerActions={expense && menuButton}
      footer={<Button label="Save expense" onPress={submitForm} />}
    >
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        isLarge
        isRequired
        autoFocus={!expense}
      />
      <ChipField
        control={control}
        name="category"
        label="Category"
        options={EXPENSE_CATEGORY_OPTIONS}
      />
      <DateField control={control} name="date" label="Date" />
      <TruckField control={control} name="truckId" />
      <DisposalFields form={form} />
      <TextField control={control} name="note" label="Note" kind="notes" />
      <PhotoField control={control} name="receiptUri" label="Receipt" />
    </FormScreen>
  );
}
