import { createDocument, createLineItem } from '@/test/helpers/factories';

import { repeatLastLoad, selectLoadStep, summarizeLoads } from './load-lines';
import { getPriceList } from './suggested-price-list';

const steps = getPriceList(createDocument()).loadSteps;
const halfLoad = createLineItem({ description: '1/2 truck load', unitPrice: 35000 });
const fullLoad = createLineItem({ description: 'Full truck load', unitPrice: 60000 });
const mattress = createLineItem({ description: 'Mattress', unit: 'each', unitPrice: 4000 });

function selectStepByLabel(lines, label) {
  const step = steps.find((candidate) => candidate.label === label);
  return selectLoadStep(lines, steps, { step, unitPrice: step.price });
}

test('inserts the first load above the other lines', () => {
  expect(selectStepByLabel([mattress], '1/2')).toEqual([halfLoad, mattress]);
});

test('describes the minimum step as a minimum load', () => {
  expect(selectStepByLabel([], 'Min')).toEqual([
    { description: 'Minimum load', qty: 1, unit: 'load', unitPrice: 10000 },
  ]);
});

test('replaces a single load with the selected step', () => {
  expect(selectStepByLabel([halfLoad, mattress], 'Full')).toEqual([fullLoad, mattress]);
});

test('keeps an edited price when the selected step is selected again', () => {
  const lines = [{ ...halfLoad, unitPrice: 30000 }];

  expect(selectStepByLabel(lines, '1/2')).toBe(lines);
});

test('changes only the last of several loads', () => {
  expect(selectStepByLabel([{ ...fullLoad, qty: 3 }, mattress], '1/2')).toEqual([
    { ...fullLoad, qty: 2 },
    halfLoad,
    mattress,
  ]);
});

test('merges the last load into an equal preceding load', () => {
  expect(selectStepByLabel([fullLoad, halfLoad], 'Full')).toEqual([{ ...fullLoad, qty: 2 }]);
});

test('does not merge loads whose prices differ', () => {
  const discountedLoad = { ...fullLoad, unitPrice: 50000 };

  expect(selectStepByLabel([discountedLoad, halfLoad], 'Full')).toEqual([discountedLoad, fullLoad]);
});

test('repeats the last load', () => {
  expect(repeatLastLoad([fullLoad, halfLoad], steps)).toEqual([fullLoad, { ...halfLoad, qty: 2 }]);
});

test('sums the count and fraction of all loads', () => {
  expect(summarizeLoads([{ ...fullLoad, qty: 2 }, halfLoad, mattress], steps)).toMatchObject({
    lastStep: { label: '1/2' },
    loadCount: 3,
    totalFraction: 2.5,
  });
});
