import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Figure } from '@/components/ui/Figure';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import { sumPaymentParts } from '@/domain/billing/payment-lists';
import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import type { Payment } from '@/domain/schemas/payment';

interface PaymentSummaryCardProps {
  payment: Payment;
  /** Every part of the payment's batch, or the payment alone. */
  parts: readonly Payment[];
}

export function PaymentSummaryCard({ payment, parts }: PaymentSummaryCardProps) {
  const { formatAmount, formatDate } = useFormatter();
  const { amount, tip, total } = sumPaymentParts(parts);

  return (
    <Card className="gap-2">
      <Text variant="detail">{`Received ${formatDate(payment.date)}`}</Text>
      <Figure value={formatAmount(total)} />
      <Divider />
      <ValueRow label="Method" value={PAYMENT_METHOD_LABELS[payment.method]} />
      {tip > 0 && (
        <ValueRow label={payment.jobId ? 'Deposit' : 'Payment'} value={formatAmount(amount)} />
      )}
      {tip > 0 && <ValueRow label="Tip" value={formatAmount(tip)} />}
      {payment.note ? <IconLine icon="align-left" text={payment.note} /> : null}
    </Card>
  );
}
