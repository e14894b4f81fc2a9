import { getDefaultTax } from '@/domain/customer-terms';
import type { Customer } from '@/domain/schemas/customer';
import type { LineItem, Pricing } from '@/domain/schemas/fields';

import { EXTRAS, LOAD_STEPS } from './business';
import type { SampleContext } from './context';

/** Most customers order a quarter load or more. */
const COMMON_LOAD_STEPS = [...LOAD_STEPS, ...LOAD_STEPS.slice(2), ...LOAD_STEPS.slice(3)];

export function createPricing(
  { document, random }: SampleContext,
  customer: Customer,
): Pricing & { taxExempt: boolean } {
  const step = random.pickItem(COMMON_LOAD_STEPS);
  const lines: LineItem[] = [
    {
      description: `${step.label} truck load`,
      qty: step.fraction === 1 ? random.nextInteger(1, 2) : 1,
      unit: 'load',
      unitPrice: step.price,
    },
  ];
  for (const { name, unit, price } of EXTRAS) {
    if (!random.nextBoolean(0.11)) continue;
    const qty = name === 'Mattress' || name === 'Tire' ? random.nextInteger(1, 3) : 1;
    lines.push({ description: name, qty, unit, unitPrice: price });
  }

  return {
    lines,
    discount: random.nextBoolean(0.12) ? random.pickItem([2000, 3000, 5000]) : 0,
    ...getDefaultTax(document.profile, customer),
  };
}
