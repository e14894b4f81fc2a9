import { Pressable, View } from 'react-native';

import { mergeClasses } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BannerProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  title,
  detail,
  tone = 'warning',
  icon = 'alert-triangle',
  action,
}: BannerProps) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      role="status"
      className={mergeClasses('flex-row items-center gap-3 rounded-2xl px-4 py-3', backgroundClass)}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-0.5">
        <Text variant="control" color={color}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color={color}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="-my-3 min-h-11 min-w-11 max-w-[45%] items-end justify-center active:opacity-60"
        >
          <Text variant="control" color={color} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
