import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

export function Footer({ children, onLayout }: PropsWithChildren<Pick<ViewProps, 'onLayout'>>) {
  return (
    <View onLayout={onLayout} className="gap-2.5 border-t border-border bg-background px-5 py-3">
      {children}
    </View>
  );
}
