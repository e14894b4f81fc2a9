import { getDefaultTax } from '@/domain/customers/customer-terms';
import { getLoadDescription } from '@/domain/pricing/load-lines';
import { getPriceList } from '@/domain/pricing/suggested-price-list';
import { LOAD_UNIT } from '@/domain/pricing/units';
import type { Customer } from '@/domain/schemas/customer';
import type { LineItem, Pricing } from '@/domain/schemas/fields';

import type { SampleContext } from './context';
import { getCyclicItem } from './random';

export function createPricing(
  { document, random }: SampleContext,
  customer: Customer,
): Pricing & { taxExempt: boolean } {
  const { loadSteps, extras } = getPriceList(document);
  // The larger of two random indexes, because most customers order a quarter load or more.
  const stepIndex = Math.max(random.nextInteger(0, 5), random.nextInteger(0, 5));
  const step = getCyclicItem(loadSteps, stepIndex);
  const lines: LineItem[] = [
    {
      description: getLoadDescription(step),
      qty: step.fraction === 1 ? random.nextInteger(1, 2) : 1,
      unit: LOAD_UNIT,
      unitPrice: step.price ?? 0,
    },
  ];
  for (const { name, unit, price } of extras) {
    if (!random.nextBoolean(0.11)) continue;
    const qty = name === 'Mattress' || name === 'Tire' ? random.nextInteger(1, 3) : 1;
    lines.push({ description: name, qty, unit, unitPrice: price ?? 0 });
  }

  return {
    lines,
    discount: random.nextBoolean(0.12) ? random.pickItem([2000, 3000, 5000]) : 0,
    ...getDefaultTax(document.profile, customer),
  };
}
