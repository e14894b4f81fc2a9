import { useState } from 'react';
import { View } from 'react-native';

import { ItemJobRow } from '@/components/items/ItemJobRow';
import { EmptyState, NoMatchState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useToday } from '@/context/ClockProvider';
import { searchHauledJobs } from '@/domain/items/item-log';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';

export function ItemJobPickerScreen() {
  const navigation = useAppNavigation();
  const document = useDocument();
  const today = useToday();
  const [query, setQuery] = useState('');

  const emptyState = query.trim() ? (
    <NoMatchState
      hint={`No jobs match “${query.trim()}”.`}
      clearLabel="Clear search"
      onClear={() => setQuery('')}
    />
  ) : (
    <EmptyState
      icon="truck"
      title="No pickups yet"
      hint="Items come from today’s or earlier jobs."
      action={{
        label: 'Book a job',
        icon: 'plus',
        onPress: () => navigation.navigate('JobForm', { date: today }),
      }}
    />
  );

  return (
    <Screen title="Choose a job">
      <View className="px-5 pt-4">
        <SearchField label="Search by customer" value={query} onChange={setQuery} />
      </View>
      <RecordList
        data={searchHauledJobs(document, { query, today })}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemJobRow job={item} />}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
