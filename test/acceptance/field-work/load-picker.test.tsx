import { screen, waitFor } from '@testing-library/react-native';

import { createLineItem, createTruck } from '@/test/helpers/factories';
import { addLine, renderNewQuote, renderSavedQuote } from '@/test/helpers/quote-screens';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { chooseOption, countPresses, pressControl, typeText } from '@/test/helpers/screen-actions';

test('a half-load quote for a recent customer reaches the share sheet in 4 taps', async () => {
  const { services } = await renderWithCustomer();

  const pressCount = await countPresses(async () => {
    await pressControl('New quote');
    await pressControl('Dana Whitfield');
    await pressControl('1/2 truck load');
    await pressControl('Send');
  });

  expect(pressCount).toBe(4);
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  expect(services.shareSheet.sharedFiles[0].text).toContain('1/2 truck load');
});

test('a step shows its cubic yards from the capacity of the first truck', async () => {
  await renderNewQuote({ trucks: [createTruck({ capacityYd3: 18 })] });

  await pressControl('1/4 truck load');

  expect(screen.getByRole('radio', { name: '1/4 truck load' })).toBeChecked();
  expect(screen.getByText('1/4 load · about 4.5 yd³')).toBeOnTheScreen();
});

test('another step replaces the load', async () => {
  await renderNewQuote();

  await pressControl('1/4 truck load');
  await pressControl('3/4 truck load');

  expect(screen.getByLabelText('Total $475.00')).toBeOnTheScreen();
});

test('several loads add up in volume and price', async () => {
  await renderNewQuote();

  await pressControl('Full truck load');
  await pressControl('Add load');
  await pressControl('1/2 truck load');

  expect(screen.getByText('2 loads · about 22.5 yd³')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $950.00')).toBeOnTheScreen();
});

test('a load and extras are saved as ordinary lines', async () => {
  const { readSavedDocument } = await renderNewQuote();

  await pressControl('Add Mattress');
  await pressControl('Mattress × 1, add another');
  await pressControl('1/2 truck load');
  await pressControl('Save draft');

  expect((await readSavedDocument()).quotes[0].lines).toEqual([
    { description: '1/2 truck load', qty: 1, unit: 'load', unitPrice: 35000 },
    { description: 'Mattress', qty: 2, unit: 'each', unitPrice: 4000 },
  ]);
});

test('a line is edited with a decimal comma and another unit', async () => {
  await renderSavedQuote();

  await pressControl(/Junk removal/);
  await typeText('Quantity', '1,5');
  await chooseOption('Unit', 'hour');
  await typeText('Unit price', '87,50');
  await pressControl('Save line');

  expect(screen.getByText('1.5 hours × $87.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $131.25')).toBeOnTheScreen();
});

test('a line is removed from its form', async () => {
  await renderSavedQuote();

  await pressControl(/Junk removal/);
  await pressControl('Remove line');

  expect(screen.getByLabelText('Total $0.00')).toBeOnTheScreen();
});

test.each([
  ['a zero quantity', '0', '10', 'Enter more than zero.'],
  ['a blank price', '1', '', 'Please fill this in.'],
  ['an amount above the limit', '9999', '9999', 'The total can’t be more than $9,999,999.99.'],
])('a line with %s stays in its form with the reason', async (_case, quantity, price, message) => {
  await renderNewQuote();

  await addLine('Piano', quantity, price);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Piano');
});

test('the 201st line is rejected with the limit', async () => {
  await renderSavedQuote({ lines: Array(200).fill(createLineItem({ unitPrice: 100 })) });

  await pressControl('Add Mattress');

  expect(screen.getByText('You can have up to 200 lines.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $200.00')).toBeOnTheScreen();
});
