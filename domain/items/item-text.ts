import type { HaulItem, ItemFate } from '../schemas/haul-item';

export const ITEM_FATE_LABELS: Record<ItemFate, string> = {
  resale: 'Resale',
  disposal: 'Disposal',
  recycle: 'Recycle',
  donate: 'Donate',
};

/** `Sofa`, or `Mattress × 2`. */
export function formatItemTitle({ description, qty }: HaulItem): string {
  return qty === 1 ? description : `${description} × ${qty}`;
}
