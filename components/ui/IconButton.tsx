import { Pressable, View } from 'react-native';

import { useBusyHandler } from '@/hooks/useBusyHandler';
import type { ColorName } from '@/theme';

import { mergeClasses } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => unknown;
  color?: ColorName;
  badgeCount?: number;
  className?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  badgeCount = 0,
  className,
}: IconButtonProps) {
  const { runHandler } = useBusyHandler(onPress);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={runHandler}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
        className,
      )}
    >
      <Icon name={icon} color={color} size={22} />
      {badgeCount > 0 && (
        <View className="absolute right-0 top-0.5 min-w-[18px] items-center rounded-full bg-danger px-1 py-px">
          <Text variant="badge" color="background" allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
