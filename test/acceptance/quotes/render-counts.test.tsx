import { useField } from '@/components/ui/fields/useField';
import { calculateLiveTotals } from '@/domain/pricing/live-totals';
import { useQuoteEditor } from '@/hooks/quotes/useQuoteEditor';
import { renderSavedQuote } from '@/test/helpers/quote-screens';
import { typeText } from '@/test/helpers/screen-actions';

// Each field calls useField once a render, as the form does useQuoteEditor.
jest.mock('@/components/ui/fields/useField', () => ({
  useField: jest.fn(jest.requireActual('@/components/ui/fields/useField').useField),
}));
jest.mock('@/hooks/quotes/useQuoteEditor', () => ({
  useQuoteEditor: jest.fn(jest.requireActual('@/hooks/quotes/useQuoteEditor').useQuoteEditor),
}));
jest.mock('@/domain/pricing/live-totals', () => ({
  calculateLiveTotals: jest.fn(
    jest.requireActual('@/domain/pricing/live-totals').calculateLiveTotals,
  ),
}));

async function recordKeystrokeRenders(label) {
  await renderSavedQuote();
  await typeText(label, '1');
  for (const spy of [useField, useQuoteEditor, calculateLiveTotals]) spy.mockClear();

  await typeText(label, '12');

  return {
    formRenderCount: useQuoteEditor.mock.calls.length,
    totalsRenderCount: calculateLiveTotals.mock.calls.length,
    renderedFields: [...new Set(useField.mock.calls.map(([, name]) => name))],
  };
}

test('typing a discount re-renders that field and the totals', async () => {
  expect(await recordKeystrokeRenders('Discount')).toEqual({
    formRenderCount: 0,
    totalsRenderCount: 1,
    renderedFields: ['discount'],
  });
});

test('typing notes re-renders only that field', async () => {
  expect(await recordKeystrokeRenders('Notes')).toEqual({
    formRenderCount: 0,
    totalsRenderCount: 0,
    renderedFields: ['notes'],
  });
});
