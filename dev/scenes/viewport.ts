import type { Page } from '@playwright/test';

export const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Resolves once no element has changed for several frames, so animations and layout are done. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount++ < 6) await new Promise(requestAnimationFrame);
    observer.disconnect();
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
}

/** Makes the viewport as tall as the longest visible scroll view needs. */
export async function fitViewportToContent(page: Page): Promise<void> {
  const size = await page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return { width: innerWidth, height: innerHeight + Math.max(0, ...hiddenHeights) };
  });
  await page.setViewportSize(size);
}
