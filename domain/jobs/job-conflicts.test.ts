import { createCrewMember, createDocument, createJob, createTruck } from '@/test/helpers/factories';

import { findConflicts } from './job-conflicts';

function findConflictNames(bookedJobOverrides, bookingOverrides) {
  const assignment = { start: '2027-03-23T09:00', durationMin: 120, truckId: 'truck-1' };
  const document = createDocument({
    trucks: [createTruck(), createTruck({ id: 'truck-2' })],
    crewMembers: [createCrewMember(), createCrewMember({ id: 'crew-2', name: 'Teo' })],
    jobs: [createJob({ ...assignment, ...bookedJobOverrides })],
  });
  const booking = createJob({ id: 'job-2', ...assignment, ...bookingOverrides });
  return findConflicts(document, booking).flatMap(({ resourceNames }) => resourceNames);
}

test('reports a truck booked at an overlapping time', () => {
  expect(findConflictNames({}, { start: '2027-03-23T10:59' })).toEqual(['Truck 1']);
});

test('reports only the crew members that both jobs use', () => {
  const booking = { truckId: 'truck-2', crewIds: ['crew-1', 'crew-2'] };

  expect(findConflictNames({ crewIds: ['crew-2'] }, booking)).toEqual(['Teo']);
});

test('reports a job that runs past midnight into the booking', () => {
  expect(findConflictNames({ start: '2027-03-22T23:00' }, { start: '2027-03-23T00:30' })).toEqual([
    'Truck 1',
  ]);
});

test('reports a job that the booking runs into after midnight', () => {
  expect(findConflictNames({ start: '2027-04-01T00:30' }, { start: '2027-03-31T23:00' })).toEqual([
    'Truck 1',
  ]);
});

test.each(['2027-03-23T07:00', '2027-03-23T11:00'])('ignores a back-to-back job at %s', (start) => {
  expect(findConflictNames({}, { start })).toEqual([]);
});

test.each(['completed', 'cancelled'])('ignores a %s job', (status) => {
  expect(findConflictNames({ status }, {})).toEqual([]);
});

test('ignores the job being edited', () => {
  expect(findConflictNames({}, { id: 'job-1' })).toEqual([]);
});

test('ignores two jobs that both have no truck', () => {
  expect(findConflictNames({ truckId: null }, { truckId: null, crewIds: ['crew-1'] })).toEqual([]);
});
