import { screen } from '@testing-library/react-native';

import { createLineItem, createProfile } from '@/test/helpers/factories';
import { renderNewQuote, renderSavedQuote } from '@/test/helpers/quote-screens';
import { chooseOption, pressControl, typeText } from '@/test/helpers/screen-actions';

async function renderPriceListOverNewQuote() {
  const app = await renderNewQuote();
  await pressControl('Review');
  return app;
}

test('first use offers typical US prices to accept', async () => {
  const { readSavedDocument } = await renderPriceListOverNewQuote();

  await pressControl('Use these prices');

  const { loadSteps } = (await readSavedDocument()).priceList;
  expect(loadSteps.map(({ price }) => price)).toEqual([10000, 15000, 22500, 35000, 47500, 60000]);
  expect(screen.queryByText('Typical US prices')).toBeNull();
});

test('a step without a price asks for it, then uses and stores it', async () => {
  const { readSavedDocument } = await renderNewQuote({
    profile: createProfile({ currency: 'EUR' }),
  });

  await pressControl('1/2 truck load');
  await typeText('Price', '280');
  await pressControl('Save price');

  expect(screen.getByLabelText('Total €280.00')).toBeOnTheScreen();
  expect((await readSavedDocument()).priceList.loadSteps[3].price).toBe(28000);
});

test('an extra without a price adds nothing when its form is closed', async () => {
  await renderNewQuote({ profile: createProfile({ currency: 'EUR' }) });

  await pressControl('Add Fridge');
  await pressControl('Back');

  expect(screen.getByLabelText('Total €0.00')).toBeOnTheScreen();
});

test('a price change does not alter an existing quote', async () => {
  await renderSavedQuote({
    lines: [createLineItem({ description: '1/2 truck load', unitPrice: 35000 })],
  });

  await pressControl('Review');
  await pressControl(/1\/2 truck load/);
  await typeText('Price', '399');
  await pressControl('Save');
  expect(screen.getByText('$399.00')).toBeOnTheScreen();
  await pressControl('Back');

  expect(screen.getByLabelText('Total $350.00')).toBeOnTheScreen();
});

test('an added step appears in the load picker', async () => {
  await renderPriceListOverNewQuote();

  await pressControl('Add load size');
  await typeText('Name', '3/8');
  await typeText('Truck filled', '37.5');
  await typeText('Price', '290');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('3/8 truck load');

  expect(screen.getByText('3/8 load · about 5.6 yd³')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $290.00')).toBeOnTheScreen();
});

test('an added extra is one tap in the editor', async () => {
  await renderPriceListOverNewQuote();

  await pressControl('Add extra');
  await typeText('Name', 'Yard waste');
  await chooseOption('Unit', 'bag');
  await typeText('Price', '8');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Add Yard waste');

  expect(screen.getByText('1 bag × $8.00')).toBeOnTheScreen();
});

test('a repeated name is rejected under its field', async () => {
  await renderPriceListOverNewQuote();

  await pressControl('Add extra');
  await typeText('Name', 'Fridge');
  await pressControl('Save');

  expect(screen.getByText('“Fridge” is already in your price book.')).toBeOnTheScreen();
});

test('a deleted extra is removed from the price list', async () => {
  await renderPriceListOverNewQuote();

  await pressControl(/Tire/);
  await pressControl('Delete');

  expect(screen.getByRole('heading', { name: 'Price book' })).toBeOnTheScreen();
  expect(screen.queryByText('Tire')).toBeNull();
});

test('the full-load volume sets the cubic yards of each step', async () => {
  await renderPriceListOverNewQuote();

  await pressControl(/How much one truck holds/);
  await typeText('Cubic yards', '20');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('1/2 truck load');

  expect(screen.getByText('1/2 load · about 10 yd³')).toBeOnTheScreen();
});
