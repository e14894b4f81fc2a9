import { useState } from 'react';

import { useToday } from '@/context/ClockProvider';
import { useServices } from '@/context/services-context';
import { getTaxChanges } from '@/domain/customers/customer-terms';
import {
  assertHasLines,
  getNewQuoteInput,
  type QuoteInput,
  quoteInputSchema,
  toQuoteInput,
} from '@/domain/quotes/quote-input';
import { saveQuote } from '@/domain/quotes/quote-rules';
import { invalidatesSignature } from '@/domain/quotes/quote-signature';
import { findRecord } from '@/domain/records';
import type { Customer } from '@/domain/schemas/customer';

import { PRICING_ERROR_FIELDS } from '../pricing/pricing-error-fields';
import { useAppNavigation } from '../useAppNavigation';
import { useCommit } from '../useCommit';
import { useDocumentGetter } from '../useDocument';
import { useFormDraft } from '../useFormDraft';
import { useRecordForm } from '../useRecordForm';

interface SubmitOptions {
  requiresLines?: boolean;
  successMessage?: string;
  onSaved?: () => unknown;
}

/** customerId preselects the customer of a new quote. */
export function useQuoteForm(quoteId: string, customerId = '') {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const getDocument = useDocumentGetter();
  const today = useToday();
  const { dialogs } = useServices();
  const findQuote = () => findRecord(getDocument().quotes, quoteId);
  const [defaultValues] = useState(() => {
    const quote = findQuote();
    return quote ? toQuoteInput(quote) : getNewQuoteInput(getDocument(), { customerId, today });
  });
  const form = useRecordForm({
    schema: quoteInputSchema,
    defaultValues,
    errorFields: { ...PRICING_ERROR_FIELDS, quoteHasNoLines: 'lines' },
  });
  useFormDraft(form, 'quote');

  function applyCustomerTax(customer: Customer) {
    form.changeValues(getTaxChanges(getDocument().profile, form.getValues(), customer));
  }

  async function confirmSignatureRemoval(): Promise<boolean> {
    const quote = findQuote();
    if (!quote || !invalidatesSignature(quote, form.getValues())) return true;
    return dialogs.confirm({
      title: 'Remove the signature?',
      message: `${quote.signature?.name} signed this quote before your changes. Saving removes the signature and makes the quote a draft again.`,
      confirmLabel: 'Remove and save',
      isDestructive: true,
    });
  }

  async function submitQuote({ requiresLines = false, ...options }: SubmitOptions) {
    async function saveValues(values: QuoteInput) {
      if (requiresLines) assertHasLines(values);
      await commit(saveQuote, { ...values, id: quoteId });
      // The editor stays open, and a form draft restored from this route must not add a quote.
      navigation.setParams({ quoteId });
    }
    if (await confirmSignatureRemoval()) await form.submit(saveValues, options);
  }

  return { form, applyCustomerTax, submitQuote };
}
