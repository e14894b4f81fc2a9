import type { Invoice, InvoiceStatus } from '../schemas/invoice';
import { isInvoiceOverdue } from './balances';

/** The stored status, or one of the two that are derived. */
export type InvoiceDisplayStatus = InvoiceStatus | 'overdue' | 'writtenOff';

export const INVOICE_STATUS_LABELS: Record<InvoiceDisplayStatus, string> = {
  unpaid: 'Unpaid',
  partial: 'Partial',
  overdue: 'Overdue',
  paid: 'Paid',
  void: 'Void',
  writtenOff: 'Written off',
};

export function getInvoiceDisplayStatus(invoice: Invoice, today: string): InvoiceDisplayStatus {
  if (invoice.writeOff) return 'writtenOff';
  return isInvoiceOverdue(invoice, today) ? 'overdue' : invoice.status;
}
