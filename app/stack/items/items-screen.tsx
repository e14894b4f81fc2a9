import { useState } from 'react';

import { ItemFilterControls } from '@/components/items/ItemFilterControls';
import { ItemRow } from '@/components/items/ItemRow';
import { ItemTotals } from '@/components/items/ItemTotals';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState, NoMatchState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { filterItems, type ItemFilter, NO_ITEM_FILTER } from '@/domain/items/item-log';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

const FATE_PHRASES = {
  resale: 'kept for resale',
  disposal: 'taken for disposal',
  recycle: 'recycled',
  donate: 'donated',
};

function formatNoMatchHint({ fate, sale }: ItemFilter): string {
  const subject = sale === 'all' ? 'items' : `${sale} items`;
  return fate ? `No ${subject} were ${FATE_PHRASES[fate]}.` : `You have no ${subject}.`;
}

export function ItemsScreen() {
  const navigation = useAppNavigation();
  const allItems = useDocumentValue(({ haulItems }) => haulItems);
  const [filter, setFilter] = useState(NO_ITEM_FILTER);
  const items = filterItems(allItems, filter);
  const addItem = () => navigation.navigate('ItemJobPicker');

  const emptyState =
    allItems.length > 0 ? (
      <NoMatchState
        hint={formatNoMatchHint(filter)}
        clearLabel="Clear filters"
        onClear={() => setFilter(NO_ITEM_FILTER)}
      />
    ) : (
      <EmptyState
        icon="package"
        title="No items yet"
        hint="Log what you haul and where it goes."
        action={{ label: 'Log an item', icon: 'plus', onPress: addItem }}
      />
    );

  return (
    <Screen title="Items">
      {allItems.length > 0 && <ItemFilterControls filter={filter} onChange={setFilter} />}
      <RecordList
        // Remounting resets the scroll position.
        key={`${filter.fate}:${filter.sale}`}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemRow item={item} />}
        ListHeaderComponent={items.length > 0 ? <ItemTotals items={items} /> : null}
        ListEmptyComponent={emptyState}
      />
      <AddButton accessibilityLabel="New item" onPress={addItem} />
    </Screen>
  );
}
