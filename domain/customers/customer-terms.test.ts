import { createCustomer, createProfile } from '@/test/helpers/factories';

import { getTaxChanges } from './customer-terms';

test.each([
  [false, false, {}],
  [true, true, {}],
  [false, true, { taxExempt: true, taxRatePct: 0 }],
  [true, false, { taxExempt: false, taxRatePct: 10 }],
])('a change of taxExempt from %s to %s sets %j', (taxExempt, nextTaxExempt, expectedChanges) => {
  const customer = createCustomer({ taxExempt: nextTaxExempt });

  expect(getTaxChanges(createProfile({ taxRatePct: 10 }), { taxExempt }, customer)).toEqual(
    expectedChanges,
  );
});
