import { calculateInvoiceBalance } from '@/domain/billing/balances';
import { getBillToName } from '@/domain/billing/bill-to-name';
import {
  getInvoiceDisplayStatus,
  INVOICE_STATUS_LABELS,
  type InvoiceDisplayStatus,
} from '@/domain/billing/invoice-status';
import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import { listTransactions, STATEMENT_ENTRY_LABELS } from '@/domain/customers/statement';
import { getDatePart } from '@/domain/dates';
import { findRecord, getRecord } from '@/domain/records';
import type { Invoice } from '@/domain/schemas/invoice';
import type { JobPhoto } from '@/domain/schemas/job';
import { compareStrings } from '@/domain/sorting';

import { readImageDataUri } from './image-data-uri';
import { markup } from './markup';
import type { PageBadge, PageContent } from './page';
import { renderPaymentOptions } from './payment-options';
import type { PdfContext } from './pdf-context';
import { renderLines, renderPricingAmounts } from './pricing-sections';
import { renderAmount, renderFieldPanel, renderSummary, renderTextSection } from './sections';

/** A new invoice has no badge: its balance due says the same. */
const BADGE_TONES: Record<InvoiceDisplayStatus, PageBadge['tone'] | null> = {
  unpaid: null,
  partial: 'warning',
  overdue: 'danger',
  paid: 'success',
  void: 'danger',
  writtenOff: 'neutral',
};

const TRANSACTION_LABELS = { ...STATEMENT_ENTRY_LABELS, payment: 'Paid', deposit: 'Deposit' };
const STAGE_LABELS = { before: 'Before', after: 'After' };

function renderTransactions(invoice: Invoice, { document, formatter }: PdfContext) {
  return listTransactions(document, invoice)
    .filter(({ kind }) => kind !== 'invoice')
    .sort((left, right) => compareStrings(left.recordDate, right.recordDate))
    .map(({ kind, recordDate, method, amount }) => {
      const dateText = formatter.formatShortDate(recordDate, invoice.issueDate);
      const methodText = method ? `, ${PAYMENT_METHOD_LABELS[method].toLowerCase()}` : '';
      const label = `${TRANSACTION_LABELS[kind]} ${dateText}${methodText}`;
      return renderAmount(label, formatter.formatAmount(amount));
    });
}

async function renderPhotos(photos: JobPhoto[], { images }: PdfContext) {
  const figures = await Promise.all(
    (['before', 'after'] as const)
      .flatMap((stage) => photos.filter((photo) => photo.stage === stage))
      .map(async ({ imageUri, stage }) => {
        const dataUri = await readImageDataUri(images, imageUri);
        const label = STAGE_LABELS[stage];
        return (
          dataUri &&
          markup`<figure><h3>${label}</h3><img alt="${label} photo" src="${dataUri}"></figure>`
        );
      }),
  );
  return figures.some(Boolean) && markup`<div class="photos">${figures}</div>`;
}

export async function createInvoicePage(
  invoiceId: string,
  context: PdfContext,
): Promise<PageContent> {
  const { document, formatter, today } = context;
  const { formatAmount, formatDate } = formatter;
  const invoice = getRecord(document.invoices, invoiceId);
  const job = findRecord(document.jobs, invoice.jobId);
  const billToName = getBillToName(document, invoice);
  const balance = calculateInvoiceBalance(document, invoice);
  const status = getInvoiceDisplayStatus(invoice, today);
  const tone = BADGE_TONES[status];

  return {
    name: invoice.number,
    heading: 'Invoice',
    subheading: invoice.number,
    badge: tone ? { label: INVOICE_STATUS_LABELS[status], tone } : undefined,
    body: [
      renderFieldPanel([
        { label: 'Bill to', value: billToName, detail: invoice.billToAddress },
        { label: 'Pickup', value: job && formatDate(getDatePart(job.start)), detail: job?.address },
        { label: 'Issued', value: formatDate(invoice.issueDate) },
        { label: 'Due', value: formatDate(invoice.dueDate) },
        { label: 'PO number', value: invoice.poNumber },
      ]),
      renderLines(invoice.lines, formatter),
      renderSummary(
        [
          renderPricingAmounts(invoice, formatter),
          renderAmount('Total', formatAmount(invoice.total), 'total'),
          renderTransactions(invoice, context),
          renderAmount('Balance due', formatAmount(balance), 'result'),
        ],
        balance > 0 && (await renderPaymentOptions(document.profile)),
      ),
      renderTextSection('Notes', invoice.notes),
      job?.printsPhotos && (await renderPhotos(job.photos, context)),
    ],
  };
}
