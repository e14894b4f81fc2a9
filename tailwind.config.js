const { COLORS } = require('./theme');

// ThemeProvider assigns each variable the value of the active color scheme.
const colors = Object.fromEntries(
  Object.keys(COLORS.light).map((name) => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./{app,components,context}/**/*.{ts,tsx}', './dev/preview/**/*.tsx'],
  },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: { extend: { colors } },
};
