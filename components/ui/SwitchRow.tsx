import { Pressable, Switch, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {/* The label enlarges the touch target. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="flex-1 gap-0.5"
      >
        <Text variant="row" aria-hidden>
          {label}
        </Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Pressable>
      <Switch
        accessible
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        // On iOS, Switch defaults to alignSelf: 'flex-start'.
        style={{ alignSelf: 'center' }}
        thumbColor={colors['on-primary']}
        trackColor={{ false: colors.muted, true: colors.brand }}
      />
    </View>
  );
}
