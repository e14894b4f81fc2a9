import { getShortAddress } from './short-address';

test.each([
  ['418 Alder St, Springfield, IL 62701', '418 Alder St'],
  ['14 Canal St, unit 3\nSpringfield', '14 Canal St, unit 3'],
  ['Rose Cottage', 'Rose Cottage'],
  ['', ''],
])('shortens %j to %j', (address, expectedAddress) => {
  expect(getShortAddress(address)).toBe(expectedAddress);
});
