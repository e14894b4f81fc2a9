import { expect, test } from '@playwright/test';

const countStoredJobs = (page) =>
  page.evaluate(async () => (await window.preview.readStoredDocument()).jobs.length);

test('keeps a new business and its logo across a reload', async ({ page }) => {
  await page.goto('/?data=empty');
  await page.getByRole('textbox', { name: 'Business name' }).fill('Haul Co');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add your logo' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.locator('img[src^="blob:"]').first()).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Add your first customer' })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalWidth', 512);
});

test('applies its URL parameters once', async ({ page }) => {
  await page.goto('/?data=sample&jobs=20&denyNotifications');
  await expect(page.getByText('Reminders are off')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Reminders are off')).toBeVisible();
  expect(new URL(page.url()).search).toBe('');
  expect(await countStoredJobs(page)).toBe(20);
});

test('simulates a store that cannot be written', async ({ page }) => {
  await page.goto('/?data=empty&failWrites');
  await page.getByRole('textbox', { name: 'Business name' }).fill('Haul Co');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(/Could not save/)).toBeVisible();
});

test('frames the app beside its controls in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?data=empty');
  page.on('dialog', (dialog) => dialog.accept());

  await page.getByRole('button', { name: 'Sample business' }).click();

  await expect(page.frameLocator('iframe').getByRole('button', { name: 'New job' })).toBeVisible();
});
