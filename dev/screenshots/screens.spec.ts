import { type Page, test } from '@playwright/test';

import { SCENES } from '../scenes/catalogue';
import { openScene } from '../scenes/scene';
import { fitViewportToContent, NARROW_VIEWPORT, waitForStableDom } from '../scenes/viewport';

async function saveScreenshot(page: Page, name: string) {
  await waitForStableDom(page);
  await page.screenshot({ path: `screenshots/${name}.png` });
}

for (const scene of SCENES) {
  test(scene.name, async ({ page }) => {
    await openScene(page, scene);
    await saveScreenshot(page, `${scene.name}.light`);
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot(page, `${scene.name}.dark`);

    if (!scene.isLong) return;
    await page.emulateMedia({ colorScheme: 'light' });
    await fitViewportToContent(page);
    await saveScreenshot(page, `${scene.name}.full`);
  });
}

for (const scene of SCENES.filter(({ isDense }) => isDense)) {
  test(`${scene.name}, narrow`, async ({ page }) => {
    await page.setViewportSize(NARROW_VIEWPORT);
    await openScene(page, scene, 'extreme');
    await saveScreenshot(page, `${scene.name}.narrow`);
  });
}
