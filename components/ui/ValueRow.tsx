import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { mergeClasses } from './class-names';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** One line of a calculation, such as a subtotal. Screen readers read it as one phrase. */
export function ValueRow({ label, value, isTotal = false }: ValueRowProps) {
  const variant = isTotal ? 'strong' : 'body';
  const canWrap = useIsLargeText();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className={mergeClasses('flex-row items-center gap-x-3', canWrap && 'flex-wrap')}
    >
      <Text variant={variant} color={isTotal ? 'foreground' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text variant={variant} isTabular className="ml-auto shrink-0">
        {value}
      </Text>
    </View>
  );
}
