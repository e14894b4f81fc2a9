import {
  createCrewMember,
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createQuote,
  createTruck,
} from '@/test/helpers/factories';

import { findAlerts } from './alerts';

const SENT_AT = '2027-03-15T12:00:00.000Z';

function getAlerts(collections, lastBackupAt = null) {
  return findAlerts(createDocument(collections), { today: '2027-03-23', lastBackupAt });
}

function getKinds(collections) {
  return getAlerts(collections).map(({ kind }) => kind);
}

test('finds no alert in an empty document', () => {
  expect(getAlerts({})).toEqual([]);
});

test.each([
  [{ dueDate: '2027-03-23', sentAt: SENT_AT }, []],
  [{ dueDate: '2027-03-22', sentAt: SENT_AT }, ['overdueInvoices']],
  [{ status: 'partial' }, ['unsentInvoices']],
  [{ dueDate: '2027-03-22', status: 'paid' }, []],
  [{ dueDate: '2027-03-22', status: 'void' }, []],
  [{ dueDate: '2027-03-22', writeOff: { amount: 33000, date: '2027-03-23' } }, []],
])('an invoice with %j raises %j', (overrides, expectedKinds) => {
  expect(getKinds({ invoices: [createInvoice(overrides)] })).toEqual(expectedKinds);
});

test.each([
  [{ status: 'completed' }, ['uninvoicedJobs']],
  [{ status: 'completed', invoiceId: 'invoice-1' }, []],
  [{ start: '2027-03-22T10:00' }, ['unfinishedJobs']],
  [{ start: '2027-01-05T10:00', status: 'in_progress' }, ['unfinishedJobs']],
  [{ start: '2027-03-22T23:00', durationMin: 120 }, []],
  [{ start: '2027-03-22T10:00', status: 'cancelled' }, []],
])('a job with %j raises %j', (overrides, expectedKinds) => {
  expect(getKinds({ jobs: [createJob(overrides)] })).toEqual(expectedKinds);
});

test.each([
  [{ truckId: 'truck-1', crewIds: ['crew-1'] }, []],
  [{ truckId: 'truck-1' }, ['unassignedJobs']],
  [{ crewIds: ['crew-1'] }, ['unassignedJobs']],
  [{ truckId: 'inactive', crewIds: ['crew-1'] }, ['unassignedJobs']],
  [{ status: 'in_progress' }, []],
])('an upcoming job with %j raises %j', (overrides, expectedKinds) => {
  const trucks = [createTruck(), createTruck({ id: 'inactive', active: false })];

  expect(
    getKinds({ trucks, crewMembers: [createCrewMember()], jobs: [createJob(overrides)] }),
  ).toEqual(expectedKinds);
});

test('does not require a crew when crewMembers is empty', () => {
  expect(getKinds({ trucks: [createTruck()], jobs: [createJob({ truckId: 'truck-1' })] })).toEqual(
    [],
  );
});

test.each([
  ['sent', '2027-03-22', []],
  ['sent', '2027-03-23', ['expiringQuotes']],
  ['draft', '2027-03-30', ['expiringQuotes']],
  ['sent', '2027-03-31', []],
  ['accepted', '2027-03-24', []],
])('a %s quote valid until %s raises %j', (status, validUntil, expectedKinds) => {
  expect(getKinds({ quotes: [createQuote({ status, validUntil })] })).toEqual(expectedKinds);
});

test.each([
  [{ registrationDueDate: '2027-04-22' }, ['truckRenewals']],
  [{ registrationDueDate: '2027-04-23' }, []],
  [{ insuranceDueDate: '2027-01-01' }, ['truckRenewals']],
  [{ insuranceDueDate: '2027-04-01', active: false }, []],
])('a truck with %j raises %j', (overrides, expectedKinds) => {
  expect(getKinds({ trucks: [createTruck(overrides)] })).toEqual(expectedKinds);
});

test.each([
  [10, []],
  [9, [{ kind: 'backupDue', daysSinceBackup: 14 }]],
])('a backup late on March %i raises %j', (day, expectedAlerts) => {
  expect(getAlerts({}, new Date(2027, 2, day, 23, 30).toISOString())).toEqual(expectedAlerts);
});

test.each([
  [10, []],
  [9, [{ kind: 'backupDue', daysSinceBackup: null }]],
])('without a backup, a first customer added on March %i raises %j', (day, expectedAlerts) => {
  const customers = [createCustomer({ createdAt: new Date(2027, 2, day, 12).toISOString() })];

  expect(getAlerts({ customers })).toEqual(expectedAlerts);
});
