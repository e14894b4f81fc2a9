import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { markInvoiceSent, markInvoiceUnsent } from '@/domain/billing/invoice-transitions';
import { markQuoteSent, setQuoteStatus } from '@/domain/quotes/quote-status';
import { findRecord } from '@/domain/records';
import type { PdfSource } from '@/lib/pdf/pdf-source';
import { renderPdf } from '@/lib/pdf/render-pdf';

import { useCommit } from '../useCommit';
import { useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';

/**
 * Returns a function that opens the share sheet with a PDF. It resolves to false after showing
 * an error. The share sheet does not report a cancellation, so "sent" is recorded with Undo.
 */
export function useSharePdf() {
  const { files, region, pdfPrinter, shareSheet } = useServices();
  const getDocument = useDocumentGetter();
  const commit = useCommit();
  const formatter = useFormatter();
  const today = useToday();
  const { runAction } = useFeedback();

  async function openShareSheet(source: PdfSource) {
    const { paperSize } = region;
    const context = { document: getDocument(), formatter, today, images: files.images, paperSize };
    const { fileName, html } = await renderPdf(source, context);
    await files.cache.writeBase64(fileName, await pdfPrinter.printHtml(html, { paperSize }));
    await shareSheet.shareFile(fileName, { mimeType: 'application/pdf' });
  }

  async function recordQuoteSent(quoteId: string) {
    const quote = findRecord(getDocument().quotes, quoteId);
    if (quote?.status !== 'draft') return true;
    return runAction(() => commit(markQuoteSent, quoteId), {
      successMessage: `${quote.number} marked as sent`,
      undo: () => commit(setQuoteStatus, { quoteId, status: 'draft' }),
    });
  }

  async function recordInvoiceSent(invoiceId: string) {
    const invoice = findRecord(getDocument().invoices, invoiceId);
    if (!invoice || invoice.sentAt) return true;
    return runAction(() => commit(markInvoiceSent, { invoiceId }), {
      successMessage: `${invoice.number} marked as sent`,
      undo: () => commit(markInvoiceUnsent, { invoiceId }),
    });
  }

  return async function sharePdf(source: PdfSource): Promise<boolean> {
    if (!(await runAction(() => openShareSheet(source)))) return false;
    if (source.kind === 'quote') return recordQuoteSent(source.quoteId);
    if (source.kind === 'invoice') return recordInvoiceSent(source.invoiceId);
    return true;
  };
}
