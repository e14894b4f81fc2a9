import { memo } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow, Row } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { isPayment, type LedgerEntry } from '@/domain/billing/payment-lists';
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

function getKindLabel(entry: LedgerEntry): string | null {
  if (isPayment(entry)) return entry.jobId ? 'Deposit' : null;
  return entry.jobId ? 'Deposit refund' : 'Refund';
}

interface PaymentRowProps {
  payment: LedgerEntry;
  /**
   * summary: a card titled by the customer, for a list across customers.
   * history: a card titled by the method, for a list of one customer.
   * inline: a row inside a card of one invoice or job.
   */
  variant?: 'summary' | 'history' | 'inline';
}

/** A payment, deposit or refund. */
export const PaymentRow = memo(function PaymentRow({
  payment: entry,
  variant = 'summary',
}: PaymentRowProps) {
  const navigation = useAppNavigation();
  const { formatAmount, formatShortDate } = useFormatter();
  const today = useToday();
  const { invoiceNumber, customerName } = useTargetNames(entry);
  const isReceived = isPayment(entry);
  const description = joinDetails(getKindLabel(entry), PAYMENT_METHOD_LABELS[entry.method]);

  function openEntry() {
    if (isReceived) navigation.push('PaymentDetail', { paymentId: entry.id });
    else navigation.push('RefundForm', { refundId: entry.id });
  }

  const Container = variant === 'inline' ? Row : CardRow;
  return (
    <Container
      leading={
        isReceived ? (
          <IconCircle icon={METHOD_ICONS[entry.method]} />
        ) : (
          <IconCircle icon="corner-up-left" tone="danger" />
        )
      }
      title={variant === 'summary' ? customerName : description}
      detail={joinDetails(
        formatShortDate(entry.date, today),
        variant === 'summary' && description,
        variant !== 'inline' && invoiceNumber,
        isReceived && entry.tip > 0 && `${formatAmount(entry.tip)} tip`,
      )}
      value={`${isReceived ? '' : '−'}${formatAmount(entry.amount)}`}
      valueColor={isReceived ? 'foreground' : 'danger'}
      onPress={openEntry}
    />
  );
});
