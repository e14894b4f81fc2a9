import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { type InvoiceFilter, summarizeInvoices } from '@/domain/billing/invoice-lists';
import { formatCount } from '@/domain/formatter';
import type { Invoice } from '@/domain/schemas/invoice';
import { useDocument } from '@/hooks/useDocument';

const CAPTIONS: Record<InvoiceFilter, string> = {
  unpaid: 'Outstanding on',
  overdue: 'Overdue on',
  paid: 'Paid on',
  all: 'Billed on',
};

interface InvoiceListSummaryProps {
  invoices: readonly Invoice[];
  filter: InvoiceFilter;
}

export function InvoiceListSummary({ invoices, filter }: InvoiceListSummaryProps) {
  const { formatAmount } = useFormatter();
  const { invoiceCount, amount } = summarizeInvoices(useDocument(), invoices, filter);
  const caption = `${CAPTIONS[filter]} ${formatCount(invoiceCount, 'invoice')}`;

  return (
    <View accessible role="group" aria-label={`${caption} ${formatAmount(amount)}`}>
      <Text variant="detail">{caption}</Text>
      <Figure value={formatAmount(amount)} color={filter === 'overdue' ? 'danger' : 'foreground'} />
    </View>
  );
}
