import { memo } from 'react';

import type { BadgeProps } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow, Row } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { isPayment, type LedgerEntry } from '@/domain/billing/ledger';
import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import { joinDetails } from '@/domain/formatter';
import type { PaymentMethod } from '@/domain/schemas/payment';
import { useTargetNames } from '@/hooks/billing/useTargetNames';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'dollar-sign',
  card: 'credit-card',
  transfer: 'repeat',
  cheque: 'edit-3',
  other: 'circle',
};

function getKindBadge(entry: LedgerEntry): BadgeProps | undefined {
  if (isPayment(entry)) return entry.jobId ? { label: 'Deposit', tone: 'info' } : undefined;
  return { label: entry.jobId ? 'Deposit refund' : 'Refund', tone: 'danger' };
}

interface PaymentRowProps {
  entry: LedgerEntry;
  /**
   * summary: a card titled by the customer, for a list across customers.
   * history: a card titled by the method, for a list of one customer.
   * inline: a row inside a card of one invoice or job.
   */
  variant?: 'summary' | 'history' | 'inline';
}

/** A payment, deposit or refund. */
export const PaymentRow = memo(function PaymentRow({
  entry,
  variant = 'summary',
}: PaymentRowProps) {
  const navigation = useAppNavigation();
  const { formatAmount, formatShortDate } = useFormatter();
  const today = useToday();
  const { invoiceNumber, customerName } = useTargetNames(entry);
  const isReceived = isPayment(entry);
  const methodLabel = PAYMENT_METHOD_LABELS[entry.method];
  const badge: BadgeProps | undefined =
    isReceived && entry.tip > 0
      ? { label: `+${formatAmount(entry.tip)} tip`, tone: 'success' }
      : getKindBadge(entry);

  function openEntry() {
    if (isReceived) navigation.push('PaymentDetail', { paymentId: entry.id });
    else navigation.push('RefundForm', { refundId: entry.id });
  }

  const icon = isReceived ? (
    <IconCircle icon={METHOD_ICONS[entry.method]} />
  ) : (
    <IconCircle icon="corner-up-left" tone="danger" />
  );
  const Container = variant === 'inline' ? Row : CardRow;
  return (
    <Container
      leading={variant !== 'summary' && icon}
      title={variant === 'summary' ? customerName : methodLabel}
      detail={joinDetails(
        formatShortDate(entry.date, today),
        variant === 'summary' && methodLabel,
        variant !== 'inline' && invoiceNumber,
      )}
      value={formatAmount(isReceived ? entry.amount : -entry.amount)}
      valueColor={isReceived ? 'foreground' : 'danger'}
      badge={badge}
      onPress={openEntry}
    />
  );
});
