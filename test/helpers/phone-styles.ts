import { execSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Applies the project's Tailwind classes through NativeWind's phone runtime, which Jest omits. */
export function enablePhoneStyles() {
  const css = execSync('npx tailwindcss --input global.css', {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  beforeEach(() => {
    setupAllComponents();
    registerCSS(css, { inlineRem: 16 });
  });
}
