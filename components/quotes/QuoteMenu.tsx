import { type MenuItems, MenuButton } from '@/components/ui/Menu';
import { isConvertibleStatus } from '@/domain/quotes/quote-status';
import type { Quote, QuoteStatus } from '@/domain/schemas/quote';
import type { QuoteEditor } from '@/hooks/quotes/useQuoteEditor';

interface QuoteMenuProps {
  /** Undefined until a new quote is saved. */
  quote: Quote | undefined;
  status: QuoteStatus;
  editor: QuoteEditor;
}

export function QuoteMenu({ quote, status, editor }: QuoteMenuProps) {
  const isExpired = status === 'expired';
  const items: MenuItems = [
    { label: 'Preview PDF', icon: 'eye', onPress: editor.openPreview },
    !isExpired &&
      !quote?.signature && {
        label: 'Sign to accept',
        icon: 'edit-3',
        onPress: editor.openSignature,
      },
    !isExpired &&
      status !== 'accepted' && {
        label: 'Mark accepted',
        icon: 'check-circle',
        onPress: editor.markAccepted,
      },
    status !== 'declined' && {
      label: 'Mark declined',
      icon: 'x-circle',
      onPress: editor.markDeclined,
    },
    isConvertibleStatus(status) && {
      label: 'Convert to job',
      icon: 'truck',
      onPress: editor.openJobForm,
    },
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
