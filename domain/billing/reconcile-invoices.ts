import { DomainError } from '../errors/domain-error';
import { upsertRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice, InvoiceStatus } from '../schemas/invoice';
import { calculateTotals } from '../totals';
import { calculatePaidAmount } from './balances';

function calculateStatus(total: number, paidAmount: number): InvoiceStatus {
  if (paidAmount >= total) return 'paid';
  return paidAmount > 0 ? 'partial' : 'unpaid';
}

/** Returns invoice itself when its total and status already agree with document. */
export function reconcileInvoice(document: BusinessDocument, invoice: Invoice): Invoice {
  const { total } = calculateTotals(invoice);
  const paidAmount = calculatePaidAmount(document, invoice);
  if (total < paidAmount) {
    throw new DomainError(
      'totalBelowPaid',
      `total (${total}) of invoice ${invoice.number} is below paidAmount (${paidAmount})`,
      { paidAmount },
    );
  }
  const status = invoice.status === 'void' ? 'void' : calculateStatus(total, paidAmount);
  return total === invoice.total && status === invoice.status
    ? invoice
    : { ...invoice, total, status };
}

/**
 * Stores each invoice with the total of its pricing and the status of its payments in document.
 * Every rule that changes an invoice, a payment or a refund ends here.
 */
export function reconcileInvoices(
  document: BusinessDocument,
  changedInvoices: readonly Invoice[],
): BusinessDocument {
  let { invoices } = document;
  for (const changedInvoice of changedInvoices) {
    const invoice = reconcileInvoice(document, changedInvoice);
    if (!invoices.includes(invoice)) invoices = upsertRecord(invoices, invoice);
  }
  return invoices === document.invoices ? document : { ...document, invoices };
}
