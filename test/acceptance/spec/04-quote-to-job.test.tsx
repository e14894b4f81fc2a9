import { screen } from '@testing-library/react-native';

import { renderSavedQuote } from '@/test/helpers/quote-screens';
import { pressControl } from '@/test/helpers/screen-actions';

test('converting an accepted quote makes a job with the same lines and shows Converted', async () => {
  const lines = [
    { description: '1/2 truck load', qty: 1, unit: 'load', unitPrice: 35000 },
    { description: 'Mattress', qty: 2, unit: 'each', unitPrice: 4000 },
  ];
  const { readSavedDocument } = await renderSavedQuote({ status: 'accepted', lines });

  await pressControl('Convert to job');
  await pressControl('Save job');
  await pressControl('Back');

  expect((await readSavedDocument()).jobs).toMatchObject([{ quoteId: 'quote-1', lines }]);
  expect(screen.getByText('Converted')).toBeOnTheScreen();
});
