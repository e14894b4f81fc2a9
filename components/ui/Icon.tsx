import Feather from '@expo/vector-icons/Feather';

import { useTheme } from '@/context/ThemeProvider';
import type { ColorName } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control that contains an icon carries the accessible name. */
export function Icon({ name, color = 'foreground', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} color={colors[color]} size={size} />;
}
