import type { Page } from '@playwright/test';

import type { SwitchName } from '../preview/preview-settings';
import { runStep, type Step } from './scene';

export function fillInput(label: string, text: string): Step {
  return (page) =>
    page
      .getByRole('textbox', { name: label, exact: true })
      .or(page.getByRole('searchbox', { name: label }))
      .fill(text);
}

export function enableSwitch(name: SwitchName): Step {
  return (page) => page.evaluate((switchName) => window.preview.setSwitch(switchName, true), name);
}

export async function reloadPage(page: Page) {
  await page.reload();
}

async function chooseFile(page: Page, controlName: string, name: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await runStep(page, controlName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export function pickFile(controlName: string, name: string, text: string): Step {
  return (page) => chooseFile(page, controlName, name, text);
}

/** Picks the file that the page last passed to the share sheet. */
export function pickSharedFile(controlName: string): Step {
  return async (page) => {
    const file = await page.evaluate(() => window.preview.sharedFiles.at(-1));
    if (!file) throw new Error('window.preview.sharedFiles is empty');
    await chooseFile(page, controlName, file.name, file.text);
  };
}

export const OPEN_JOB = ['Schedule', /, Scheduled$/];
export const OPEN_INVOICE = ['Invoices', /INV-.*Unpaid$/];
export const OPEN_PARTLY_PAID_INVOICE = [
  ...OPEN_INVOICE,
  'Record payment',
  fillInput('Amount', '100'),
  'Save payment',
];
export const OPEN_PAYMENT = [/^Revenue this month/, /INV-\d+/];
export const OPEN_CUSTOMER = ['Schedule', /^Pinecrest Properties/, /^Pinecrest Properties/];
export const OPEN_SENT_QUOTE = ['Quotes', 'Sent', /Q-\d+/];
export const OPEN_SIGNED_QUOTE = ['Quotes', 'Accepted', /Q-\d+/];
