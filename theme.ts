/** The design tokens. Tailwind, the navigation theme, SVG drawings and PDFs read this module. */

const lightColors = {
  background: '#FFFFFF',
  card: '#F7F7F7',
  input: '#F8FAFC',
  track: '#ECECEC',
  border: '#DDE3EA',
  foreground: '#111B21',
  muted: '#5C6670',
  primary: '#26784A',
  'on-primary': '#FFFFFF',
  link: '#26784A',
  brand: '#2F9459',
  success: '#1E6B40',
  'success-tint': '#E6FFEE',
  warning: '#8A5A00',
  'warning-tint': '#FEF3C7',
  danger: '#B42318',
  'danger-tint': '#FEE2E2',
  info: '#1D4ED8',
  'info-tint': '#DBEAFE',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#111B21',
  card: '#182229',
  input: '#24323B',
  track: '#202C33',
  border: '#2E3C46',
  foreground: '#EDEDED',
  muted: '#A9B4BC',
  primary: '#26784A',
  'on-primary': '#FFFFFF',
  link: '#5CCB8A',
  brand: '#2F9459',
  success: '#6FDC9C',
  'success-tint': '#0A3325',
  warning: '#F4C430',
  'warning-tint': '#3A2A05',
  danger: '#FF9B93',
  'danger-tint': '#450A0A',
  info: '#93B8FF',
  'info-tint': '#111B3C',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Each Inter weight is a separate font family, because Android ignores fontWeight for them. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const PAGE_PADDING = 20;
export const MAX_FONT_SCALE = 2;
