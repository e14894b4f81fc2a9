import { useState } from 'react';

import { CustomerList } from '@/components/customers/CustomerList';
import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getActiveCustomers, getArchivedCustomers } from '@/domain/customers/customer-lists';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

const FILTER_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
] as const;

export function CustomersScreen() {
  const navigation = useAppNavigation();
  const customers = useDocumentValue((document) => document.customers);
  const [filter, setFilter] = useState<'active' | 'archived'>('active');
  const archivedCustomers = getArchivedCustomers(customers);
  const hasArchivedCustomers = archivedCustomers.length > 0;
  const showsArchived = filter === 'archived' && hasArchivedCustomers;

  const addCustomer = () => navigation.navigate('CustomerForm', {});
  const importCustomers = () => navigation.navigate('CustomerImport');

  const emptyState = (
    <EmptyState
      icon="users"
      title={hasArchivedCustomers ? 'No active customers' : 'No customers yet'}
      hint="Every quote and job starts with a customer."
      action={{ label: 'Add a customer', icon: 'user-plus', onPress: addCustomer }}
    >
      <Button
        variant="link"
        size="small"
        label="Import from a spreadsheet"
        onPress={importCustomers}
      />
    </EmptyState>
  );

  return (
    <Screen
      isTab
      title="Customers"
      headerActions={
        <Button
          variant="link"
          size="small"
          label="Import"
          className="pr-2.5"
          accessibilityLabel="Import customers"
          onPress={importCustomers}
        />
      }
    >
      <CustomerList
        customers={showsArchived ? archivedCustomers : getActiveCustomers(customers)}
        onSelect={(customerId) => navigation.navigate('CustomerDetail', { customerId })}
        emptyState={emptyState}
        renderControls={() =>
          hasArchivedCustomers && (
            <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          )
        }
      />
      <AddButton accessibilityLabel="New customer" onPress={addCustomer} />
    </Screen>
  );
}
