import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { test } from '@playwright/test';
import which from 'which';

import { PDF_SCENES } from '../scenes/pdf-scenes';
import { openScene } from '../scenes/scene';

const OUTPUT_DIRECTORY = 'screenshots/pdf';

for (const scene of PDF_SCENES) {
  test(`${scene.name}, PDF pages`, async ({ page }) => {
    if (!which.sync('pdftoppm', { nothrow: true })) {
      throw new Error('PATH has no pdftoppm; install poppler-utils (Debian) or poppler (Homebrew)');
    }
    await openScene(page, scene);
    await page.setContent((await page.locator('iframe').getAttribute('srcdoc')) ?? '');
    const input = await page.pdf({ preferCSSPageSize: true });

    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    const outputPrefix = `${OUTPUT_DIRECTORY}/${scene.name.replace('preview-', '')}`;
    execFileSync('pdftoppm', ['-png', '-r', '110', '-', outputPrefix], { input });
  });
}
