import { screen } from '@testing-library/react-native';

import { renderSavedQuote } from '@/test/helpers/quote-screens';
import { tap, tapMenuItem } from '@/test/helpers/screen-actions';

test('Send marks a draft as sent, and Undo restores the draft', async () => {
  await renderSavedQuote();

  await tap('Send');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  await tap('Undo');

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('Send from the preview marks a draft as sent', async () => {
  await renderSavedQuote();

  await tapMenuItem('Preview PDF');
  await tap('Send');
  await tap('Back');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test.each([
  ['Mark as accepted', 'Accepted'],
  ['Mark as declined', 'Declined'],
])('%s shows %s, and Undo restores Sent', async (action, label) => {
  await renderSavedQuote({ status: 'sent' });

  await tapMenuItem(action);
  expect(screen.getByText(label)).toBeOnTheScreen();
  await tap('Undo');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test.each([
  ['draft', { status: 'draft' }],
  ['declined', { status: 'declined' }],
  ['expired', { status: 'sent', validUntil: '2027-03-22' }],
])('a quote that is %s offers no conversion', async (_status, quote) => {
  await renderSavedQuote(quote);

  await tap('More actions');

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

  await tap('Extend 30 days');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect((await readSavedDocument()).quotes[0].validUntil).toBe('2027-04-22');
});

test('Duplicate opens a new draft with the same price', async () => {
  await renderSavedQuote({ status: 'declined' });

  await tap('Duplicate');

  expect(screen.getByRole('heading', { name: 'Quote Q-0002' })).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $330.00')).toBeOnTheScreen();
});

test('the number of a deleted draft is not reused', async () => {
  const { readSavedDocument } = await renderSavedQuote();

  await tapMenuItem('Delete draft');
  await tap('Write a quote');
  await tap('Dana Whitfield');
  await tap('Save draft');

  expect((await readSavedDocument()).quotes).toMatchObject([{ number: 'Q-0002' }]);
});

test('leaving the job form unsaved does not convert the quote', async () => {
  await renderSavedQuote({ status: 'accepted' });

  await tap('Convert to job');
  await tap('Back');

  expect(screen.getByText('Accepted')).toBeOnTheScreen();
});

test('a converted quote is read-only and opens its job', async () => {
  await renderSavedQuote({ status: 'sent' });
  await tap('Convert to job');
  await tap('Save job');
  await tap('Back');

  expect(screen.queryByRole('button', { name: 'Add line' })).toBeNull();
  await tap('Open job');

  expect(screen.getByRole('heading', { name: 'Job' })).toBeOnTheScreen();
});
