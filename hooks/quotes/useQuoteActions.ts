import { useServices } from '@/context/services-context';
import { deleteQuote, duplicateQuote } from '@/domain/quotes/quote-rules';
import { setQuoteStatus } from '@/domain/quotes/quote-status';
import { getRecord } from '@/domain/records';

import { useSharePdf } from '../documents/useSharePdf';
import { useAppNavigation } from '../useAppNavigation';
import { useCommit } from '../useCommit';
import { useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';

/** The actions on a saved quote. */
export function useQuoteActions(quoteId: string) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const getDocument = useDocumentGetter();
  const sharePdf = useSharePdf();
  const { createId, dialogs } = useServices();
  const { runAction } = useFeedback();
  const source = { kind: 'quote', quoteId } as const;
  const getQuote = () => getRecord(getDocument().quotes, quoteId);

  function recordAnswer(status: 'accepted' | 'declined') {
    const previousStatus = getQuote().status;
    return runAction(() => commit(setQuoteStatus, { quoteId, status }), {
      successMessage: `Marked as ${status}`,
      onUndo: () => commit(setQuoteStatus, { quoteId, status: previousStatus }),
    });
  }

  async function openDuplicate() {
    const copyId = createId();
    const isSaved = await runAction(() => commit(duplicateQuote, { quoteId, copyId }), {
      successMessage: `Copied from ${getQuote().number}`,
    });
    if (isSaved) navigation.replace('QuoteEditor', { quoteId: copyId });
  }

  /** onConfirmed runs before the screen closes. */
  async function requestDeletion(onConfirmed: () => void) {
    const isConfirmed = await dialogs.confirm({
      title: `Delete draft ${getQuote().number}?`,
      message: 'Its number won’t be used again. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed();
    // Closing first keeps the missing-record message out of the closing transition.
    navigation.goBack();
    await runAction(() => commit(deleteQuote, quoteId), { successMessage: 'Draft deleted' });
  }

  return {
    sendPdf: () => sharePdf(source),
    openPreview: () => navigation.navigate('PdfPreview', { source }),
    openSignature: () => navigation.navigate('QuoteSignature', { quoteId }),
    openJobForm: () => navigation.navigate('JobForm', { quoteId }),
    markAccepted: () => recordAnswer('accepted'),
    markDeclined: () => recordAnswer('declined'),
    openDuplicate,
    requestDeletion,
  };
}
