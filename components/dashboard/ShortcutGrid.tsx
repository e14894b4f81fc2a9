import { View } from 'react-native';

import { DESTINATIONS } from '@/components/navigation/destinations';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ShortcutGrid() {
  const navigation = useAppNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {DESTINATIONS.map(({ route, label, icon }) => (
        <Card
          key={route}
          accessibilityLabel={label}
          onPress={() => navigation.navigate(route)}
          className="grow basis-1/4 items-center gap-2 px-0.5"
        >
          <IconCircle icon={icon} />
          <Text
            variant="control"
            maxFontSizeMultiplier={1.3}
            className="text-center"
            style={{ fontSize: 13 }}
          >
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
