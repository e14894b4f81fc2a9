import { type Control, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { findOtherCustomerWithPhone } from '@/domain/customers/customer-lists';
import type { CustomerInput } from '@/domain/customers/customer-rules';
import { useDocumentValue } from '@/hooks/useDocument';

export function DuplicatePhoneWarning({ control }: { control: Control<CustomerInput> }) {
  const [id, phone] = useWatch({ control, name: ['id', 'phone'] });
  const otherCustomer = useDocumentValue(({ customers }) =>
    findOtherCustomerWithPhone(customers, { id, phone }),
  );
  if (!otherCustomer) return null;

  return (
    <Banner
      title={`${otherCustomer.name} has this number too`}
      detail="You can still save this customer."
    />
  );
}
