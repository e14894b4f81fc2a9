import { createDefaultProfile } from '@/domain/empty-document';
import type { PriceList } from '@/domain/schemas/price-list';
import type { BusinessProfile } from '@/domain/schemas/profile';

import type { SampleContext } from './context';
import { CREW_NAMES } from './names';
import { getCyclicItem, type Random } from './random';

export const CREW_SIZE = 2;

export const LOAD_STEPS = [
  { label: 'Minimum', fraction: 0.0625, price: 10000 },
  { label: '1/8', fraction: 0.125, price: 15000 },
  { label: '1/4', fraction: 0.25, price: 22500 },
  { label: '1/2', fraction: 0.5, price: 35000 },
  { label: '3/4', fraction: 0.75, price: 47500 },
  { label: 'Full', fraction: 1, price: 60000 },
];

export const EXTRAS = [
  { name: 'Mattress', unit: 'each', price: 4000 },
  { name: 'Fridge', unit: 'each', price: 6000 },
  { name: 'Stairs', unit: 'flight', price: 5000 },
  { name: 'TV', unit: 'each', price: 3000 },
  { name: 'Tire', unit: 'each', price: 1500 },
  { name: 'Heavy debris', unit: 'yd³', price: 20000 },
  { name: 'Same day', unit: 'each', price: 7500 },
];

export function createSampleProfile(): BusinessProfile {
  return {
    ...createDefaultProfile('USD'),
    name: 'Haul Co',
    phone: '(555) 010-0100',
    email: 'office@haulco.example',
    address: '12 Depot St, Springfield',
    taxRatePct: 10,
    taxId: '12-3456789',
    quoteTerms: 'The final price is confirmed on site. We can’t take paint, fuel or asbestos.',
    paymentInstructions: 'Pay by card, cash or cheque, or scan the code to pay online.',
    paymentLink: 'https://pay.example.com/haulco',
  };
}

export function createSamplePriceList({ createId }: Random): PriceList {
  return {
    fullLoadYd3: null,
    loadSteps: LOAD_STEPS.map((step) => ({ id: createId(), ...step })),
    extras: EXTRAS.map((extra) => ({ id: createId(), ...extra })),
  };
}

/** Adds truckCount active trucks with their crews, then one inactive record of each kind. */
export function addFleet({ document, random, getDate }: SampleContext, truckCount: number): void {
  for (let index = 0; index <= truckCount; index++) {
    const active = index < truckCount;
    const isTrailer = index === truckCount - 1;
    const activeName = isTrailer ? 'Trailer' : `Truck ${index + 1}`;
    document.trucks.push({
      id: random.createId(),
      name: active ? activeName : 'Old flatbed',
      plate: `${random.nextInteger(2, 9)}HX ${random.nextInteger(100, 999)}`,
      capacityYd3: isTrailer ? 10 : 15,
      active,
      registrationDueDate: active ? getDate(120 + index * 25) : null,
      insuranceDueDate: active ? getDate(21 + index * 45) : null,
    });
  }

  for (let index = 0; index <= truckCount * CREW_SIZE; index++) {
    document.crewMembers.push({
      id: random.createId(),
      name: getCyclicItem(CREW_NAMES, index),
      role: index % CREW_SIZE === 0 ? 'Driver' : 'Loader',
      phone: `(555) 020-${String(101 + index).padStart(4, '0')}`,
      active: index < truckCount * CREW_SIZE,
    });
  }
}
