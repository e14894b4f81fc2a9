import type { BadgeProps } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/tones';
import {
  getInvoiceDisplayStatus,
  INVOICE_STATUS_LABELS,
  type InvoiceDisplayStatus,
} from '@/domain/billing/invoice-status';
import type { Invoice } from '@/domain/schemas/invoice';

const STATUS_TONES: Record<InvoiceDisplayStatus, Tone> = {
  unpaid: 'neutral',
  partial: 'warning',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
  writtenOff: 'info',
};

export function getInvoiceBadge(invoice: Invoice, today: string): BadgeProps {
  const status = getInvoiceDisplayStatus(invoice, today);
  return { label: INVOICE_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}
