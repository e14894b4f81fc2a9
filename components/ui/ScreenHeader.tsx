import { DrawerActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  isTab: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab, actions }: ScreenHeaderProps) {
  const navigation = useAppNavigation();
  const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());

  return (
    <View className="min-h-14 flex-row items-center border-b border-border px-2.5">
      <View className="min-w-11 flex-1 flex-row">
        {isTab ? (
          <IconButton icon="menu" accessibilityLabel="Open menu" onPress={openMenu} />
        ) : (
          <IconButton
            icon="chevron-left"
            accessibilityLabel="Back"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Text
        variant="header"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="shrink px-1"
      >
        {title}
      </Text>
      <View className="min-w-11 flex-1 flex-row justify-end">{actions}</View>
    </View>
  );
}
