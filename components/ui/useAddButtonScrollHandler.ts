import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { useAddButtonStore } from './AddButtonProvider';

/**
 * Returns the scroll handler that hides the add button, which covers amounts, while the user reads
 * down a list. Scrolling up or reaching the end shows it again.
 */
export function useAddButtonScrollHandler() {
  const store = useAddButtonStore();
  const lastOffsetRef = useRef(0);

  useEffect(() => () => store.setState({ isHidden: false }), [store]);

  return function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentOffset.y - lastOffsetRef.current;
    if (distance === 0) return;
    lastOffsetRef.current = contentOffset.y;
    const remainingHeight = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isBetweenEnds = contentOffset.y > 0 && remainingHeight > ADD_BUTTON_CLEARANCE;
    store.setState({ isHidden: distance > 0 && isBetweenEnds });
  };
}
