import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** One field of a record, such as its time or address. */
export function IconLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon name={icon} color="link" size={18} />
      </View>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
