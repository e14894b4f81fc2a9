import type { ItemFate } from '@/domain/schemas/haul-item';
import type { Job } from '@/domain/schemas/job';

import type { SampleContext } from './context';

interface ItemKind {
  description: string;
  fate: ItemFate;
  maxQty?: number;
  unitFee?: number;
  salePrice?: number;
}

const ITEM_KINDS: ItemKind[] = [
  { description: 'Oak dresser', fate: 'resale', salePrice: 8500 },
  { description: 'Dining table', fate: 'resale', salePrice: 12000 },
  { description: 'Road bike', fate: 'resale', salePrice: 6000 },
  { description: 'Mattress', fate: 'recycle', maxQty: 2, unitFee: 1500 },
  { description: 'Fridge', fate: 'recycle', unitFee: 2500 },
  { description: 'Scrap metal', fate: 'recycle' },
  { description: 'Bookcase', fate: 'donate' },
  { description: 'Box of clothes', fate: 'donate', maxQty: 3 },
  { description: 'Sofa', fate: 'disposal', unitFee: 2000 },
  { description: 'Carpet roll', fate: 'disposal', maxQty: 3 },
  { description: 'Bag of yard waste', fate: 'disposal', maxQty: 4 },
];

export function addHaulItems(
  { document, random, getDate }: SampleContext,
  job: Job,
  dayOffset: number,
): void {
  const itemCount = random.nextInteger(dayOffset === 0 ? 1 : 0, 2);
  for (let index = 0; index < itemCount; index++) {
    const { description, fate, maxQty = 1, unitFee, salePrice } = random.pickItem(ITEM_KINDS);
    const qty = random.nextInteger(1, maxQty);
    const saleDayOffset = dayOffset + random.nextInteger(2, 14);
    const sold = salePrice !== undefined && saleDayOffset <= 0 && random.nextBoolean(0.8);
    document.haulItems.push({
      id: random.createId(),
      jobId: job.id,
      description,
      qty,
      fate,
      disposalFee: unitFee ? unitFee * qty : null,
      salePrice: sold ? salePrice : null,
      sold,
      photoUri: null,
      saleDate: sold ? getDate(saleDayOffset) : null,
    });
  }
}
