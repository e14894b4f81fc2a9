import {
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createPayment,
  createProfile,
  NOW,
} from '@/test/helpers/factories';
import { setTimeZone, TIME_ZONES } from '@/test/helpers/time-zone';

import { toDateTimeString } from './dates';
import { createFormatter } from './formatter';
import { planReminders } from './reminder-plan';

function planRecordReminders(records, now = NOW) {
  return planReminders(createDocument({ customers: [createCustomer()], ...records }), now);
}

const listLocalTimes = (plan) => plan.map(({ fireAt }) => toDateTimeString(fireAt));

test('names the customer, time and address of a pickup', () => {
  expect(planRecordReminders({ jobs: [createJob()] })).toEqual([
    {
      id: 'pickup:job-1',
      fireAt: new Date(2027, 2, 23, 10, 0),
      title: 'Pickup for Dana Whitfield',
      body: expect.stringMatching(/^Today at 10:30\sAM · 418 Alder St, Springfield$/),
    },
  ]);
});

test('formats the day relative to fireAt', () => {
  const [reminder] = planRecordReminders({
    jobs: [createJob({ start: '2027-04-02T08:00', reminderLeadMin: 1440, address: '' })],
  });

  expect(reminder.body).toMatch(/^Tomorrow at 8:00\sAM$/);
});

test('uses the given formatter', () => {
  const document = createDocument({
    jobs: [createJob({ start: '2027-03-23T15:00', address: '' })],
  });
  const formatter = createFormatter({ currency: 'USD', locale: 'en-US', uses24HourClock: true });

  expect(planReminders(document, NOW, formatter)[0].body).toBe('Today at 15:00');
});

test('states the remaining balance of an overdue invoice', () => {
  const plan = planRecordReminders({
    invoices: [createInvoice({ status: 'partial' })],
    payments: [createPayment()],
  });

  expect(plan).toEqual([
    {
      id: 'overdue:invoice-1',
      fireAt: new Date(2027, 3, 1, 9, 0),
      title: 'INV-0001 is 3 days overdue',
      body: 'Dana Whitfield owes $230.00',
    },
  ]);
});

test('titles a reminder on the due date as due today', () => {
  const plan = planRecordReminders({
    profile: createProfile({ overdueReminderDays: 0 }),
    invoices: [createInvoice()],
  });

  expect(plan[0].title).toBe('INV-0001 is due today');
});

test.each(['in_progress', 'completed', 'cancelled'])('omits a job that is %s', (status) => {
  expect(planRecordReminders({ jobs: [createJob({ status })] })).toEqual([]);
});

test.each([
  { status: 'paid' },
  { status: 'void' },
  { writeOff: { amount: 33000, date: '2027-03-23' } },
])('omits an invoice with %j', (overrides) => {
  expect(planRecordReminders({ invoices: [createInvoice(overrides)] })).toEqual([]);
});

test('omits a pickup whose reminder time has passed although the job has not begun', () => {
  expect(planRecordReminders({ jobs: [createJob({ reminderLeadMin: 60 })] })).toEqual([]);
});

test('keeps the soonest 60 of 90, with both kinds in one order', () => {
  const jobs = Array.from({ length: 89 }, (_, index) =>
    createJob({
      id: `job-${89 - index}`,
      start: toDateTimeString(new Date(2027, 2, 23 + 89 - index, 12)),
    }),
  );

  const ids = planRecordReminders({ jobs, invoices: [createInvoice()] }).map(({ id }) => id);

  expect(ids).toHaveLength(60);
  expect([ids[0], ids[8], ids[59]]).toEqual(['pickup:job-1', 'overdue:invoice-1', 'pickup:job-59']);
});

test('keeps local times across the start of daylight saving', () => {
  setTimeZone('America/New_York');
  const jobs = [createJob({ start: '2027-03-14T08:00', reminderLeadMin: 0 })];

  const plan = planRecordReminders(
    { jobs, invoices: [createInvoice({ dueDate: '2027-03-12' })] },
    new Date(2027, 2, 12, 12),
  );

  expect(plan.map(({ fireAt }) => fireAt.toISOString())).toEqual([
    '2027-03-14T12:00:00.000Z',
    '2027-03-15T13:00:00.000Z',
  ]);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));
  const invoices = [createInvoice({ dueDate: '2027-03-20' })];

  test('plans an overdue reminder until 09:00 local time', () => {
    expect(listLocalTimes(planRecordReminders({ invoices }, new Date(2027, 2, 23, 8, 59)))).toEqual(
      ['2027-03-23T09:00'],
    );
    expect(planRecordReminders({ invoices }, new Date(2027, 2, 23, 9, 0))).toEqual([]);
  });

  test('plans a pickup just after midnight for the evening before', () => {
    const jobs = [createJob({ start: '2027-03-24T00:15' })];

    expect(listLocalTimes(planRecordReminders({ jobs }, new Date(2027, 2, 23, 23, 30)))).toEqual([
      '2027-03-23T23:45',
    ]);
  });
});
