import Big from 'big.js';

import { MAX_QUANTITY } from '@/constants/limits';

import type { LineItem } from '../schemas/fields';
import type { Extra } from '../schemas/price-list';

/** A null line removes the line at index. */
export function replaceLine(lines: LineItem[], index: number, line: LineItem | null): LineItem[] {
  return lines.flatMap((current, currentIndex) =>
    currentIndex === index ? (line ?? []) : current,
  );
}

/** Adds delta to the quantity of the line at index, and removes the line when none is left. */
export function adjustQuantity(lines: LineItem[], index: number, delta: number): LineItem[] {
  const line = lines[index];
  if (!line) return lines;
  const qty = Math.min(new Big(line.qty).plus(delta).toNumber(), MAX_QUANTITY);
  return replaceLine(lines, index, qty > 0 ? { ...line, qty } : null);
}

export function findExtraLine(lines: LineItem[], extra: Extra): LineItem | undefined {
  return lines.find(({ description }) => description === extra.name);
}

/** An existing line keeps its unitPrice, so a price list change never reprices a document. */
export function addExtra(lines: LineItem[], extra: Extra, unitPrice: number): LineItem[] {
  const line = findExtraLine(lines, extra);
  if (line) return adjustQuantity(lines, lines.indexOf(line), 1);
  return [...lines, { description: extra.name, qty: 1, unit: extra.unit, unitPrice }];
}
