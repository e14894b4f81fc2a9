import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { markInvoiceSent, markInvoiceUnsent } from '@/domain/billing/invoice-transitions';
import { markQuoteSent, setQuoteStatus } from '@/domain/quotes/quote-status';
import { getRecord } from '@/domain/records';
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
  const { runAction, showSuccess } = useFeedback();

  async function openShareSheet(source: PdfSource) {
    const { paperSize } = region;
    const context = { document: getDocument(), formatter, today, images: files.images, paperSize };
    const { fileName, html } = await renderPdf(source, context);
    await files.cache.writeBase64(fileName, await pdfPrinter.printHtml(html, { paperSize }));
    await shareSheet.shareFile(fileName, { mimeType: 'application/pdf' });
  }

  /** The rules decide whether a record changes, so the confirmation follows their result. */
  async function recordSent(source: PdfSource) {
    const { quotes, invoices } = getDocument();
    if (source.kind === 'quote') {
      const { quoteId } = source;
      const quote = getRecord(quotes, quoteId);
      const nextDocument = await commit(markQuoteSent, quoteId);
      if (getRecord(nextDocument.quotes, quoteId).status === quote.status) return;
      const onUndo = () => commit(setQuoteStatus, { quoteId, status: quote.status });
      showSuccess(`${quote.number} marked as sent`, onUndo);
    } else if (source.kind === 'invoice') {
      const { invoiceId } = source;
      const invoice = getRecord(invoices, invoiceId);
      const nextDocument = await commit(markInvoiceSent, { invoiceId });
      if (getRecord(nextDocument.invoices, invoiceId).sentAt === invoice.sentAt) return;
      const onUndo = () => commit(markInvoiceUnsent, { invoiceId });
      showSuccess(`${invoice.number} marked as sent`, onUndo);
    }
  }

  return (source: PdfSource): Promise<boolean> =>
    runAction(async () => {
      await openShareSheet(source);
      await recordSent(source);
    });
}
