import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from './class-names';

const CARD_CLASSES = 'gap-3 rounded-2xl border border-border bg-card p-4';

interface CardProps extends PropsWithChildren {
  className?: string;
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Card({ className, onPress, accessibilityLabel, children }: CardProps) {
  if (!onPress) return <View className={mergeClasses(CARD_CLASSES, className)}>{children}</View>;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={mergeClasses(CARD_CLASSES, 'active:opacity-70', className)}
    >
      {children}
    </Pressable>
  );
}
