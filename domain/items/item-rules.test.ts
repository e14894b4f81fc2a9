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
} as const;

function createItemDocument(itemOverrides = {}) {
  return createDocument({ jobs: [createJob()], haulItems: [createHaulItem(itemOverrides)] });
}

function expectErrorCode(applyRule, code) {
  expect(applyRule).toThrow(expect.objectContaining({ code }));
}

test('adds one unsold item when the same input is saved twice', () => {
  const document = saveItem(createDocument({ jobs: [createJob()] }), ITEM_INPUT, context);

  expect(saveItem(document, ITEM_INPUT, context).haulItems).toMatchObject([
    { sold: false, salePrice: null },
  ]);
});

test('rejects an item whose job does not exist', () => {
  expectErrorCode(() => saveItem(createDocument(), ITEM_INPUT, context), 'recordNotFound');
});

test('keeps the sale of an edited item', () => {
  const { haulItems } = saveItem(createItemDocument(SOLD_FIELDS), ITEM_INPUT, context);

  expect(haulItems).toMatchObject([{ description: 'Couch', sold: true, salePrice: 8000 }]);
});

test('rejects changing the fate of a sold item to disposal', () => {
  expectErrorCode(
    () => saveItem(createItemDocument(SOLD_FIELDS), { ...ITEM_INPUT, fate: 'disposal' }, context),
    'itemAlreadySold',
  );
});

test.each(['resale', 'recycle'])('records the sale of a %s item', (fate) => {
  const { haulItems } = markItemSold(createItemDocument({ fate }), SALE, context);

  expect(haulItems).toMatchObject([{ sold: true, salePrice: 8000, saleDate: '2027-03-23' }]);
});

test.each(['disposal', 'donate'])('rejects the sale of a %s item', (fate) => {
  expectErrorCode(
    () => markItemSold(createItemDocument({ fate }), SALE, context),
    'itemNotSellable',
  );
});

test('rejects a sale dated tomorrow', () => {
  expectErrorCode(
    () => markItemSold(createItemDocument(), { ...SALE, saleDate: '2027-03-24' }, context),
    'dateInFuture',
  );
});

test('clears the price and date of an item that is marked unsold', () => {
  const { haulItems } = markItemUnsold(
    createItemDocument(SOLD_FIELDS),
    { itemId: 'item-1' },
    context,
  );

  expect(haulItems).toMatchObject([{ sold: false, salePrice: null, saleDate: null }]);
});
