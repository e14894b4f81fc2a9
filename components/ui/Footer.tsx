import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useOverlayStore } from '@/context/OverlayProvider';

/** Holds a screen's main action, and publishes its height while focused so that toasts clear it. */
export function Footer({ children }: PropsWithChildren) {
  const store = useOverlayStore();
  const isLocked = useStore(store, (state) => state.isFooterLocked);
  const navigation = use(NavigationContext);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const publishHeight = () => store.setState({ footerHeight: height });
    if (navigation?.isFocused()) publishHeight();
    return navigation?.addListener('focus', publishHeight);
  }, [store, navigation, height]);

  return (
    <View
      pointerEvents={isLocked ? 'none' : 'auto'}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="gap-2.5 border-t border-border bg-background px-5 py-3"
    >
      {children}
    </View>
  );
}
