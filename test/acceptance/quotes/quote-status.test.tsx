import { screen } from '@testing-library/react-native';

import { renderSavedQuote } from '@/test/helpers/quote-screens';
import { pressControl, pressMenuItem } from '@/test/helpers/screen-actions';

test('Send marks a draft as sent, and Undo restores the draft', async () => {
  await renderSavedQuote();

  await pressControl('Send');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  await pressControl('Undo');

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('Send from the preview marks a draft as sent', async () => {
  await renderSavedQuote();

  await pressMenuItem('Preview PDF');
  await pressControl('Send');
  await pressControl('Back');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test.each([
  ['Mark as accepted', 'Accepted'],
  ['Mark as declined', 'Declined'],
])('%s shows %s, and Undo restores Sent', async (action, label) => {
  await renderSavedQuote({ status: 'sent' });

  await pressMenuItem(action);
  expect(screen.getByText(label)).toBeOnTheScreen();
  await pressControl('Undo');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test.each([
  ['draft', { status: 'draft' }],
  ['declined', { status: 'declined' }],
  ['expired', { status: 'sent', validUntil: '2027-03-22' }],
])('a quote that is %s offers no conversion', async (_status, quote) => {
  await renderSavedQuote(quote);

  await pressControl('More actions');

  expect(screen.queryByRole('button', { name: 'Convert to job' })).toBeNull();
});

test('a sent quote expires at midnight without a restart', async () => {
  const { setNow } = await renderSavedQuote({ status: 'sent', validUntil: '2027-03-23' });

  await setNow(new Date(2027, 2, 24, 0, 0));

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('Extend makes an expired quote valid for 30 days', async () => {
  const { readSavedDocument } = await renderSavedQuote({
    status: 'sent',
    validUntil: '2027-03-01',
  });

  await pressControl('Extend 30 days');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect((await readSavedDocument()).quotes[0].validUntil).toBe('2027-04-22');
});

test('Duplicate opens a new draft with the same price', async () => {
  await renderSavedQuote({ status: 'declined' });

  await pressControl('Duplicate');

  expect(screen.getByRole('heading', { name: 'Quote Q-0002' })).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $330.00')).toBeOnTheScreen();
});

test('the number of a deleted draft is not reused', async () => {
  const { readSavedDocument } = await renderSavedQuote();

  await pressMenuItem('Delete draft');
  await pressControl('Write a quote');
  await pressControl('Dana Whitfield');
  await pressControl('Save draft');

  expect((await readSavedDocument()).quotes).toMatchObject([{ number: 'Q-0002' }]);
});

test('leaving the job form unsaved does not convert the quote', async () => {
  await renderSavedQuote({ status: 'accepted' });

  await pressControl('Convert to job');
  await pressControl('Back');

  expect(screen.getByText('Accepted')).toBeOnTheScreen();
});

test('a converted quote is read-only and opens its job', async () => {
  await renderSavedQuote({ status: 'sent' });
  await pressControl('Convert to job');
  await pressControl('Save job');
  await pressControl('Back');

  expect(screen.queryByRole('button', { name: 'Add line' })).toBeNull();
  await pressControl('Open job');

  expect(screen.getByRole('heading', { name: 'Job' })).toBeOnTheScreen();
});
