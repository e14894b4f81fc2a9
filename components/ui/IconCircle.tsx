import { View } from 'react-native';

import { mergeClasses } from './class-names';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'success', size = 40 }: IconCircleProps) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={mergeClasses('items-center justify-center rounded-full', backgroundClass)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.45)} />
    </View>
  );
}
