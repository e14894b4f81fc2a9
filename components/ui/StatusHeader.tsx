import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import type { Tone } from './tones';

interface StatusHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StatusHeader({ icon, tone = 'warning', title, message }: StatusHeaderProps) {
  return (
    <View role="status" aria-live="polite" className="items-center gap-4 pb-3 pt-6">
      <IconCircle icon={icon} tone={tone} size={72} />
      <View className="gap-1.5 self-stretch">
        <Text variant="title" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
    </View>
  );
}
