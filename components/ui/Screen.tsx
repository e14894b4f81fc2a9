import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddButtonProvider } from './AddButtonProvider';
import { Footer } from './Footer';
import { ScreenHeader } from './ScreenHeader';

export interface ScreenProps extends PropsWithChildren {
  /** Omitted for a screen without a header, such as Setup. */
  title?: string;
  /** Shows the menu button in place of Back, and leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
}

/** The frame of every screen. Its children fill the space between header and footer. */
export function Screen({ title, isTab = false, headerActions, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      {title !== undefined && <ScreenHeader title={title} isTab={isTab} actions={headerActions} />}
      <View className="flex-1">
        <AddButtonProvider>{children}</AddButtonProvider>
      </View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

/** A screen whose children are a padded, scrolling column. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps) {
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="gap-3 px-5 pb-6 pt-4"
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
