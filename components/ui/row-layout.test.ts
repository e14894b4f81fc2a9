import { hasSpaceBesideTitle } from './row-layout';

test('an ordinary amount fits beside the title at 320 pt', () => {
  expect(hasSpaceBesideTitle(320, { hasLeading: true, value: '$440.00' })).toBe(true);
});

test('the largest amount does not fit beside the title at 320 pt', () => {
  expect(hasSpaceBesideTitle(320, { hasLeading: false, value: '$9,999,999.99' })).toBe(false);
});

test('the largest amount fits beside an avatar and the title at 390 pt', () => {
  expect(hasSpaceBesideTitle(390, { hasLeading: true, value: '$9,999,999.99' })).toBe(true);
});
