import { createErrorMatcher } from '@/test/helpers/error-matcher';
import {
  createDocument,
  createHaulItem,
  createJob,
  createRuleContext,
} from '@/test/helpers/factories';

import { getNewItemInput, markItemSold, markItemUnsold, saveItem } from './item-rules';

const context = createRuleContext();
const SALE = { itemId: 'item-1', salePrice: 8000, saleDate: '2027-03-23' };
const SOLD_FIELDS = { sold: true, salePrice: 8000, saleDate: '2027-03-22' };
const ITEM_INPUT = {
  ...getNewItemInput('item-1', 'job-1'),
  description: 'Couch',
  fate: 'resale',
};

function createItemDocument(itemOverrides = {}) {
  return createDocument({ jobs: [createJob()], haulItems: [createHaulItem(itemOverrides)] });
}

test('adds one unsold item when the same input is saved twice', () => {
  const document = saveItem(createDocument({ jobs: [createJob()] }), ITEM_INPUT, context);

  expect(saveItem(document, ITEM_INPUT, context).haulItems).toMatchObject([
    { sold: false, salePrice: null },
  ]);
});

test('rejects an item whose job does not exist', () => {
  expect(() => saveItem(createDocument(), ITEM_INPUT, context)).toThrow(
    createErrorMatcher('recordNotFound'),
  );
});

test('keeps the sale of an edited item', () => {
  const { haulItems } = saveItem(createItemDocument(SOLD_FIELDS), ITEM_INPUT, context);

  expect(haulItems).toMatchObject([{ description: 'Couch', sold: true, salePrice: 8000 }]);
});

test('rejects changing the fate of a sold item to disposal', () => {
  expect(() =>
    saveItem(createItemDocument(SOLD_FIELDS), { ...ITEM_INPUT, fate: 'disposal' }, context),
  ).toThrow(createErrorMatcher('itemAlreadySold'));
});

test.each(['resale', 'recycle'])('records the sale of a %s item', (fate) => {
  const { haulItems } = markItemSold(createItemDocument({ fate }), SALE, context);

  expect(haulItems).toMatchObject([{ sold: true, salePrice: 8000, saleDate: '2027-03-23' }]);
});

test.each(['disposal', 'donate'])('rejects the sale of a %s item', (fate) => {
  expect(() => markItemSold(createItemDocument({ fate }), SALE, context)).toThrow(
    createErrorMatcher('itemNotSellable'),
  );
});

test('rejects a sale dated tomorrow', () => {
  expect(() =>
    markItemSold(createItemDocument(), { ...SALE, saleDate: '2027-03-24' }, context),
  ).toThrow(createErrorMatcher('dateInFuture'));
});

test('clears the price and date of an item that is marked unsold', () => {
  const { haulItems } = markItemUnsold(
    createItemDocument(SOLD_FIELDS),
    { itemId: 'item-1' },
    context,
  );

  expect(haulItems).toMatchObject([{ sold: false, salePrice: null, saleDate: null }]);
});
