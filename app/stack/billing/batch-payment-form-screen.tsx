import { AllocationFields, AllocationStatus } from '@/components/billing/AllocationFields';
import { PaymentFields } from '@/components/billing/PaymentFields';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { CardRow } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { useFormatter } from '@/context/FormatterProvider';
import { sumAmounts } from '@/domain/aggregation';
import { recordBatchPayment } from '@/domain/billing/batch-payment';
import { getBatchPayments } from '@/domain/billing/payment-lists';
import { formatCount } from '@/domain/formatter';
import type { BusinessDocument } from '@/domain/schemas/document';
import { useBatchPaymentForm } from '@/hooks/billing/useBatchPaymentForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useCustomerName } from '@/hooks/useRecord';
import { useRecordId } from '@/hooks/useRecordId';

export function BatchPaymentFormScreen({ route }: StackScreenProps<'BatchPaymentForm'>) {
  const { customerId } = route.params;
  const isEditing = route.params.batchId !== undefined;
  const navigation = useAppNavigation();
  const commit = useCommit();
  const { formatAmount } = useFormatter();
  const batchId = useRecordId(route.params.batchId);
  const customerName = useCustomerName(customerId);
  const { form, payableInvoices } = useBatchPaymentForm({ customerId, batchId });
  const limit = sumAmounts(payableInvoices);
  const title = isEditing ? 'Edit payment' : 'Record payment';

  // An edit can remove the part that the detail screen was opened with.
  function showPayment({ payments }: BusinessDocument) {
    const params = { paymentId: getBatchPayments(payments, batchId)[0]?.id ?? '' };
    if (isEditing) navigation.popTo('PaymentDetail', params);
    else navigation.replace('PaymentDetail', params);
  }

  const submitForm = () =>
    form.submit((input) => commit(recordBatchPayment, input), {
      successMessage: 'Payment saved',
      onSaved: showPayment,
    });

  if (payableInvoices.length === 0) {
    return (
      <ScrollScreen title={title}>
        <EmptyState
          icon="check-circle"
          title="Nothing is owed"
          hint={`${customerName} has no unpaid invoices.`}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScrollScreen>
    );
  }

  const footer = (
    <>
      <AllocationStatus control={form.control} />
      <Button label="Save payment" onPress={submitForm} />
    </>
  );
  return (
    <FormScreen form={form} title={title} footer={footer}>
      <CardRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        detail={`${formatAmount(limit)} on ${formatCount(payableInvoices.length, 'invoice')}`}
      />
      <PaymentFields form={form} limit={limit} onSave={submitForm} />
      {payableInvoices.length > 1 && (
        <AllocationFields control={form.control} payableInvoices={payableInvoices} />
      )}
    </FormScreen>
  );
}
