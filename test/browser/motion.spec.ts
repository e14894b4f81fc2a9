import { expect, test } from '@playwright/test';

import { OPEN_INVOICE } from '@/dev/scenes/steps';
import { waitForStableDom } from '@/dev/scenes/viewport';
import { clickControl, openPreview } from '@/test/helpers/preview-page';

const MOTIONS = {
  'the truck fill': {
    setupControls: ['New quote'],
    triggerControl: /^Full /,
    selector: 'svg[viewBox="0 0 272 106"] rect:nth-of-type(2)',
  },
  'a chart bar': {
    setupControls: ['Reports'],
    triggerControl: 'Year',
    selector: '[aria-label^="Profit by month"] > :nth-child(2) rect',
  },
  'a sheet': {
    setupControls: OPEN_INVOICE,
    triggerControl: 'More actions',
    selector: '[aria-label="Close"]',
  },
  'the paid mark': {
    setupControls: [...OPEN_INVOICE, 'Record payment'],
    triggerControl: 'Save payment',
    selector: '[aria-label="Paid in full"] > :last-child',
  },
};

const FRAME_DURATION_MS = 32;
const RECORDED_FRAME_COUNT = 30;

/**
 * Counts the distinct rectangles of the element after the click on triggerControl. The page's clock
 * advances one frame at a time, so the count does not depend on the machine's speed.
 */
async function countRectangles(page, { setupControls, triggerControl, selector }) {
  await page.clock.install();
  await openPreview(page, { data: 'sample' });
  for (const name of setupControls) await clickControl(page, name);
  await waitForStableDom(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);

  await clickControl(page, triggerControl);
  const rectangles = new Set();
  for (let index = 0; index < RECORDED_FRAME_COUNT;) {
    await page.clock.runFor(FRAME_DURATION_MS);
    const rectangle = await page.evaluate(
      (targetSelector) => document.querySelector(targetSelector)?.getBoundingClientRect().toJSON(),
      selector,
    );
    if (rectangle?.width) rectangles.add(JSON.stringify(rectangle));
    if (rectangle) index++;
  }
  return rectangles.size;
}

for (const [name, motion] of Object.entries(MOTIONS)) {
  test(`${name} is animated`, async ({ page }) => {
    expect(await countRectangles(page, motion)).toBeGreaterThan(3);
  });

  test(`${name} is not animated under reduced motion`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });

    // The first rectangle can be the one before the change.
    expect(await countRectangles(page, motion)).toBeLessThanOrEqual(2);
  });
}

test('the add button leaves while a list scrolls down and returns when it scrolls up', async ({
  page,
}) => {
  await openPreview(page, { data: 'sample' });
  await clickControl(page, 'Customers');
  const addButton = page.getByRole('button', { name: 'New customer' });
  await page.getByRole('button', { name: /Aisha/ }).first().hover();

  await page.mouse.wheel(0, 600);
  await expect(addButton).toBeHidden();

  await page.mouse.wheel(0, -100);
  await expect(addButton).toBeVisible();
});
