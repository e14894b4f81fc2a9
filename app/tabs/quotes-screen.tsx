import { useState } from 'react';
import { View } from 'react-native';

import { QuoteFilterChips } from '@/components/quotes/QuoteFilterChips';
import { QuoteRow } from '@/components/quotes/QuoteRow';
import { SentQuotesSummary } from '@/components/quotes/SentQuotesSummary';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState, NoMatchState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useToday } from '@/context/ClockProvider';
import { listQuotes, type QuoteFilter } from '@/domain/quotes/quote-list';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

function describeNoMatch(filter: QuoteFilter, query: string): string {
  const subject = filter === 'all' ? 'quotes' : `${filter} quotes`;
  return query === '' ? `You have no ${subject}.` : `No ${subject} match “${query}”.`;
}

export function QuotesScreen() {
  const navigation = useAppNavigation();
  const today = useToday();
  const quotes = useDocumentValue((document) => document.quotes);
  const customers = useDocumentValue((document) => document.customers);
  const [filter, setFilter] = useState<QuoteFilter>('all');
  const [query, setQuery] = useState('');
  const showsSummary = query === '' && (filter === 'all' || filter === 'sent');

  const searchRecords = (text: string) =>
    listQuotes({ quotes, customers }, { filter, query: text, today });
  const addQuote = () => navigation.navigate('QuoteEditor', {});

  function clearFilters() {
    setFilter('all');
    setQuery('');
  }

  const emptyState =
    quotes.length === 0 ? (
      <EmptyState
        icon="clipboard"
        title="No quotes yet"
        hint="Choose a load size and send a price in seconds."
        action={{ label: 'Write a quote', icon: 'plus', onPress: addQuote }}
      />
    ) : (
      <NoMatchState
        hint={describeNoMatch(filter, query.trim())}
        clearLabel="Show all quotes"
        onClear={clearFilters}
      />
    );

  return (
    <Screen
      isTab
      title="Quotes"
      headerActions={
        <IconButton
          icon="book-open"
          accessibilityLabel="Price book"
          onPress={() => navigation.navigate('PriceList')}
        />
      }
    >
      {quotes.length > 0 && (
        <View className="gap-3 px-5 pb-1 pt-4">
          <SearchField
            label="Search by name or number"
            value={query}
            onChange={setQuery}
            searchRecords={searchRecords}
          />
          <QuoteFilterChips value={filter} onChange={setFilter} />
        </View>
      )}
      <RecordList
        // Remounting resets the scroll position.
        key={filter}
        data={searchRecords(query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <QuoteRow quote={item} />}
        ListHeaderComponent={showsSummary ? <SentQuotesSummary quotes={quotes} /> : null}
        ListEmptyComponent={emptyState}
      />
      <AddButton accessibilityLabel="New quote" onPress={addQuote} />
    </Screen>
  );
}
