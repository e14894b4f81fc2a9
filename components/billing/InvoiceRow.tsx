import { memo } from 'react';

import { CardRow } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import {
  calculateInvoiceBalance,
  isInvoiceOpen,
  isInvoiceOverdue,
} from '@/domain/billing/balances';
import { countDaysBetween } from '@/domain/dates';
import { formatCount, joinDetails } from '@/domain/formatter';
import type { Invoice } from '@/domain/schemas/invoice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';
import { useCustomerName } from '@/hooks/useRecord';

import { getInvoiceBadge } from './invoice-badge';

interface InvoiceRowProps {
  invoice: Invoice;
  /** False where the customer is already named. The row is then titled by its number. */
  showsCustomer?: boolean;
}

/** Shows the balance of an open invoice, and the total of any other. */
export const InvoiceRow = memo(function InvoiceRow({
  invoice,
  showsCustomer = true,
}: InvoiceRowProps) {
  const navigation = useAppNavigation();
  const { formatAmount, formatShortDate } = useFormatter();
  const today = useToday();
  const customerName = useCustomerName(invoice.customerId);
  const balance = useDocumentValue((document) => calculateInvoiceBalance(document, invoice));
  const isOpen = isInvoiceOpen(invoice);

  function getDateText() {
    if (!isOpen) return formatShortDate(invoice.issueDate, today);
    if (isInvoiceOverdue(invoice, today))
      return `${formatCount(countDaysBetween(invoice.dueDate, today), 'day')} late`;
    const dueText = invoice.dueDate === today ? 'today' : formatShortDate(invoice.dueDate, today);
    return `${showsCustomer ? 'due' : 'Due'} ${dueText}`;
  }

  return (
    <CardRow
      title={showsCustomer ? customerName : invoice.number}
      detail={joinDetails(showsCustomer && invoice.number, getDateText())}
      value={formatAmount(isOpen ? balance : invoice.total)}
      valueColor={invoice.status === 'void' ? 'muted' : 'foreground'}
      badge={getInvoiceBadge(invoice, today)}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
});
