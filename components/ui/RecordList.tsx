import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

import { PAGE_PADDING } from '@/theme';

import { ADD_BUTTON_CLEARANCE } from './AddButton';

function Separator() {
  return <View className="h-3" />;
}

/** A virtualized list with the page's padding and gaps. */
export function RecordList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={{ paddingBottom: 12 }}
      contentContainerStyle={{
        paddingHorizontal: PAGE_PADDING,
        paddingTop: 16,
        paddingBottom: ADD_BUTTON_CLEARANCE,
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors the first visible row, which hides a record added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
