import { screen } from '@testing-library/react-native';

import {
  createDocument,
  createInvoice,
  createProfile,
  createQuote,
} from '@/test/helpers/factories';
import { renderApp, renderWithCustomer } from '@/test/helpers/render-app';
import { chooseOption, pressControl, typeText } from '@/test/helpers/screen-actions';

async function openSetting(name) {
  await pressControl('Settings');
  await pressControl(name);
}

describe('Setup', () => {
  test('requires a business name', async () => {
    await renderApp({ document: null });

    await pressControl('Save');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  });

  test('defaults the currency from the region', async () => {
    const { readSavedDocument } = await renderApp({ document: null, region: { currency: 'GBP' } });

    await typeText('Business name', 'Haul Co');
    await pressControl('Save');

    expect((await readSavedDocument()).profile.currency).toBe('GBP');
  });

  test('names the limit of a tax rate above 100', async () => {
    await renderApp({ document: null });

    await typeText('Tax rate', '101');
    await pressControl('Save');

    expect(screen.getByText('Enter 100 or less.')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 1],
    ['cancelled', 0],
  ])('a %s logo pick shows %i skipped notices', async (status, expectedCount) => {
    const { services } = await renderApp({ document: null });
    services.imagePicker.queueResult({ status });

    await pressControl('Add your logo');

    expect(screen.queryAllByText('Logo skipped — add later in Settings')).toHaveLength(
      expectedCount,
    );
  });
});

describe('Settings', () => {
  test('shows a changed business name on the Dashboard', async () => {
    await renderApp();
    await openSetting('Haul Co');

    await typeText('Business name', 'Big Haul');
    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Big Haul' })).toBeOnTheScreen();
  });

  test('explains why the currency is locked once an invoice exists', async () => {
    await renderWithCustomer({ invoices: [createInvoice()] });

    await openSetting('Haul Co');

    expect(screen.getByText(/The currency is locked because/)).toBeOnTheScreen();
  });

  test('rejects a currency with other decimals while a price is stored', async () => {
    await renderWithCustomer({ quotes: [createQuote()] });
    await openSetting('Haul Co');

    await chooseOption('Currency', 'JPY');
    await pressControl('Save');

    expect(screen.getByText(/same number of decimals/)).toBeOnTheScreen();
  });

  test('raises the next invoice number', async () => {
    const { readSavedDocument } = await renderApp();
    await openSetting('Numbering');

    await typeText('Next invoice number', '500');
    await pressControl('Save');

    expect((await readSavedDocument()).profile.nextInvoiceNo).toBe(500);
  });

  test('rejects a lower next invoice number', async () => {
    await renderApp({ document: createDocument({ profile: createProfile({ nextInvoiceNo: 8 }) }) });
    await openSetting('Numbering');

    await typeText('Next invoice number', '3');
    await pressControl('Save');

    expect(screen.getByText('Enter 8 or more, so that no number is used twice.')).toBeOnTheScreen();
  });

  test('says why an email address is not a payment link', async () => {
    await renderApp();
    await openSetting(/^Quotes & invoices/);

    await typeText('Payment link', 'pay@example.com');
    await pressControl('Save');

    expect(screen.getByText(/^Enter a web link/)).toBeOnTheScreen();
  });

  test('keeps the appearance across a restart', async () => {
    const { restartApp } = await renderApp();
    await openSetting('Dark');

    await restartApp();

    expect(screen.getByRole('heading', { name: 'Haul Co' })).toHaveStyle({ color: '#EDEDED' });
  });

  test('shows the version on the About page', async () => {
    await renderApp();

    await openSetting('About');

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });
});
