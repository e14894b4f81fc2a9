import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { getDefaultValidUntil } from '@/domain/quotes/quote-input';

import { useQuoteActions } from './useQuoteActions';
import { useQuoteForm } from './useQuoteForm';

/** Joins the form to the actions, each of which saves the form before it runs. */
export function useQuoteEditor(quoteId: string, customerId: string | undefined) {
  const { form, applyCustomerTax, submitQuote } = useQuoteForm(quoteId, customerId);
  const actions = useQuoteActions(quoteId);
  const today = useToday();
  const { formatShortDate } = useFormatter();

  function extendValidity() {
    const validUntil = getDefaultValidUntil(today);
    form.changeValue('validUntil', validUntil);
    return submitQuote({ successMessage: `Valid until ${formatShortDate(validUntil, today)}` });
  }

  return {
    form,
    applyCustomerTax,
    extendValidity,
    saveChanges: () => submitQuote({ successMessage: 'Quote saved' }),
    sendPdf: () => submitQuote({ requiresLines: true, onSaved: actions.sendPdf }),
    openPreview: () => submitQuote({ requiresLines: true, onSaved: actions.openPreview }),
    openSignature: () => submitQuote({ requiresLines: true, onSaved: actions.openSignature }),
    markAccepted: () => submitQuote({ requiresLines: true, onSaved: actions.markAccepted }),
    markDeclined: () => submitQuote({ onSaved: actions.markDeclined }),
    openJobForm: () => submitQuote({ onSaved: actions.openJobForm }),
    openDuplicate: () => submitQuote({ onSaved: actions.openDuplicate }),
    requestDeletion: () => actions.requestDeletion(form.discardChanges),
  };
}

export type QuoteEditor = ReturnType<typeof useQuoteEditor>;
