import { DomainError } from '../errors/domain-error';
import { getInvoicePayments } from '../indexes';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';

/** False while a void or a write-off blocks changes to the invoice, its payments and its refunds. */
export function isInvoiceEditable({ status, writeOff }: Invoice): boolean {
  return status !== 'void' && !writeOff;
}

export function assertInvoiceEditable(invoice: Invoice): void {
  if (isInvoiceEditable(invoice)) return;
  const { number, writeOff } = invoice;
  throw writeOff
    ? new DomainError('invoiceWrittenOff', `invoice ${number} is written off`, { number })
    : new DomainError('invoiceVoided', `invoice ${number} is void`, { number });
}

/** Deposits count, also when they have been refunded. */
export function hasInvoicePayments(document: BusinessDocument, invoice: Invoice): boolean {
  return getInvoicePayments(document.payments, invoice.id).length > 0;
}
