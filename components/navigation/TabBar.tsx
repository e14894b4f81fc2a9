import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services-context';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Dashboard: 'home',
  Schedule: 'calendar',
  Quotes: 'clipboard',
  Invoices: 'file-text',
  Customers: 'users',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { haptics } = useServices();

  function selectTab(name: string) {
    haptics.playFeedback('selection');
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'link' : 'muted';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            className="h-[60px] min-w-[52px] grow items-center justify-center gap-1 active:opacity-60 min-[360px]:basis-0"
          >
            <Icon name={TAB_ICONS[name as keyof TabParamList]} color={color} size={22} />
            {/* Five labels cannot grow on one row; the system's tab bars keep a fixed size too. */}
            <Text variant={isSelected ? 'badge' : 'caption'} color={color} allowFontScaling={false}>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
