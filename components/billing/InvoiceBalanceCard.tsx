import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import {
  calculateInvoiceBalance,
  calculatePaidAmount,
  calculateRefundedAmount,
} from '@/domain/billing/balances';
import { getInvoiceDisplayStatus } from '@/domain/billing/invoice-status';
import { joinDetails } from '@/domain/formatter';
import type { Invoice } from '@/domain/schemas/invoice';
import { useDocumentValue } from '@/hooks/useDocument';

import { getInvoiceBadge } from './invoice-badge';
import { PaidMark } from './PaidMark';

export function InvoiceBalanceCard({ invoice }: { invoice: Invoice }) {
  const { formatAmount, formatShortDate } = useFormatter();
  const today = useToday();
  const balance = useDocumentValue((document) => calculateInvoiceBalance(document, invoice));
  const paidAmount = useDocumentValue((document) => calculatePaidAmount(document, invoice));
  const refundedAmount = useDocumentValue((document) => calculateRefundedAmount(document, invoice));
  const { total, writeOff } = invoice;
  const status = getInvoiceDisplayStatus(invoice, today);
  const dueText = `${status === 'overdue' ? 'was due' : 'due'} ${formatShortDate(invoice.dueDate, today)}`;
  const adjustmentText = joinDetails(
    writeOff &&
      `${formatAmount(writeOff.amount)} written off on ${formatShortDate(writeOff.date, today)}`,
    refundedAmount > 0 && `${formatAmount(refundedAmount)} refunded`,
    status === 'void' && 'This invoice doesn’t count in any total.',
  );

  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="detail" className="shrink">
          {balance > 0 ? `Balance ${dueText}` : 'Balance'}
        </Text>
        <Badge {...getInvoiceBadge(invoice, today)} />
      </View>
      <View className="flex-row items-center gap-3">
        <View
          accessible
          role="group"
          aria-label={`Balance ${formatAmount(balance)}`}
          className="flex-1"
        >
          <Figure value={formatAmount(balance)} />
        </View>
        <PaidMark isPaid={status === 'paid'} />
      </View>
      <ProgressBar
        fraction={status === 'paid' ? 1 : paidAmount / Math.max(1, total)}
        accessibilityLabel="Share paid"
      />
      <View className="flex-row flex-wrap justify-between gap-x-3 pt-1">
        <Text variant="detail">{`Paid ${formatAmount(paidAmount)}`}</Text>
        <Text variant="detail">{`Total ${formatAmount(total)}`}</Text>
      </View>
      {adjustmentText ? <Text variant="control">{adjustmentText}</Text> : null}
    </Card>
  );
}
