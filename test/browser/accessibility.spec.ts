import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCENES } from '@/dev/scenes/catalogue';
import { openScene } from '@/dev/scenes/scene';
import { NARROW_VIEWPORT, waitForStableDom } from '@/dev/scenes/viewport';
import { findOverflowingTexts, findSmallTargets } from '@/test/helpers/layout-checks';

// Legacy mode runs axe in the page itself, without opening a second page for each analysis.
const createAxe = (page) =>
  new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });

async function findViolations(axe) {
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectUsableLayout(page) {
  await waitForStableDom(page);
  expect.soft(await findSmallTargets(page), 'small targets').toEqual([]);
  expect.soft(await findOverflowingTexts(page), 'overflowing texts').toEqual([]);
}

test.use({
  viewport: { ...NARROW_VIEWPORT, height: 1200 },
  contextOptions: { reducedMotion: 'reduce' },
});

for (const scene of SCENES) {
  test(`${scene.name} is accessible in light and dark`, async ({ page }) => {
    await openScene(page, scene);

    await expectUsableLayout(page);
    expect.soft(await findViolations(createAxe(page)), 'light').toEqual([]);

    // The color scheme changes nothing but colors.
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForStableDom(page);
    expect
      .soft(await findViolations(createAxe(page).withRules('color-contrast')), 'dark')
      .toEqual([]);
  });
}

for (const scene of SCENES.filter(({ isDense }) => isDense)) {
  test(`${scene.name} fits long names and large amounts`, async ({ page }) => {
    await openScene(page, scene, 'extreme');

    await expectUsableLayout(page);
  });
}
