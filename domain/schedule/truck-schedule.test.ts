import {
  createCrewMember,
  createCustomer,
  createDocument,
  createJob,
  createLineItem,
  createTruck,
} from '@/test/helpers/factories';

import { createFormatter } from '../formatter';
import { createTruckSchedule, formatTruckScheduleText, listTruckSchedules } from './truck-schedule';

const formatter = createFormatter({ currency: 'USD', locale: 'en-US', uses24HourClock: true });
const document = createDocument({
  customers: [createCustomer(), createCustomer({ id: 'customer-2', name: 'Sam Ito', phone: '' })],
  trucks: [createTruck(), createTruck({ id: 'truck-2', name: 'Truck 2' })],
  crewMembers: [createCrewMember(), createCrewMember({ id: 'crew-2', name: 'Teo' })],
  jobs: [
    createJob({
      id: 'late',
      truckId: 'truck-1',
      customerId: 'customer-2',
      start: '2027-03-23T14:00',
      arrivalWindowMin: 60,
      address: '7 Mill Ct',
      lines: [],
    }),
    createJob({
      id: 'early',
      truckId: 'truck-1',
      crewIds: ['crew-1', 'crew-2'],
      notes: 'Side gate & code 4417',
      lines: [createLineItem(), createLineItem({ description: 'Mattress', qty: 2 })],
    }),
    createJob({ id: 'cancelled', truckId: 'truck-1', status: 'cancelled' }),
    createJob({ id: 'tomorrow', truckId: 'truck-2', start: '2027-03-24T08:00' }),
    createJob({ id: 'unassigned' }),
  ],
});

test('formats the booked jobs of one truck and date in order, without prices or blank fields', () => {
  const schedule = createTruckSchedule(
    document,
    { truckId: 'truck-1', date: '2027-03-23' },
    formatter,
  );

  expect(formatTruckScheduleText(schedule).split('\n')).toEqual([
    'Run sheet: Truck 1',
    'Tuesday, March 23',
    '',
    '1. 10:30 – 12:30',
    'Dana Whitfield',
    '418 Alder St, Springfield',
    '(555) 010-0111',
    'Crew: Marcus, Teo',
    'Load: Junk removal, Mattress × 2',
    'Notes: Side gate & code 4417',
    '',
    '2. Arriving 14:00 – 15:00',
    'Sam Ito',
    '7 Mill Ct',
  ]);
});

test('lists the trucks that have jobs on the date, then Unassigned', () => {
  expect(listTruckSchedules(document, '2027-03-23')).toEqual([
    { truckId: 'truck-1', truckName: 'Truck 1', jobCount: 2 },
    { truckId: null, truckName: 'Unassigned', jobCount: 1 },
  ]);
});
