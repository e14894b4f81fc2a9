import { useServices } from '@/context/services-context';
import {
  deleteCustomer,
  hasCustomerHistory,
  setCustomerArchived,
} from '@/domain/customers/customer-rules';
import { formatCount } from '@/domain/formatter';
import { getCustomerQuotes } from '@/domain/indexes';
import type { Customer } from '@/domain/schemas/customer';
import { useRecordDeletion } from '@/hooks/useRecordDeletion';

import { useCommit } from '../useCommit';
import { useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';

export function useCustomerActions({ id: customerId, name, archived }: Customer) {
  const commit = useCommit();
  const confirmDeletion = useRecordDeletion();
  const getDocument = useDocumentGetter();
  const { dialogs } = useServices();
  const { runAction } = useFeedback();

  function toggleArchived() {
    return runAction(() => commit(setCustomerArchived, { customerId, archived: !archived }), {
      successMessage: archived ? 'Customer restored' : 'Customer archived',
      onUndo: () => commit(setCustomerArchived, { customerId, archived }),
    });
  }

  async function offerArchive() {
    const title = 'This customer can’t be deleted';
    const reason = `${name} has jobs or invoices, which are part of your books.`;
    if (archived) return dialogs.alert({ title, message: reason });
    const message = `${reason} Archive them to hide them from your lists.`;
    if (await dialogs.confirm({ title, message, confirmLabel: 'Archive' })) await toggleArchived();
  }

  function requestDeletion() {
    const document = getDocument();
    if (hasCustomerHistory(document, customerId)) return offerArchive();

    const quoteCount = getCustomerQuotes(document.quotes, customerId).length;
    const quotesNotice =
      quoteCount > 0 ? `Their ${formatCount(quoteCount, 'quote')} will be deleted too. ` : '';
    return confirmDeletion({
      title: `Delete ${name}?`,
      message: `${quotesNotice}This can’t be undone.`,
      deleteRecord: () => commit(deleteCustomer, { customerId }),
      successMessage: 'Customer deleted',
    });
  }

  return { toggleArchived, requestDeletion };
}
