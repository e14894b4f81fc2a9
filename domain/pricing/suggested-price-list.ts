import type { BusinessDocument } from '../schemas/document';
import type { PriceList } from '../schemas/price-list';

export const MINIMUM_STEP_LABEL = 'Min';

const US_PRICE_LIST: PriceList = {
  fullLoadYd3: null,
  loadSteps: [
    { id: 'load-minimum', label: MINIMUM_STEP_LABEL, fraction: 0.0625, price: 10000 },
    { id: 'load-eighth', label: '1/8', fraction: 0.125, price: 15000 },
    { id: 'load-quarter', label: '1/4', fraction: 0.25, price: 22500 },
    { id: 'load-half', label: '1/2', fraction: 0.5, price: 35000 },
    { id: 'load-three-quarters', label: '3/4', fraction: 0.75, price: 47500 },
    { id: 'load-full', label: 'Full', fraction: 1, price: 60000 },
  ],
  extras: [
    { id: 'extra-mattress', name: 'Mattress', unit: 'each', price: 4000 },
    { id: 'extra-fridge', name: 'Fridge', unit: 'each', price: 5000 },
    { id: 'extra-tv', name: 'TV', unit: 'each', price: 2500 },
    { id: 'extra-tire', name: 'Tire', unit: 'each', price: 1500 },
    { id: 'extra-stairs', name: 'Stairs', unit: 'flight', price: 5000 },
    { id: 'extra-heavy-debris', name: 'Heavy debris', unit: 'yd³', price: 20000 },
    { id: 'extra-same-day', name: 'Same day', unit: 'each', price: 7500 },
  ],
};

const BLANK_PRICE_LIST: PriceList = {
  fullLoadYd3: null,
  loadSteps: US_PRICE_LIST.loadSteps.map((step) => ({ ...step, price: null })),
  extras: US_PRICE_LIST.extras.map((extra) => ({ ...extra, price: null })),
};

/** The stored price list, or the suggestion for the profile's currency until one is stored. */
export function getPriceList({ priceList, profile }: BusinessDocument): PriceList {
  return priceList ?? (profile.currency === 'USD' ? US_PRICE_LIST : BLANK_PRICE_LIST);
}

export function usesSuggestedPrices({ priceList, profile }: BusinessDocument): boolean {
  return priceList === null && profile.currency === 'USD';
}
