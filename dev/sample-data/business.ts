import { createDefaultProfile } from '@/domain/empty-document';
import type { BusinessProfile } from '@/domain/schemas/profile';

import type { SampleContext } from './context';
import { CREW_NAMES } from './names';
import { getCyclicItem } from './random';

export const CREW_SIZE = 2;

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
