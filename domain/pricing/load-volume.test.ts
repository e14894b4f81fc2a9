import { createDocument, createTruck } from '@/test/helpers/factories';

import {
  convertFractionToPercent,
  convertPercentToFraction,
  estimateVolumeYd3,
  getFullLoadYd3,
} from './load-volume';

test('assumes 15 cubic yards without a truck', () => {
  expect(getFullLoadYd3(createDocument())).toBe(15);
});

test('uses the first active truck that has a capacity', () => {
  const trucks = [
    createTruck({ id: 'truck-1', capacityYd3: 10, active: false }),
    createTruck({ id: 'truck-2', capacityYd3: 0 }),
    createTruck({ id: 'truck-3', capacityYd3: 18 }),
    createTruck({ id: 'truck-4', capacityYd3: 20 }),
  ];

  expect(getFullLoadYd3(createDocument({ trucks }))).toBe(18);
});

test('prefers the volume of the price list to the capacity of a truck', () => {
  const priceList = { fullLoadYd3: 12, loadSteps: [], extras: [] };

  expect(getFullLoadYd3(createDocument({ priceList, trucks: [createTruck()] }))).toBe(12);
});

test('rounds a volume to one decimal', () => {
  expect(estimateVolumeYd3(0.125, 15)).toBe(1.9);
});

test('converts a fraction to an exact percentage', () => {
  expect(convertFractionToPercent(0.07)).toBe(7);
});

test('converts a percentage to an exact fraction', () => {
  expect(convertPercentToFraction(33.3)).toBe(0.333);
});
