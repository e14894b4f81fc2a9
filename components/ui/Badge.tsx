import { View } from 'react-native';

import { mergeClasses } from './class-names';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={mergeClasses('rounded-md px-2 py-0.5', backgroundClass)}>
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}
