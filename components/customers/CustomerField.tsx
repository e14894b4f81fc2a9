import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { BadgeProps } from '@/components/ui/Badge';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldError, FieldFrame } from '@/components/ui/fields/FieldFrame';
import { SelectBox } from '@/components/ui/fields/SelectBox';
import { type FieldProps, useField } from '@/components/ui/fields/useField';
import { getRecentCustomers } from '@/domain/customers/customer-lists';
import { getRecord } from '@/domain/records';
import type { Customer } from '@/domain/schemas/customer';
import { useDocumentGetter } from '@/hooks/useDocument';
import { useRecord } from '@/hooks/useRecord';
import { useScreenRequest } from '@/hooks/useScreenResult';

import { CustomerCard } from './CustomerCard';

interface CustomerFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  /** Called after the user chooses a different customer. */
  onCustomerChange?: (customer: Customer, previousCustomer: Customer | undefined) => void;
  /** Shown on the card of the chosen customer. */
  badge?: BadgeProps;
}

/** The form value is a customer id, or an empty string. */
export function CustomerField<Values extends FieldValues>({
  control,
  name,
  onCustomerChange,
  badge,
}: CustomerFieldProps<Values>) {
  const { value, onChange, error, containerRef } = useField<string, Values>(control, name);
  const getDocument = useDocumentGetter();
  const requestResult = useScreenRequest();
  const customer = useRecord('customers', value);
  const [recentCustomers] = useState(() => getRecentCustomers(getDocument()));

  function selectCustomer(customerId: string) {
    if (customerId === value) return;
    onChange(customerId);
    onCustomerChange?.(getRecord(getDocument().customers, customerId), customer);
  }

  const openPicker = () => requestResult('CustomerPicker', {}, selectCustomer);

  if (customer) {
    return (
      <View ref={containerRef} collapsable={false} className="gap-2">
        <CustomerCard
          customerId={customer.id}
          badge={badge}
          accessibilityLabel={`Customer, ${customer.name}`}
          onPress={openPicker}
        />
        <FieldError message={error?.message} />
      </View>
    );
  }
  return (
    <FieldFrame
      ref={containerRef}
      label="Customer"
      isRequired
      errorMessage={error && 'Choose a customer.'}
    >
      <SelectBox
        label="Customer"
        text={undefined}
        placeholder="Choose a customer"
        icon="user"
        isInvalid={Boolean(error)}
        onPress={openPicker}
      />
      <ChipRow>
        <Chip
          icon="user-plus"
          label="New"
          accessibilityLabel="New customer"
          onPress={() => requestResult('CustomerForm', {}, selectCustomer)}
        />
        {recentCustomers.map(({ id, name: customerName }) => (
          <Chip key={id} label={customerName} onPress={() => selectCustomer(id)} />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
