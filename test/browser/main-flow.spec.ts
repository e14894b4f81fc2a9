import { expect, test } from '@playwright/test';

import { clickControl, fillField, openPreview } from '../helpers/preview-page';

async function addLine(page, description, quantity, unitPrice) {
  await clickControl(page, 'Add line');
  await fillField(page, 'Description', description);
  await fillField(page, 'Quantity', quantity);
  await fillField(page, 'Unit price', unitPrice);
  await clickControl(page, 'Save line');
}

async function enterPayment(page, amount) {
  await clickControl(page, 'Record payment');
  await fillField(page, 'Amount', amount);
  await clickControl(page, 'Save payment');
}

async function setUpBusiness(page) {
  await openPreview(page, { data: 'empty' });
  await fillField(page, 'Business name', 'Haul Co');
  const fileChooser = page.waitForEvent('filechooser');
  await clickControl(page, /^Add your logo/);
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByText('Change logo').waitFor();
  await fillField(page, 'Tax rate', '10');
  await clickControl(page, 'Save');
}

async function sendQuote(page) {
  await clickControl(page, 'Add your first customer');
  await fillField(page, 'Name', 'Ray Okafor');
  await fillField(page, 'Address', '66 Linden Way');
  await clickControl(page, 'Save customer');
  await clickControl(page, 'New quote');
  await addLine(page, 'Garage load', '2', '150.00');
  await addLine(page, 'Long carry', '1', '50.00');
  await fillField(page, 'Discount', '50.00');
  await clickControl(page, 'Send');
  await clickControl(page, 'Done');
}

async function invoiceQuote(page) {
  for (const name of [
    'Convert to job',
    'Save job',
    'Start job',
    'Complete job',
    'Create invoice',
  ]) {
    await clickControl(page, name);
  }
}

test('a new business quotes, invoices and is part paid for a job, which survives a reload', async ({
  page,
}) => {
  await setUpBusiness(page);

  await sendQuote(page);
  expect(await page.evaluate(() => window.preview.sharedFiles)).toMatchObject([
    { name: 'Q-0001.pdf', text: expect.stringMatching(/data:image\/png;base64.*Haul Co.*Q-0001/s) },
  ]);

  await invoiceQuote(page);
  await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total $330.00', exact: true })).toBeVisible();

  await enterPayment(page, '100.00');
  await enterPayment(page, '300.00');
  await expect(page.getByText('That’s more than the $230.00 still owed.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Revenue this month $100.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Outstanding $230.00' })).toBeVisible();
});

test('the main flow requests nothing but the static files of the app', async ({
  page,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

  await setUpBusiness(page);
  await sendQuote(page);
  await invoiceQuote(page);
  await enterPayment(page, '330.00');

  const staticRequestPattern = new RegExp(
    `^GET (blob:|data:|${baseURL}/(\\?|_expo/static/|assets/|favicon))`,
  );
  expect(requests.filter((request) => !staticRequestPattern.test(request))).toEqual([]);
});

test('the side menu opens a screen', async ({ page }) => {
  await openPreview(page, { data: 'sample' });

  await clickControl(page, 'Open menu');
  await clickControl(page, /Business profile/);

  await expect(page.getByRole('textbox', { name: 'Business name' })).toHaveValue('Haul Co');
});
