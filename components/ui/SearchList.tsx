import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Identified } from '@/domain/records';

import { NoMatchState } from './EmptyState';
import { RecordList } from './RecordList';
import { SearchField } from './SearchField';

interface SearchListProps<Item> {
  searchLabel: string;
  /** The user's word for the records, in the plural, such as `customers`. */
  recordsName: string;
  searchRecords: (query: string) => readonly Item[];
  renderRow: (record: Item) => ReactElement;
  /** Replaces the no-match state. Set it while there is no record to search. */
  emptyState?: ReactElement;
  /** Renders the controls below the search field. */
  renderControls?: (query: string) => ReactNode;
}

/** Holds the query, so that a keystroke does not re-render the screen. */
export function SearchList<Item extends Identified>({
  searchLabel,
  recordsName,
  searchRecords,
  renderRow,
  emptyState,
  renderControls,
}: SearchListProps<Item>) {
  const [query, setQuery] = useState('');

  const noMatchState = (
    <NoMatchState
      hint={`No ${recordsName} match “${query.trim()}”.`}
      clearLabel="Clear search"
      onClear={() => setQuery('')}
    />
  );

  return (
    <>
      <View className="gap-3 px-5 pt-4">
        <SearchField
          label={searchLabel}
          value={query}
          onChange={setQuery}
          searchRecords={searchRecords}
        />
        {renderControls?.(query.trim())}
      </View>
      <RecordList
        data={searchRecords(query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={emptyState ?? noMatchState}
      />
    </>
  );
}
