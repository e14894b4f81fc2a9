import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { NoMatchState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { SearchField } from '@/components/ui/SearchField';
import { searchJobsByCustomer } from '@/domain/items/item-log';
import type { Job } from '@/domain/schemas/job';
import { useDocumentValue } from '@/hooks/useDocument';

import { ItemJobRow } from './ItemJobRow';

/** Holds the query, so that a keystroke does not make the screen sort jobs again. */
export function ItemJobList({
  jobs,
  emptyState,
}: {
  jobs: readonly Job[];
  emptyState: ReactElement;
}) {
  const customers = useDocumentValue((document) => document.customers);
  const [query, setQuery] = useState('');
  const search = (text: string) => searchJobsByCustomer(jobs, customers, text);
  if (jobs.length === 0) return emptyState;

  return (
    <>
      <View className="px-5 pt-4">
        <SearchField label="Search by customer" value={query} onChange={setQuery} search={search} />
      </View>
      <RecordList
        data={search(query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemJobRow job={item} />}
        ListEmptyComponent={
          <NoMatchState
            hint={`No jobs match “${query.trim()}”.`}
            clearLabel="Clear search"
            onClear={() => setQuery('')}
          />
        }
      />
    </>
  );
}
