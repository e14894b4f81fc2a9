import { Avatar } from '@/components/ui/Avatar';
import type { BadgeProps } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecord';

interface CustomerCardProps {
  customerId: string;
  /** Defaults to the customer's address. */
  detail?: string;
  badge?: BadgeProps;
  /** Defaults to opening the customer. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function CustomerCard({ customerId, detail, onPress, ...rowProps }: CustomerCardProps) {
  const navigation = useAppNavigation();
  const customer = useRecord('customers', customerId);
  if (!customer) return null;

  return (
    <CardRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      detail={detail ?? (customer.address || customer.phone)}
      onPress={onPress ?? (() => navigation.push('CustomerDetail', { customerId }))}
      {...rowProps}
    />
  );
}
