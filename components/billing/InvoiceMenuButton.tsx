import { MenuButton } from '@/components/ui/Menu';
import { isInvoiceOpen } from '@/domain/billing/balances';
import { isInvoiceEditable } from '@/domain/billing/invoice-locks';
import { calculateRefundableAmount } from '@/domain/billing/refund-rules';
import type { Invoice } from '@/domain/schemas/invoice';
import { useInvoiceActions } from '@/hooks/billing/useInvoiceActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

export function InvoiceMenuButton({ invoice }: { invoice: Invoice }) {
  const invoiceId = invoice.id;
  const navigation = useAppNavigation();
  const actions = useInvoiceActions(invoice);
  const isRefundable = useDocumentValue(
    (document) => calculateRefundableAmount(document, { invoiceId, jobId: null }) > 0,
  );
  const isEditable = isInvoiceEditable(invoice);
  const isOpen = isInvoiceOpen(invoice);

  return (
    <MenuButton
      title={invoice.number}
      items={[
        {
          label: 'Preview PDF',
          icon: 'eye',
          onPress: () => navigation.push('PdfPreview', { source: { kind: 'invoice', invoiceId } }),
        },
        isEditable && {
          label: 'Edit invoice',
          icon: 'edit-2',
          onPress: () => navigation.push('InvoiceForm', { invoiceId }),
        },
        isOpen && {
          label: 'Text a payment reminder',
          icon: 'message-square',
          onPress: actions.composeReminder,
        },
        isOpen &&
          (invoice.sentAt
            ? { label: 'Mark as not sent', icon: 'send', onPress: actions.markUnsent }
            : { label: 'Mark as sent', icon: 'send', onPress: actions.markSent }),
        isEditable &&
          isRefundable && {
            label: 'Refund',
            icon: 'corner-up-left',
            onPress: () => navigation.push('RefundForm', { invoiceId }),
          },
        isOpen && {
          label: 'Write off',
          icon: 'trending-down',
          isDestructive: true,
          onPress: actions.requestWriteOff,
        },
        isEditable && {
          label: 'Void',
          icon: 'slash',
          isDestructive: true,
          onPress: actions.requestVoid,
        },
      ]}
    />
  );
}
