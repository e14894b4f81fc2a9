import { screen } from '@testing-library/react-native';

import { createCustomer, createProfile } from '@/test/helpers/factories';
import { renderNewQuote, renderSavedQuote } from '@/test/helpers/quote-screens';
import { renderWithCustomer } from '@/test/helpers/render-app';
import {
  pressControl,
  pressControlTwice,
  pressMenuItem,
  typeText,
} from '@/test/helpers/screen-actions';

test('Save draft stores the address, date and notes under the next number', async () => {
  const { readSavedDocument, pickDateTime } = await renderNewQuote();

  await typeText('Pickup address', '7 Mill Ct');
  await pickDateTime('Valid until', new Date(2027, 4, 1));
  await typeText('Notes', 'Includes sweeping');
  await pressControl('Save draft');

  expect(screen.getByRole('heading', { name: 'Quote Q-0001' })).toBeOnTheScreen();
  expect((await readSavedDocument()).quotes).toMatchObject([
    { address: '7 Mill Ct', validUntil: '2027-05-01', notes: 'Includes sweeping', status: 'draft' },
  ]);
});

test('a double tap on Save draft adds one quote', async () => {
  const { readSavedDocument } = await renderNewQuote();

  await pressControlTwice('Save draft');

  expect((await readSavedDocument()).quotes).toHaveLength(1);
});

test('a quote needs a customer', async () => {
  await renderWithCustomer();

  await pressControl('New quote');
  await pressControl('Save draft');

  expect(screen.getByText('Choose a customer.')).toBeOnTheScreen();
});

test('a quote without lines is not sent', async () => {
  const { services } = await renderNewQuote();

  await pressControl('Send');

  expect(screen.getByText('Choose a load size or add a line first.')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('the missing-lines error clears when a load is chosen', async () => {
  await renderNewQuote();
  await pressControl('Send');

  await pressControl('1/2 truck load');

  expect(screen.queryByText('Choose a load size or add a line first.')).toBeNull();
});

test('a discount above the subtotal is rejected under its field', async () => {
  await renderSavedQuote();

  await typeText('Discount', '330.01');
  await pressControl('Save draft');

  expect(screen.getByText(/can’t be more than the \$330\.00 subtotal/)).toBeOnTheScreen();
});

test('invalid discount and tax text leaves the live totals at the subtotal', async () => {
  await renderSavedQuote();

  await typeText('Discount', 'abc');
  await typeText('Tax rate', '-');

  expect(screen.getByLabelText('Total $330.00')).toBeOnTheScreen();
});

test('a tax-exempt customer is quoted without tax', async () => {
  await renderNewQuote({
    profile: createProfile({ taxRatePct: 10 }),
    customers: [createCustomer({ taxExempt: true })],
  });

  await pressControl('1/2 truck load');

  expect(screen.getByLabelText('Total $350.00')).toBeOnTheScreen();
});

test('a failed save shows Could not save and keeps the input', async () => {
  const { services } = await renderNewQuote();
  await pressControl('1/2 truck load');
  services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Send');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $350.00')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('leaving with a changed line asks before discarding', async () => {
  const { services } = await renderSavedQuote();
  await pressControl('Add Fridge');

  await pressControl('Back');

  expect(services.dialogs.confirmations).toMatchObject([{ title: 'Discard changes?' }]);
});

test('Preview PDF saves a new quote and shows it', async () => {
  const { services } = await renderNewQuote();
  await pressControl('1/2 truck load');

  await pressMenuItem('Preview PDF');

  expect(services.views.previewedHtml.at(-1)).toContain('Q-0001');
});

test('Call customer dials the phone number of the customer', async () => {
  const { services } = await renderSavedQuote({ status: 'sent' });

  await pressMenuItem('Call customer');

  expect(services.links.openedUrls).toEqual(['tel:5550100111']);
});
