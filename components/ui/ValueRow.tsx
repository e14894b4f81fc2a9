import { View } from 'react-native';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** One line of a calculation, such as a subtotal. Screen readers read it as one phrase. */
export function ValueRow({ label, value, isTotal = false }: ValueRowProps) {
  const variant = isTotal ? 'strong' : 'body';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className="flex-row items-center justify-between gap-3"
    >
      <Text variant={variant} color={isTotal ? 'foreground' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text variant={variant} isTabular className="shrink-0">
        {value}
      </Text>
    </View>
  );
}
