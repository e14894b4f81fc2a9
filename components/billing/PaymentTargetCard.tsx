import { Avatar } from '@/components/ui/Avatar';
import { CardRow } from '@/components/ui/Row';
import type { PaymentTarget } from '@/domain/billing/payment-targets';
import { joinDetails } from '@/domain/formatter';
import { useTargetNames } from '@/hooks/billing/useTargetNames';

/** Names the customer and the invoice that a payment or refund form applies to. */
export function PaymentTargetCard({ target, detail }: { target: PaymentTarget; detail: string }) {
  const { invoiceNumber, customerName } = useTargetNames(target);

  return (
    <CardRow
      leading={<Avatar name={customerName} />}
      title={customerName}
      detail={joinDetails(invoiceNumber ?? 'Not invoiced yet', detail)}
    />
  );
}
