import { screen, waitFor } from '@testing-library/react-native';

import { renderSavedQuote } from '@/test/helpers/quote-screens';
import { pressControl, typeText } from '@/test/helpers/screen-actions';

const signature = { name: 'Dana W.', date: '2027-03-22', imageUri: 'signature.png', terms: '' };

async function renderSignatureScreen() {
  const app = await renderSavedQuote({ status: 'sent' }, { quoteTerms: 'No hazardous waste.' });
  await pressControl(/Get a signature/);
  return app;
}

test('the customer reads the total and the terms before signing', async () => {
  await renderSignatureScreen();

  expect(screen.getByLabelText('Total $330.00')).toBeOnTheScreen();
  expect(screen.getByText('No hazardous waste.')).toBeOnTheScreen();
});

test('signing accepts the quote', async () => {
  await renderSignatureScreen();

  await pressControl('Draw signature');
  await pressControl('Accept quote');

  expect(screen.getByText('Accepted')).toBeOnTheScreen();
  expect(screen.getByText('Signed by Dana Whitfield')).toBeOnTheScreen();
});

test('the name, date, signature and terms print on the PDF', async () => {
  const { services } = await renderSignatureScreen();
  await typeText('Signed by', 'Sam Whitfield');
  await pressControl('Draw signature');
  await pressControl('Accept quote');

  await pressControl('Send');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  for (const text of ['Sam Whitfield', 'Mar 23, 2027', 'data:image/png', 'No hazardous waste.']) {
    expect(services.shareSheet.sharedFiles[0].text).toContain(text);
  }
});

test('a cleared signature cannot accept the quote', async () => {
  const { readSavedDocument } = await renderSignatureScreen();

  await pressControl('Draw signature');
  await pressControl('Clear signature');
  await pressControl('Accept quote');

  expect(screen.getByText('Sign in the box above.')).toBeOnTheScreen();
  expect((await readSavedDocument()).quotes[0].status).toBe('sent');
});

test('a failed image write keeps the drawing for a retry', async () => {
  const { services, readSavedDocument } = await renderSignatureScreen();
  await pressControl('Draw signature');
  services.files.faults.isWriteFailing = true;
  await pressControl('Accept quote');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

  services.files.faults.clearFaults();
  await pressControl('Accept quote');

  expect((await readSavedDocument()).quotes[0].status).toBe('accepted');
});

test('changing the price removes the signature after a warning', async () => {
  const { services, readSavedDocument } = await renderSavedQuote({ status: 'accepted', signature });

  await pressControl('Add Mattress');
  await pressControl('Save');

  expect(services.dialogs.confirmations).toMatchObject([{ title: 'Remove the signature?' }]);
  expect((await readSavedDocument()).quotes).toMatchObject([{ status: 'draft', signature: null }]);
});

test('cancelling the warning keeps the signed quote', async () => {
  const { services, readSavedDocument } = await renderSavedQuote({ status: 'accepted', signature });
  services.dialogs.queueAnswer(false);

  await typeText('Discount', '30');
  await pressControl('Save');

  expect((await readSavedDocument()).quotes).toMatchObject([{ discount: 0, signature }]);
});
