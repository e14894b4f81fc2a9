import { View } from 'react-native';

import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-success-tint"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 48 ? 'header' : 'control'} color="success" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
