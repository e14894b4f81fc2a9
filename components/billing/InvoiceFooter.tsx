import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { getInvoicePayments } from '@/domain/indexes';
import type { Invoice } from '@/domain/schemas/invoice';
import { sortNewestFirst } from '@/domain/sorting';
import { useInvoiceActions } from '@/hooks/billing/useInvoiceActions';
import { useSharePdf } from '@/hooks/documents/useSharePdf';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

/** The next actions for the invoice's status. */
export function InvoiceFooter({ invoice }: { invoice: Invoice }) {
  const invoiceId = invoice.id;
  const navigation = useAppNavigation();
  const sharePdf = useSharePdf();
  const { revertVoid, revertWriteOff } = useInvoiceActions(invoice);
  const lastPaymentId = useDocumentValue(
    ({ payments }) => sortNewestFirst(getInvoicePayments(payments, invoiceId))[0]?.id,
  );

  if (invoice.status === 'void')
    return <Button label="Restore invoice" icon="rotate-ccw" onPress={revertVoid} />;
  if (invoice.writeOff)
    return <Button label="Undo write-off" icon="rotate-ccw" onPress={revertWriteOff} />;

  const isPaid = invoice.status === 'paid';
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        icon={isPaid ? undefined : 'share'}
        label={isPaid ? 'Send invoice' : 'Send'}
        className="grow"
        onPress={() => sharePdf({ kind: 'invoice', invoiceId })}
      />
      {!isPaid && (
        <Button
          label="Record payment"
          className="grow-[6]"
          onPress={() => navigation.navigate('PaymentForm', { invoiceId })}
        />
      )}
      {isPaid && lastPaymentId ? (
        <Button
          label="Send receipt"
          className="grow-[6]"
          onPress={() => sharePdf({ kind: 'receipt', paymentId: lastPaymentId })}
        />
      ) : null}
    </View>
  );
}
