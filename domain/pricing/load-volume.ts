import Big from 'big.js';

import type { BusinessDocument } from '../schemas/document';
import type { Truck } from '../schemas/fleet';

/** The cargo volume of a typical junk removal truck. */
const TYPICAL_CAPACITY_YD3 = 15;

export function getDefaultFullLoadYd3(trucks: readonly Truck[]): number {
  const truck = trucks.find(({ active, capacityYd3 }) => active && capacityYd3 > 0);
  return truck?.capacityYd3 ?? TYPICAL_CAPACITY_YD3;
}

export function getFullLoadYd3({ priceList, trucks }: BusinessDocument): number {
  return priceList?.fullLoadYd3 ?? getDefaultFullLoadYd3(trucks);
}

/** Rounded to one decimal. fraction exceeds 1 for several loads. */
export function estimateVolumeYd3(fraction: number, fullLoadYd3: number): number {
  return Math.round(fraction * fullLoadYd3 * 10) / 10;
}

/** Decimal arithmetic, because 0.07 * 100 is 7.000000000000001. */
export function convertFractionToPercent(fraction: number): number {
  return new Big(fraction).times(100).toNumber();
}

export function convertPercentToFraction(percent: number): number {
  return new Big(percent).div(100).toNumber();
}
