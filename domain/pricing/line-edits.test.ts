import { createLineItem } from '@/test/helpers/factories';

import { addExtra, adjustQuantity, replaceLine } from './line-edits';

const mattress = { id: 'extra-1', name: 'Mattress', unit: 'each', price: 4000 };

test('removes only the line at the index when the replacement is null', () => {
  const lines = [createLineItem({ description: 'A' }), createLineItem({ description: 'B' })];

  expect(replaceLine(lines, 0, null)).toMatchObject([{ description: 'B' }]);
});

test('subtracts from a decimal quantity exactly', () => {
  expect(adjustQuantity([createLineItem({ qty: 1.1 })], 0, -1)).toMatchObject([{ qty: 0.1 }]);
});

test('stops a quantity at 9,999', () => {
  expect(adjustQuantity([createLineItem({ qty: 9999 })], 0, 1)).toMatchObject([{ qty: 9999 }]);
});

test('adds an extra as an ordinary line', () => {
  expect(addExtra([], mattress, 4000)).toEqual([
    { description: 'Mattress', qty: 1, unit: 'each', unitPrice: 4000 },
  ]);
});

test('increments the line of a repeated extra at its existing price', () => {
  const lines = [createLineItem({ description: 'Mattress', unitPrice: 3500 })];

  expect(addExtra(lines, mattress, 4000)).toMatchObject([{ qty: 2, unitPrice: 3500 }]);
});
