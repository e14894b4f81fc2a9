import { sumBy } from '../aggregation';
import type { LineItem } from '../schemas/fields';
import type { LoadStep } from '../schemas/price-list';
import { adjustQuantity } from './line-edits';
import { MINIMUM_STEP_LABEL } from './suggested-price-list';
import { LOAD_UNIT } from './units';

// Loads are ordinary lines, recognized by their description. The picker edits the last load.

export function getLoadDescription({ label }: LoadStep): string {
  return label === MINIMUM_STEP_LABEL ? 'Minimum load' : `${label} truck load`;
}

function findLoads(lines: LineItem[], steps: LoadStep[]) {
  const stepsByDescription = new Map(steps.map((step) => [getLoadDescription(step), step]));
  return lines.flatMap((line, index) => {
    const step = stepsByDescription.get(line.description);
    return step ? [{ line, index, step }] : [];
  });
}

export function summarizeLoads(lines: LineItem[], steps: LoadStep[]) {
  const loads = findLoads(lines, steps);
  return {
    lastStep: loads.at(-1)?.step,
    loadCount: sumBy(loads, ({ line }) => Math.ceil(line.qty)),
    totalFraction: sumBy(loads, ({ line, step }) => line.qty * step.fraction),
  };
}

/** Adds one more load of the same size and price as the last load. */
export function repeatLastLoad(lines: LineItem[], steps: LoadStep[]): LineItem[] {
  const lastLoad = findLoads(lines, steps).at(-1);
  return lastLoad ? adjustQuantity(lines, lastLoad.index, 1) : lines;
}

/** Changes the last load to step, or adds the first load. Loads stay above the other lines. */
export function selectLoadStep(
  lines: LineItem[],
  steps: LoadStep[],
  { step, unitPrice }: { step: LoadStep; unitPrice: number },
): LineItem[] {
  const lastLoad = findLoads(lines, steps).at(-1);
  if (lastLoad?.step.id === step.id) return lines;

  const otherLines = lastLoad ? adjustQuantity(lines, lastLoad.index, -1) : lines;
  const previousLoad = findLoads(otherLines, steps).at(-1);
  if (previousLoad?.step.id === step.id && previousLoad.line.unitPrice === unitPrice) {
    return adjustQuantity(otherLines, previousLoad.index, 1);
  }

  const line = { description: getLoadDescription(step), qty: 1, unit: LOAD_UNIT, unitPrice };
  const index = previousLoad ? previousLoad.index + 1 : 0;
  return [...otherLines.slice(0, index), line, ...otherLines.slice(index)];
}
