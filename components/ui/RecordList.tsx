import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { PAGE_PADDING } from '@/theme';

import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { useAddButtonScrollHandler } from './useAddButtonScrollHandler';

function Separator() {
  return <View className="h-3" />;
}

/** A virtualized list with the page's padding and gaps. It fades in when its key changes. */
export function RecordList<Item>(props: FlashListProps<Item>) {
  const handleScroll = useAddButtonScrollHandler();
  return (
    <Animated.View entering={FadeIn.duration(150)} style={{ flex: 1 }}>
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
        // A list that opens scrolled down must not start without its add button.
        onScroll={props.initialScrollIndex ? undefined : handleScroll}
        {...props}
      />
    </Animated.View>
  );
}
