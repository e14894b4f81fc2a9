import { screen } from '@testing-library/react-native';

import { renderSavedQuote } from '@/test/helpers/quote-screens';
import { tap } from '@/test/helpers/screen-actions';

test('converting an accepted quote makes a job with the same lines and shows Converted', async () => {
  const lines = [
    { description: '1/2 truck load', qty: 1, unit: 'load', unitPrice: 35000 },
    { description: 'Mattress', qty: 2, unit: 'each', unitPrice: 4000 },
  ];
  const { readSavedDocument } = await renderSavedQuote({ status: 'accepted', lines });

  await tap('Convert to job');
  await tap('Save job');
  await tap('Back');

  expect((await readSavedDocument()).jobs).toMatchObject([{ quoteId: 'quote-1', lines }]);
  expect(screen.getByText('Converted')).toBeOnTheScreen();
});
