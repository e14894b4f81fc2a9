import { PaymentMethodField } from '@/components/billing/PaymentMethodField';
import { PaymentTargetCard } from '@/components/billing/PaymentTargetCard';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { DateField } from '@/components/ui/fields/DateField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { MenuButton } from '@/components/ui/Menu';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { findTargetInvoice, toPaymentTarget } from '@/domain/billing/payment-targets';
import {
  calculateRefundLimit,
  deleteRefund,
  getNewRefundInput,
  saveRefund,
} from '@/domain/billing/refund-rules';
import { findRecord } from '@/domain/records';
import { refundSchema } from '@/domain/schemas/payment';
import { PAYMENT_ERROR_FIELDS } from '@/hooks/billing/payment-error-fields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentSnapshot } from '@/hooks/useDocument';
import { useRecordDeletion } from '@/hooks/useRecordDeletion';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useScreenResponse } from '@/hooks/useScreenResult';

export function RefundFormScreen({ route }: StackScreenProps<'RefundForm'>) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const today = useToday();
  const { formatAmount } = useFormatter();
  const { returnResult } = useScreenResponse('RefundForm');
  const confirmDeletion = useRecordDeletion();
  const id = useRecordId(route.params.refundId);
  const document = useDocumentSnapshot();
  const storedRefund = findRecord(document.refunds, id);
  const target = toPaymentTarget(storedRefund ?? route.params);
  const invoice = findTargetInvoice(document, target);
  const form = useRecordForm({
    schema: refundSchema,
    defaultValues: storedRefund ?? { id, ...getNewRefundInput(document, target, today) },
    errorFields: PAYMENT_ERROR_FIELDS,
  });
  const { control } = form;

  const submitForm = () =>
    form.submit((input) => commit(saveRefund, input), {
      successMessage: 'Refund saved',
      onSaved: () => returnResult(id),
    });

  const requestDeletion = () =>
    confirmDeletion({
      title: 'Delete this refund?',
      message: 'The money counts as received again.',
      deleteRecord: () => commit(deleteRefund, { refundId: id }),
      successMessage: 'Refund deleted',
      onDeleted: form.discardChanges,
    });

  const menuButton = (
    <MenuButton
      title="Refund"
      items={[
        invoice && {
          label: `Open ${invoice.number}`,
          icon: 'file-text',
          onPress: () => navigation.push('InvoiceDetail', { invoiceId: invoice.id }),
        },
        { label: 'Delete refund', icon: 'trash-2', isDestructive: true, onPress: requestDeletion },
      ]}
    />
  );
  return (
    <FormScreen
      form={form}
      title={storedRefund ? 'Edit refund' : 'Record refund'}
      headerActions={storedRefund && menuButton}
      footer={<Button label="Save refund" onPress={submitForm} />}
    >
      <PaymentTargetCard
        target={target}
        detail={`up to ${formatAmount(calculateRefundLimit(document, { id, ...target }))}`}
      />
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        isLarge
        hint={
          target.jobId
            ? 'This comes off the deposit.'
            : 'A refund lowers your revenue. The balance stays the same.'
        }
      />
      <Columns>
        <PaymentMethodField control={control} name="method" />
        <DateField control={control} name="date" label="Date" />
      </Columns>
      <TextField control={control} name="note" label="Note" placeholder="Reason for the refund" />
    </FormScreen>
  );
}
