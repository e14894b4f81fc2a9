import { View } from 'react-native';

import { PaymentSummaryCard } from '@/components/billing/PaymentSummaryCard';
import { PaymentTargetRow } from '@/components/billing/PaymentTargetRow';
import { CustomerCard } from '@/components/customers/CustomerCard';
import { Button } from '@/components/ui/Button';
import { DividedRows } from '@/components/ui/Divider';
import { MenuButton } from '@/components/ui/Menu';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { useFormatter } from '@/context/FormatterProvider';
import { sumAmounts } from '@/domain/aggregation';
import { getPaymentParts } from '@/domain/billing/payment-lists';
import { deletePayment } from '@/domain/billing/payment-rules';
import { findTargetCustomerId } from '@/domain/billing/payment-targets';
import { findRecord } from '@/domain/records';
import { useSharePdf } from '@/hooks/documents/useSharePdf';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocument } from '@/hooks/useDocument';
import { useRecordDeletion } from '@/hooks/useRecordDeletion';

export function PaymentDetailScreen({ route }: StackScreenProps<'PaymentDetail'>) {
  const { paymentId } = route.params;
  const navigation = useAppNavigation();
  const commit = useCommit();
  const sharePdf = useSharePdf();
  const confirmDeletion = useRecordDeletion();
  const { formatAmount } = useFormatter();
  const document = useDocument();
  const payment = findRecord(document.payments, paymentId);
  const customerId = payment && findTargetCustomerId(document, payment);
  if (!payment || !customerId) return <MissingRecordScreen recordName="Payment" />;

  const { batchId, jobId } = payment;
  const parts = getPaymentParts(document.payments, payment);
  const source = { kind: 'receipt', paymentId } as const;
  const recordName = jobId ? 'Deposit' : 'Payment';

  const editPayment = () =>
    batchId
      ? navigation.push('BatchPaymentForm', { customerId, batchId })
      : navigation.push('PaymentForm', { paymentId });

  function requestDeletion() {
    const scopeText = parts.length > 1 ? ` on all ${parts.length} invoices it covers` : '';
    return confirmDeletion({
      title: `Delete this ${recordName.toLowerCase()}?`,
      message: `${formatAmount(sumAmounts(parts))} will no longer count as paid${scopeText}. This can’t be undone.`,
      deleteRecord: () => commit(deletePayment, { paymentId }),
      successMessage: `${recordName} deleted`,
    });
  }

  const menuButton = (
    <MenuButton
      title={recordName}
      items={[
        {
          label: 'Preview receipt',
          icon: 'eye',
          onPress: () => navigation.push('PdfPreview', { source }),
        },
        {
          label: `Delete ${recordName.toLowerCase()}`,
          icon: 'trash-2',
          isDestructive: true,
          onPress: requestDeletion,
        },
      ]}
    />
  );
  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        icon="edit-2"
        label="Edit"
        className="grow"
        onPress={editPayment}
      />
      <Button label="Send receipt" className="grow-[6]" onPress={() => sharePdf(source)} />
    </View>
  );
  return (
    <ScrollScreen title={recordName} headerActions={menuButton} footer={footer}>
      <PaymentSummaryCard payment={payment} parts={parts} />
      <CustomerCard customerId={customerId} />
      <SectionCard title={payment.invoiceId ? 'Applied to' : 'Held for the job on'}>
        <DividedRows>
          {parts.map((part) => (
            <PaymentTargetRow key={part.id} payment={part} />
          ))}
        </DividedRows>
      </SectionCard>
    </ScrollScreen>
  );
}
