import { useWatch } from 'react-hook-form';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { getCustomerAddresses } from '@/domain/jobs/customer-addresses';
import type { JobInput } from '@/domain/jobs/job-input';
import { useDocumentValue } from '@/hooks/useDocument';
import type { RecordForm } from '@/hooks/useRecordForm';

/** The customer's earlier addresses, shown when one differs from the typed address. */
export function AddressChips({ form }: { form: RecordForm<JobInput> }) {
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const typedAddress = useWatch({ control: form.control, name: 'address' });
  const customers = useDocumentValue((document) => document.customers);
  const jobs = useDocumentValue((document) => document.jobs);
  const addresses = getCustomerAddresses({ customers, jobs }, customerId);
  if (addresses.every((address) => address === typedAddress)) return null;

  return (
    <ChipRow>
      {addresses.map((address) => (
        <Chip
          key={address}
          role="radio"
          label={address}
          isSelected={address === typedAddress}
          onPress={() => form.changeValue('address', address)}
        />
      ))}
    </ChipRow>
  );
}
