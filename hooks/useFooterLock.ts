import { useRef } from 'react';

import { useOverlayStore } from '@/context/OverlayProvider';

/**
 * Returns Pressable handlers that call onPress and briefly lock every footer. The next main action
 * appears where the previous one was, so the second tap of a double tap would run it. A screen
 * reader's activation has no press-in event and does not lock.
 */
export function useFooterLock(onPress: () => void) {
  const store = useOverlayStore();
  const isTouchRef = useRef(false);

  return {
    onPressIn() {
      isTouchRef.current = true;
    },
    onPress() {
      if (isTouchRef.current) store.getState().lockFooter();
      isTouchRef.current = false;
      onPress();
    },
  };
}
