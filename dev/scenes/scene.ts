import type { Locator, Page } from '@playwright/test';

import type { DataSetName } from '../preview/data-sets';

/** A string or RegExp is the accessible name of a control to click. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** A screen, sheet or state of the preview, and the steps that reach it from launch. */
export interface Scene {
  name: string;
  /** Defaults to `sample`. */
  data?: DataSetName;
  steps: Step[];
  /** Text that is visible once the last step has taken effect. */
  expectedText: string | RegExp;
  /** Also checked with the `extreme` data set in a narrow viewport. */
  isDense?: boolean;
  /** Also captured in a viewport that is as tall as its content. */
  isLong?: boolean;
}

/** The first visible button, tab or chip with this exact name, or whose name matches a RegExp. */
export function getControl(page: Page, name: string | RegExp): Locator {
  return (['button', 'tab', 'radio', 'checkbox'] as const)
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((locator, other) => locator.or(other))
    .first();
}

export function getExpectedText(page: Page, { expectedText }: Scene): Locator {
  return page.getByText(expectedText, { exact: true }).filter({ visible: true }).first();
}

export async function runStep(page: Page, step: Step): Promise<void> {
  await (typeof step === 'function' ? step(page) : getControl(page, step).click());
}

/** Replaces the preview's data, launches it on Tuesday 2027-03-23 and runs the steps of scene. */
export async function openScene(page: Page, scene: Scene, data = scene.data ?? 'sample') {
  await page.goto(`/?data=${data}&now=2027-03-23T09:41`);
  await page.getByRole('heading').first().waitFor();
  for (const step of scene.steps) await runStep(page, step);
  await getExpectedText(page, scene).waitFor();
}
