import { createErrorMatcher } from '@/test/helpers/error-matcher';
import { createDocument, createProfile, createQuote } from '@/test/helpers/factories';

import { priceListSchema } from '../schemas/price-list';
import {
  acceptSuggestedPrices,
  deletePriceEntry,
  saveExtra,
  saveLoadStep,
  setEntryPrice,
} from './price-list-rules';
import { getPriceList } from './suggested-price-list';

const getStepPrices = (document) => getPriceList(document).loadSteps.map(({ price }) => price);
const createExtra = (overrides) => ({ id: 'new', name: 'Piano', unit: '', price: 1, ...overrides });

test('suggests typical US load prices', () => {
  expect(getStepPrices(createDocument())).toEqual([10000, 15000, 22500, 35000, 47500, 60000]);
});

test('suggests blank prices for another currency', () => {
  const document = createDocument({ profile: createProfile({ currency: 'JPY' }) });

  const { loadSteps, extras } = getPriceList(document);

  expect(new Set([...loadSteps, ...extras].map(({ price }) => price))).toEqual(new Set([null]));
});

test('stores a valid price list when the suggestion is accepted', () => {
  const { priceList } = acceptSuggestedPrices(createDocument(), null);

  expect(priceListSchema.safeParse(priceList).success).toBe(true);
});

test('changes one price and keeps the other suggestions', () => {
  const document = setEntryPrice(createDocument(), { entryId: 'load-half', price: 39900 });

  expect(getStepPrices(document)).toEqual([10000, 15000, 22500, 39900, 47500, 60000]);
});

test('leaves quotes identical when a price changes', () => {
  const document = createDocument({ quotes: [createQuote()] });

  expect(setEntryPrice(document, { entryId: 'load-half', price: 1 }).quotes).toBe(document.quotes);
});

test('orders a new load step by its fraction', () => {
  const step = { id: 'new', label: '1/3', fraction: 0.333, price: 27500 };

  const { priceList } = saveLoadStep(createDocument(), step);

  expect(priceList.loadSteps.map(({ label }) => label).join(' ')).toBe(
    'Min 1/8 1/4 1/3 1/2 3/4 Full',
  );
});

test('rejects a name that another extra has in any letter case', () => {
  expect(() => saveExtra(createDocument(), createExtra({ name: 'MATTRESS' }))).toThrow(
    createErrorMatcher('priceNameTaken'),
  );
});

test('rejects the 101st extra', () => {
  const extras = Array.from({ length: 100 }, (_, index) =>
    createExtra({ id: `extra-${index}`, name: `Extra ${index}` }),
  );
  const document = createDocument({ priceList: { fullLoadYd3: null, loadSteps: [], extras } });

  expect(() => saveExtra(document, createExtra())).toThrow(
    expect.objectContaining({ code: 'priceListFull', details: { maxCount: 100 } }),
  );
});

test('deletes an entry by id', () => {
  const document = deletePriceEntry(createDocument(), 'load-minimum');

  expect(getStepPrices(document)).toEqual([15000, 22500, 35000, 47500, 60000]);
});
