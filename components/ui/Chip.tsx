import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { useServices } from '@/context/services-context';
import { MAX_FONT_SCALE } from '@/theme';

import { mergeClasses } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A radio or checkbox announces isSelected; a button only shows it. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  className?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  className,
}: ChipProps) {
  const { haptics } = useServices();
  const color = isSelected ? 'on-primary' : 'foreground';

  function handlePress() {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      className={mergeClasses(
        'min-h-11 min-w-11 max-w-64 flex-row items-center justify-center gap-1.5 rounded-2xl border px-3.5 active:opacity-70',
        isSelected ? 'border-primary bg-primary' : 'border-border',
        className,
      )}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text
        variant="control"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink"
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
    </Pressable>
  );
}

/** A row of chips that scrolls to the edges of a padded page. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
