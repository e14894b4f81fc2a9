import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { useBusyHandler } from '@/hooks/useBusyHandler';
import { useFooterLock } from '@/hooks/useFooterLock';
import type { ColorName } from '@/theme';

import { mergeClasses } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 active:opacity-70', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-success-tint',
      danger: 'bg-danger-tint',
      link: '',
    },
    size: {
      large: 'min-h-[52px] rounded-full px-3 py-2',
      small: 'min-h-11 min-w-11 gap-1.5 rounded-2xl px-3 py-1',
    },
    isDisabled: { true: 'opacity-50' },
  },
  compoundVariants: [{ variant: 'link', size: 'small', class: 'px-0' }],
});

const CONTENT_COLORS = {
  primary: 'on-primary',
  secondary: 'success',
  danger: 'danger',
  link: 'link',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores presses. */
  onPress: () => unknown;
  /** Replaces label as the accessible name where label is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { isBusy, runHandler } = useBusyHandler(onPress);
  const pressHandlers = useFooterLock(runHandler);
  const color = CONTENT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      {...pressHandlers}
      className={mergeClasses(getButtonClasses({ variant, size, isDisabled }), className)}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={size === 'large' ? 18 : 16} />}
      <Text
        variant={size === 'large' ? 'strong' : 'control'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
