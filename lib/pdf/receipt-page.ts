import { calculateInvoiceBalance } from '@/domain/billing/balances';
import { getPaymentParts, sumPaymentParts } from '@/domain/billing/payment-lists';
import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import { getDatePart } from '@/domain/dates';
import { joinDetails } from '@/domain/formatter';
import { findRecord, getRecord } from '@/domain/records';
import type { Payment } from '@/domain/schemas/payment';

import { markup } from './markup';
import type { PageContent } from './page';
import type { PdfContext } from './pdf-context';
import { renderAmount, renderFieldPanel, renderSummary, renderTable } from './sections';

/** The invoice that payment is for, or the job of a deposit that is not invoiced yet. */
function describeSale(payment: Payment, { document, formatter }: PdfContext) {
  const invoice = findRecord(document.invoices, payment.invoiceId);
  if (invoice) {
    return {
      customerId: invoice.customerId,
      title: `${payment.jobId ? 'Deposit on invoice' : 'Invoice'} ${invoice.number}`,
      detail: joinDetails(
        `Total ${formatter.formatAmount(invoice.total)}`,
        `Balance now ${formatter.formatAmount(calculateInvoiceBalance(document, invoice))}`,
        invoice.poNumber && `PO number ${invoice.poNumber}`,
      ),
    };
  }
  const job = getRecord(document.jobs, payment.jobId ?? '');
  const title = `Deposit for pickup on ${formatter.formatDate(getDatePart(job.start))}`;
  return { customerId: job.customerId, title, detail: job.address };
}

export function createReceiptPage(paymentId: string, context: PdfContext): PageContent {
  const { document, formatter } = context;
  const { formatAmount, formatDate } = formatter;
  const payment = getRecord(document.payments, paymentId);
  const parts = getPaymentParts(document.payments, payment);
  const customer = getRecord(document.customers, describeSale(payment, context).customerId);
  const { amount, tip, total } = sumPaymentParts(parts);

  function renderSale(part: Payment) {
    const { title, detail } = describeSale(part, context);
    return markup`<p>${title}</p><p class="detail">${detail}</p>`;
  }

  return {
    name: `Receipt ${payment.date} ${customer.name}`,
    heading: 'Receipt',
    subheading: formatDate(payment.date),
    badge: { label: 'Received', tone: 'success' },
    body: [
      renderFieldPanel([
        { label: 'Received from', value: customer.name, detail: customer.address },
        { label: 'Date', value: formatDate(payment.date) },
        { label: 'Method', value: PAYMENT_METHOD_LABELS[payment.method] },
      ]),
      renderTable<Payment>(
        [
          { label: 'For', kind: 'text', renderCell: renderSale },
          { label: 'Paid', kind: 'number', renderCell: (part) => formatAmount(part.amount) },
        ],
        parts,
      ),
      renderSummary(
        [
          tip > 0 && [
            renderAmount('Payment', formatAmount(amount)),
            renderAmount('Tip', formatAmount(tip)),
          ],
          renderAmount('Total received', formatAmount(total), 'result'),
        ],
        markup`<p>Thank you for your business.</p>`,
      ),
    ],
  };
}
