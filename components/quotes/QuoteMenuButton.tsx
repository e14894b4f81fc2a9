import { type MenuItems, MenuButton } from '@/components/ui/Menu';
import { isConvertibleStatus } from '@/domain/quotes/quote-status';
import type { Quote, QuoteStatus } from '@/domain/schemas/quote';
import { useContactActions } from '@/hooks/contact/useContactActions';
import type { QuoteEditor } from '@/hooks/quotes/useQuoteEditor';
import { useRecord } from '@/hooks/useRecord';

interface QuoteMenuButtonProps {
  /** Undefined until a new quote is saved. */
  quote: Quote | undefined;
  status: QuoteStatus;
  editor: QuoteEditor;
}

export function QuoteMenuButton({ quote, status, editor }: QuoteMenuButtonProps) {
  const { startCall } = useContactActions();
  const phone = useRecord('customers', quote?.customerId)?.phone;
  const isExpired = status === 'expired';
  const items: MenuItems = [
    { label: 'Preview PDF', icon: 'eye', onPress: editor.openPreview },
    !isExpired &&
      !quote?.signature && {
        label: 'Get a signature',
        icon: 'edit-3',
        onPress: editor.openSignature,
      },
    !isExpired &&
      status !== 'accepted' && {
        label: 'Mark as accepted',
        icon: 'check-circle',
        onPress: editor.markAccepted,
      },
    status !== 'declined' && {
      label: 'Mark as declined',
      icon: 'x-circle',
      onPress: editor.markDeclined,
    },
    isConvertibleStatus(status) && {
      label: 'Convert to job',
      icon: 'truck',
      onPress: editor.openJobForm,
    },
    phone ? { label: 'Call customer', icon: 'phone', onPress: () => startCall(phone) } : null,
    quote && { label: 'Duplicate', icon: 'copy', onPress: editor.openDuplicate },
    quote?.status === 'draft' && {
      label: 'Delete draft',
      icon: 'trash-2',
      isDestructive: true,
      onPress: editor.requestDeletion,
    },
  ];

  return <MenuButton title={quote ? `Quote ${quote.number}` : 'New quote'} items={items} />;
}
