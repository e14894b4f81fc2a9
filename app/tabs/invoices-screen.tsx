import { useState } from 'react';
import { View } from 'react-native';

import { InvoiceList } from '@/components/billing/InvoiceList';
import { AddButton } from '@/components/ui/AddButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/context/ClockProvider';
import { filterInvoices, type InvoiceFilter, searchInvoices } from '@/domain/billing/invoice-lists';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentGetter } from '@/hooks/useDocument';

const FILTER_OPTIONS = [
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'paid', label: 'Paid' },
  { value: 'all', label: 'All' },
] as const;

export function InvoicesScreen({ route }: TabScreenProps<'Invoices'>) {
  const navigation = useAppNavigation();
  const getDocument = useDocumentGetter();
  const today = useToday();
  const filter = route.params?.filter ?? 'unpaid';
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  const selectFilter = (nextFilter: InvoiceFilter) => navigation.setParams({ filter: nextFilter });
  const addInvoice = () => navigation.navigate('UninvoicedJobs');

  function searchRecords(text: string) {
    const { invoices, customers } = getDocument();
    return searchInvoices(filterInvoices(invoices, filter, today), customers, text);
  }

  const searchButton = (
    <IconButton
      icon={isSearching ? 'x' : 'search'}
      accessibilityLabel={isSearching ? 'Close search' : 'Search invoices'}
      onPress={() => setQuery(isSearching ? null : '')}
    />
  );
  return (
    <Screen isTab title="Invoices" headerActions={searchButton}>
      <View className="gap-3 px-5 pt-4">
        {isSearching && (
          <SearchField
            label="Customer, number or PO"
            value={query}
            onChange={setQuery}
            searchRecords={searchRecords}
            autoFocus
          />
        )}
        <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={selectFilter} />
      </View>
      <InvoiceList
        filter={filter}
        query={query?.trim() ?? ''}
        onAdd={addInvoice}
        onShowAll={() => selectFilter('all')}
        onClearQuery={() => setQuery('')}
      />
      <AddButton accessibilityLabel="New invoice" onPress={addInvoice} />
    </Screen>
  );
}
