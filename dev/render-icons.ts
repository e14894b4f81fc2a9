// Renders assets/mark.svg to the PNG files that app.config.ts names: npx tsx dev/render-icons.ts
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { COLORS } from '../theme';
import { findChromiumPath } from './chromium';

const { brand, primary, success, 'on-primary': white } = COLORS.light;
const GRADIENT = `linear-gradient(${brand}, ${primary} 60%, ${success})`;

/** Android crops the adaptive and splash icons to a circle, so markPercent keeps them inside it. */
const ICONS = [
  { name: 'icon', size: 1024, markPercent: 70, color: white, background: GRADIENT },
  { name: 'adaptive-icon', size: 1024, markPercent: 48, color: white, background: 'none' },
  { name: 'splash-icon', size: 1024, markPercent: 72, color: brand, background: 'none' },
  { name: 'notification-icon', size: 96, markPercent: 94, color: white, background: 'none' },
];

async function renderIcons() {
  const mark = await readFile('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const { name, size, markPercent, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; color: ${color}; background: ${background} }
      svg { width: ${markPercent}vw }
    </style>${mark}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
