import type { SystemUi } from '@/services/system';
import { COLORS } from '@/theme';

const darkQuery = matchMedia('(prefers-color-scheme: dark)');

/** Defines the color variables for the stand-ins, which render outside the app's ThemeProvider. */
export const setBrowserAppearance: SystemUi['setAppearance'] = (appearance) => {
  function applyColors() {
    const systemColorScheme = darkQuery.matches ? 'dark' : 'light';
    const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
    const { style } = document.documentElement;
    style.colorScheme = colorScheme;
    for (const [name, value] of Object.entries(COLORS[colorScheme])) {
      style.setProperty(`--color-${name}`, value);
    }
  }
  darkQuery.onchange = applyColors;
  applyColors();
};
