import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { NoMatchState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { SearchField } from '@/components/ui/SearchField';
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
  const [query, setQuery] = useState('');
  const search = (text: string) => searchCustomers(customers, text);
  const noMatchState = (
    <NoMatchState
      hint={`No customers match “${query.trim()}”.`}
      clearLabel="Clear search"
      onClear={() => setQuery('')}
    />
  );

  return (
    <>
      <View className="gap-3 px-5 pt-4">
        <SearchField
          label="Search by name or phone"
          value={query}
          onChange={setQuery}
          search={search}
        />
        {renderControls(query.trim())}
      </View>
      <RecordList
        data={search(query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CustomerRow customer={item} onPress={onSelect} />}
        ListEmptyComponent={customers.length === 0 ? emptyState : noMatchState}
      />
    </>
  );
}
