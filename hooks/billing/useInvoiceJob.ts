import { isInvoiceOpen } from '@/domain/billing/balances';
import { createInvoice } from '@/domain/billing/create-invoice';
import { calculateExcessDeposit, type ExcessSettlement } from '@/domain/billing/excess-deposit';
import { findTargetInvoice } from '@/domain/billing/payment-targets';
import { getRecord } from '@/domain/records';

import { useAppNavigation } from '../useAppNavigation';
import { useCommit } from '../useCommit';
import { useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';

/** The screen that opens once a job is invoiced. */
export type InvoicingStep = 'invoice' | 'payment';

/**
 * Returns a function that invoices a completed job and opens the invoice, with the payment form
 * above it when nextStep is `payment`. A missing price or an excess deposit is asked for first.
 * The promise never rejects.
 */
export function useInvoiceJob() {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const getDocument = useDocumentGetter();
  const { showSuccess, showError } = useFeedback();

  async function invoiceJob(
    jobId: string,
    nextStep: InvoicingStep,
    excessSettlement?: ExcessSettlement,
  ) {
    const job = getRecord(getDocument().jobs, jobId);
    const isNew = job.invoiceId === null;
    if (isNew && job.lines.length === 0)
      return navigation.navigate('JobPrice', { jobId, nextStep });
    if (isNew && !excessSettlement && calculateExcessDeposit(getDocument(), job) > 0) {
      return navigation.navigate('ExcessDeposit', { jobId, nextStep });
    }

    const document = await commit(createInvoice, { jobId, excessSettlement });
    const invoice = findTargetInvoice(document, { invoiceId: null, jobId });
    if (!invoice) return;
    const params = { invoiceId: invoice.id };
    // Only the ExcessDeposit screen passes excessSettlement, and the invoice replaces it.
    if (excessSettlement) navigation.replace('InvoiceDetail', params);
    else navigation.navigate('InvoiceDetail', params);
    if (nextStep === 'payment' && isInvoiceOpen(invoice))
      navigation.navigate('PaymentForm', params);
    else if (isNew) showSuccess(`${invoice.number} created`);
  }

  return (...args: Parameters<typeof invoiceJob>) => invoiceJob(...args).catch(showError);
}
