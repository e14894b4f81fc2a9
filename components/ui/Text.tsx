import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { type ColorName, FONT_FAMILIES, MAX_FONT_SCALE } from '@/theme';

const { regular, semibold, bold, extrabold } = FONT_FAMILIES;

const VARIANTS = {
  hero: { fontFamily: extrabold, fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: extrabold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  header: { fontFamily: extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  section: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof VARIANTS;

const MUTED_VARIANTS: TextVariant[] = ['detail', 'caption', 'label'];
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives digits equal widths, for amounts in a column. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', color, isTabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'foreground');

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[VARIANTS[variant], { color: colors[colorName] }, isTabular && TABULAR_STYLE, style]}
      {...props}
    />
  );
}
