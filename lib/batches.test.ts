import { processItems } from './batches';

const ITEMS = Array.from({ length: 4_000 }, (_, index) => index);

test('reports progress between batches', async () => {
  const fractions = [];

  await processItems(
    ITEMS,
    () => {},
    (fraction) => fractions.push(fraction),
  );

  expect(fractions).toEqual([0.25, 0.5, 0.75]);
});

test('lets a pending timer run after the first batch', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await processItems(ITEMS, (item) => events.push(item));

  expect(events.indexOf('timer')).toBe(1_000);
});
