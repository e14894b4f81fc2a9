import { useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { StoredImage } from '@/components/ui/StoredImage';
import type { JobPhoto } from '@/domain/schemas/job';

import { PHOTO_STAGE_LABELS } from './photo-stages';

interface PhotoPagerProps {
  photos: JobPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** One photo per page. The buttons are the alternative to the swipe gesture. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const listRef = useRef<FlatList<JobPhoto>>(null);

  function showPage(nextIndex: number) {
    listRef.current?.scrollToOffset({ offset: nextIndex * width, animated: false });
    onIndexChange(nextIndex);
  }

  function trackScroll(offset: number) {
    onIndexChange(Math.min(Math.max(Math.round(offset / width), 0), photos.length - 1));
  }

  return (
    <View
      className="flex-1 justify-center bg-black"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={({ imageUri }) => imageUri}
        initialScrollIndex={index}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, page) => ({ index: page, length: width, offset: page * width })}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.x)}
        renderItem={({ item }) => (
          <StoredImage
            imageName={item.imageUri}
            accessibilityLabel={`${PHOTO_STAGE_LABELS[item.stage]} photo`}
            contentFit="contain"
            style={{ width, height }}
          />
        )}
      />
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous photo"
          className="absolute left-3 bg-background"
          onPress={() => showPage(index - 1)}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next photo"
          className="absolute right-3 bg-background"
          onPress={() => showPage(index + 1)}
        />
      )}
    </View>
  );
}
