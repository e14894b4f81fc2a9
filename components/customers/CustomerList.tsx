import type { ReactElement, ReactNode } from 'react';

import { SearchList } from '@/components/ui/SearchList';
import { searchCustomers } from '@/domain/customer-search';
import type { Customer } from '@/domain/schemas/customer';

import { CustomerRow } from './CustomerRow';

interface CustomerListProps {
  customers: readonly Customer[];
  onSelect: (customerId: string) => void;
  emptyState: ReactElement;
  /** Renders the controls below the search field. */
  renderControls: (query: string) => ReactNode;
}

export function CustomerList({
  customers,
  onSelect,
  emptyState,
  renderControls,
}: CustomerListProps) {
  return (
    <SearchList
      searchLabel="Search by name or phone"
      recordsName="customers"
      searchRecords={(query) => searchCustomers(customers, query)}
      renderRow={(customer) => <CustomerRow customer={customer} onPress={onSelect} />}
      emptyState={customers.length === 0 ? emptyState : undefined}
      renderControls={renderControls}
    />
  );
}
