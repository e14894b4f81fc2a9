import { createFileName } from '@/lib/file-name';

import { createInvoicePage } from './invoice-page';
import { type PageContent, renderPage } from './page';
import type { PdfContext } from './pdf-context';
import type { PdfSource } from './pdf-source';
import { createQuotePage } from './quote-page';
import { createReceiptPage } from './receipt-page';
import { createStatementPage } from './statement-page';
import { createTruckSchedulePage } from './truck-schedule-page';

export interface RenderedPdf {
  fileName: string;
  html: string;
}

function createPage(source: PdfSource, context: PdfContext): PageContent | Promise<PageContent> {
  switch (source.kind) {
    case 'quote':
      return createQuotePage(source.quoteId, context);
    case 'invoice':
      return createInvoicePage(source.invoiceId, context);
    case 'receipt':
      return createReceiptPage(source.paymentId, context);
    case 'statement':
      return createStatementPage(source, context);
    case 'truckSchedule':
      return createTruckSchedulePage(source, context);
  }
}

/** Rejects with 'recordNotFound' when a record of source no longer exists. */
export async function renderPdf(source: PdfSource, context: PdfContext): Promise<RenderedPdf> {
  const page = await createPage(source, context);
  return { fileName: createFileName(page.name, 'pdf'), html: await renderPage(page, context) };
}
