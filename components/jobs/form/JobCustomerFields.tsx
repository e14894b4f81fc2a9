import { CustomerCard } from '@/components/customers/CustomerCard';
import { CustomerField } from '@/components/customers/CustomerField';
import { TextField } from '@/components/ui/fields/TextField';
import { getTaxChanges } from '@/domain/customers/customer-terms';
import { getAddressForCustomer } from '@/domain/jobs/customer-addresses';
import type { JobInput } from '@/domain/jobs/job-input';
import type { Customer } from '@/domain/schemas/customer';
import { useDocumentGetter } from '@/hooks/useDocument';
import type { RecordForm } from '@/hooks/useRecordForm';

import { AddressChips } from './AddressChips';

interface JobCustomerFieldsProps {
  form: RecordForm<JobInput>;
  /** Set when the customer cannot be changed. */
  lockedCustomerId: string | null;
}

export function JobCustomerFields({ form, lockedCustomerId }: JobCustomerFieldsProps) {
  const getDocument = useDocumentGetter();

  function applyCustomerDefaults(customer: Customer, previousCustomer: Customer | undefined) {
    const document = getDocument();
    const values = form.getValues();
    form.changeValues({
      address: getAddressForCustomer(document, values.address, customer, previousCustomer),
      ...getTaxChanges(document.profile, values, customer),
    });
  }

  return (
    <>
      {lockedCustomerId ? (
        <CustomerCard customerId={lockedCustomerId} />
      ) : (
        <CustomerField
          control={form.control}
          name="customerId"
          onCustomerChange={applyCustomerDefaults}
        />
      )}
      <TextField control={form.control} name="address" label="Pickup address" kind="address" />
      <AddressChips form={form} />
    </>
  );
}
