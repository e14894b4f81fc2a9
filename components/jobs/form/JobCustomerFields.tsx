import { CustomerCard } from '@/components/customers/CustomerCard';
import { CustomerField } from '@/components/customers/CustomerField';
import { TextField } from '@/components/ui/fields/TextField';
import { getDefaultTax } from '@/domain/customer-terms';
import { getCustomerAddresses } from '@/domain/jobs/customer-addresses';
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

  /** A typed address and a typed tax rate are kept unless they cannot apply to customer. */
  function applyCustomerDefaults(customer: Customer, previousCustomer: Customer | undefined) {
    const { address, taxExempt } = form.getValues();
    const previousAddresses = getCustomerAddresses(getDocument(), previousCustomer?.id ?? '');
    if (address === '' || previousAddresses.includes(address)) {
      form.changeValue('address', customer.address);
    }
    if (taxExempt !== customer.taxExempt) {
      const tax = getDefaultTax(getDocument().profile, customer);
      form.changeValue('taxExempt', tax.taxExempt);
      form.changeValue('taxRatePct', tax.taxRatePct);
    }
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
