import { PaymentFields } from '@/components/billing/PaymentFields';
import { PaymentTargetCard } from '@/components/billing/PaymentTargetCard';
import { PaymentQrCode } from '@/components/documents/PaymentQrCode';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import {
  calculatePaymentLimit,
  calculateTargetBalance,
  getNewPaymentInput,
  paymentInputSchema,
  recordPayment,
} from '@/domain/billing/payment-rules';
import { toPaymentTarget } from '@/domain/billing/payment-targets';
import { findRecord } from '@/domain/records';
import { PAYMENT_ERROR_FIELDS } from '@/hooks/billing/payment-error-fields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentSnapshot } from '@/hooks/useDocument';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordId } from '@/hooks/useRecordId';

export function PaymentFormScreen({ route }: StackScreenProps<'PaymentForm'>) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const today = useToday();
  const { formatAmount } = useFormatter();
  const id = useRecordId(route.params.paymentId);
  const document = useDocumentSnapshot();
  const storedPayment = findRecord(document.payments, id);
  const target = toPaymentTarget(storedPayment ?? route.params);
  const form = useRecordForm({
    schema: paymentInputSchema,
    defaultValues: storedPayment ?? { id, ...getNewPaymentInput(document, target, today) },
    errorFields: PAYMENT_ERROR_FIELDS,
  });
  const recordName = target.jobId ? 'deposit' : 'payment';

  const submitForm = () =>
    form.submit((input) => commit(recordPayment, input), {
      successMessage: target.jobId ? 'Deposit saved' : 'Payment saved',
      onSaved: () => navigation.goBack(),
    });

  return (
    <FormScreen
      form={form}
      title={`${storedPayment ? 'Edit' : 'Record'} ${recordName}`}
      footer={<Button label={`Save ${recordName}`} onPress={submitForm} />}
    >
      <PaymentTargetCard
        target={target}
        detail={`balance ${formatAmount(calculateTargetBalance(document, target))}`}
      />
      <PaymentFields
        form={form}
        limit={calculatePaymentLimit(document, { id, ...target })}
        onSave={submitForm}
      />
      {!storedPayment && <PaymentQrCode />}
    </FormScreen>
  );
}
