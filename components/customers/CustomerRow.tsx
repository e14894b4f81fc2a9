import { memo } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { CardRow } from '@/components/ui/Row';
import { useFormatter } from '@/context/FormatterProvider';
import { calculateCustomerBalance } from '@/domain/billing/balances';
import type { Customer } from '@/domain/schemas/customer';
import { useDocumentValue } from '@/hooks/useDocument';

interface CustomerRowProps {
  customer: Customer;
  onPress: (customerId: string) => void;
}

export const CustomerRow = memo(function CustomerRow({ customer, onPress }: CustomerRowProps) {
  const { formatAmount } = useFormatter();
  const balance = useDocumentValue((document) => calculateCustomerBalance(document, customer.id));

  return (
    <CardRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      detail={customer.phone || customer.address || customer.email}
      value={formatAmount(balance)}
      valueColor={balance > 0 ? 'danger' : 'muted'}
      onPress={() => onPress(customer.id)}
    />
  );
});
