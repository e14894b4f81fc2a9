import type { ItemFate } from '../schemas/haul-item';
import { getFigure, type ReportFigure, sumValues } from './figures';
import { calculatePercent } from './proportion';

/** Items with any fate but disposal are diverted from landfill. Quantities count in full. */
export function calculateDiversion(itemsByFate: readonly ReportFigure<ItemFate>[]) {
  const itemCount = sumValues(itemsByFate);
  const divertedCount = itemCount - getFigure(itemsByFate, 'disposal').value;
  return { itemCount, divertedCount, divertedPercent: calculatePercent(divertedCount, itemCount) };
}
