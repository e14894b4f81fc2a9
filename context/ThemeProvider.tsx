import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import type { Appearance } from '@/domain/schemas/profile';
import { COLORS, type Colors, type ColorScheme } from '@/theme';

import { createRequiredContext } from './required-context';
import { useServices } from './services-context';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

function createColorVariables(colors: Colors) {
  const entries = Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]);
  return vars(Object.fromEntries(entries));
}

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const { systemUi } = useServices();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const colors = COLORS[colorScheme];

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);

  return (
    <ThemeContext value={{ colorScheme, colors }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={createColorVariables(colors)}>
        {children}
      </View>
    </ThemeContext>
  );
}
