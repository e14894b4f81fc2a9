import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { CommonActions } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BusinessLogo } from '@/components/profile/BusinessLogo';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDocumentValue } from '@/hooks/useDocument';

import { DESTINATIONS } from './destinations';

export function SideMenu({ navigation }: Pick<DrawerContentComponentProps, 'navigation'>) {
  const insets = useSafeAreaInsets();
  const profile = useDocumentValue((document) => document.profile);
  const isOpen = useDrawerStatus() === 'open';

  function openRoute(route: keyof StackParamList) {
    navigation.closeDrawer();
    navigation.dispatch(CommonActions.navigate(route));
  }

  return (
    <View
      aria-hidden={!isOpen}
      className="flex-1"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow gap-3 p-5">
        <Row
          leading={<BusinessLogo profile={profile} />}
          title={profile.name}
          detail="Business profile"
          onPress={() => openRoute('ProfileSettings')}
        />
        <Divider />
        {DESTINATIONS.map(({ route, label, icon }) => (
          <Row
            key={route}
            leading={<IconCircle icon={icon} />}
            title={label}
            onPress={() => openRoute(route)}
          />
        ))}
        <View className="mt-auto flex-row items-center gap-2 pt-4">
          <Icon name="lock" color="muted" size={14} />
          <Text variant="detail" className="flex-1">
            Your data stays on this phone
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
