import {
  createCrewMember,
  createCustomer,
  createDocument,
  createJob,
  createTruck,
} from './factories';
import { renderApp } from './render-app';
import { openTab } from './screen-actions';

/** Two trucks with one job each on Mar 23, and a third job on Mar 25. */
export function createScheduleDocument(overrides = {}) {
  return createDocument({
    customers: [
      createCustomer(),
      createCustomer({ id: 'customer-2', name: 'Rita Okafor' }),
      createCustomer({ id: 'customer-3', name: 'Sam Ito' }),
    ],
    trucks: [createTruck(), createTruck({ id: 'truck-2', name: 'Truck 2' })],
    crewMembers: [createCrewMember(), createCrewMember({ id: 'crew-2', name: 'Teo' })],
    jobs: [
      createJob({ truckId: 'truck-1', crewIds: ['crew-1'], notes: 'Side gate' }),
      createJob({
        id: 'job-2',
        customerId: 'customer-2',
        start: '2027-03-23T13:00',
        durationMin: 60,
        truckId: 'truck-2',
        crewIds: ['crew-2'],
      }),
      createJob({
        id: 'job-3',
        customerId: 'customer-3',
        start: '2027-03-25T08:00',
        truckId: 'truck-1',
        crewIds: ['crew-2'],
      }),
    ],
    ...overrides,
  });
}

export async function renderSchedule(documentOverrides = {}, options = {}) {
  const app = await renderApp({ document: createScheduleDocument(documentOverrides), ...options });
  await openTab('Schedule');
  return app;
}
