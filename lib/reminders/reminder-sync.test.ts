import { createStore } from 'zustand/vanilla';

import { createFakeDialogs } from '@/dev/fakes/fake-dialogs';
import { createFakeReminders } from '@/dev/fakes/fake-reminders';
import { createFakeClock, createFakeLifecycle } from '@/dev/fakes/fake-system';
import { toDateTimeString } from '@/domain/dates';
import { createFormatter } from '@/domain/formatter';
import { updateRecord } from '@/domain/records';
import {
  createDocument,
  createInvoice,
  createJob,
  createRuleContext,
  NOW,
} from '@/test/helpers/factories';
import { setTimeZone } from '@/test/helpers/time-zone';

import { startReminderSync } from './reminder-sync';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

async function startSync({
  records = { jobs: [createJob()] },
  platform = 'ios',
  reminderState = {},
  now = NOW,
} = {}) {
  const clock = createFakeClock(now);
  const reminders = Object.assign(createFakeReminders({ clock, platform }), reminderState);
  const services = {
    clock,
    reminders,
    lifecycle: createFakeLifecycle(),
    dialogs: createFakeDialogs(),
  };
  const savedDocuments = [];
  const store = createStore((setState, getState) => ({
    document: createDocument(records),
    async commit(rule, input) {
      const document = rule(getState().document, input, createRuleContext());
      if (document === getState().document) return;
      savedDocuments.push(document);
      setState({ document });
    },
  }));
  const stopSync = startReminderSync(
    store,
    services,
    createFormatter({ currency: 'USD', locale: 'en-US' }),
  );
  await flushPromises();

  return {
    ...services,
    savedDocuments,
    stopSync,
    getDocument: () => store.getState().document,
    listPendingTimes: () => reminders.getPending().map(({ fireAt }) => toDateTimeString(fireAt)),
    async changeRecord(collection, id, changes) {
      await store.getState().commit((document) => ({
        ...document,
        [collection]: updateRecord(document[collection], id, changes),
      }));
      await flushPromises();
    },
    async setNow(nextNow) {
      clock.setNow(nextNow);
      await flushPromises();
    },
    async enterForeground() {
      services.lifecycle.setState('foreground');
      await flushPromises();
    },
  };
}

test('schedules at launch and stores the notification ids in one save', async () => {
  const sync = await startSync({ records: { jobs: [createJob()], invoices: [createInvoice()] } });

  expect(sync.listPendingTimes()).toEqual(['2027-03-23T10:00', '2027-04-01T09:00']);
  expect(sync.savedDocuments).toMatchObject([
    {
      jobs: [{ notificationId: 'pickup:job-1' }],
      invoices: [{ reminderNotificationId: 'overdue:invoice-1' }],
    },
  ]);
});

test('does not reconcile again after storing the ids', async () => {
  const permission = jest.fn(async () => 'granted');

  await startSync({ reminderState: { permission } });

  expect(permission).toHaveBeenCalledTimes(1);
});

test('neither reschedules nor saves again after an unrelated change', async () => {
  const sync = await startSync({
    records: { jobs: [createJob({ notificationId: 'pickup:job-1' })] },
  });

  await sync.changeRecord('jobs', 'job-1', { notes: 'Gate code 1234' });

  expect(sync.reminders.scheduleCallCount).toBe(1);
  expect(sync.savedDocuments).toHaveLength(1);
});

test('moves the reminder with the job', async () => {
  const sync = await startSync();

  await sync.changeRecord('jobs', 'job-1', { start: '2027-03-24T08:00' });

  expect(sync.listPendingTimes()).toEqual(['2027-03-24T07:30']);
});

test('cancels the reminder when the job moves so that its reminder time has just passed', async () => {
  const sync = await startSync();

  await sync.changeRecord('jobs', 'job-1', { start: '2027-03-23T10:00' });

  expect(sync.listPendingTimes()).toEqual([]);
  expect(sync.getDocument().jobs[0].notificationId).toBeNull();
});

test('cancels the reminder of a paid invoice', async () => {
  const sync = await startSync({ records: { invoices: [createInvoice()] } });

  await sync.changeRecord('invoices', 'invoice-1', { status: 'paid' });

  expect(sync.listPendingTimes()).toEqual([]);
});

test('schedules a cancelled reminder again when its invoice reopens', async () => {
  const sync = await startSync({ records: { invoices: [createInvoice()] } });
  await sync.changeRecord('invoices', 'invoice-1', { status: 'paid' });

  await sync.changeRecord('invoices', 'invoice-1', { status: 'unpaid' });

  expect(sync.listPendingTimes()).toEqual(['2027-04-01T09:00']);
});

test('leaves a due reminder for the phone to deliver', async () => {
  const sync = await startSync();
  sync.reminders.listScheduledIds = async () => ['pickup:job-1'];
  const cancel = jest.spyOn(sync.reminders, 'cancel');

  await sync.setNow(new Date(2027, 2, 23, 10, 0));

  expect(cancel).not.toHaveBeenCalled();
});

test('cancels at launch a notification whose record no longer exists', async () => {
  const cancel = jest.fn();

  await startSync({
    records: {},
    reminderState: { cancel, listScheduledIds: async () => ['pickup:deleted-job'] },
  });

  expect(cancel.mock.calls).toEqual([['pickup:deleted-job']]);
});

test('schedules the soonest 60 of 90, and the rest as those pass', async () => {
  const jobs = Array.from({ length: 90 }, (_, index) =>
    createJob({ id: `job-${index}`, start: toDateTimeString(new Date(2027, 2, 24 + index, 12)) }),
  );
  const sync = await startSync({ records: { jobs } });
  expect(sync.reminders.getPending()).toHaveLength(60);

  await sync.setNow(new Date(2027, 2, 24 + 30));
  expect(sync.reminders.getPending()).toHaveLength(60);

  await sync.setNow(new Date(2027, 2, 24 + 90));
  expect(sync.reminders.delivered).toHaveLength(90);
});

test('keeps the wall-clock time after a time zone change', async () => {
  setTimeZone('America/Los_Angeles');
  const sync = await startSync({ now: new Date('2027-03-22T12:00Z') });

  setTimeZone('America/New_York');
  await sync.setNow(new Date('2027-03-22T12:01Z'));

  expect(sync.reminders.getPending()[0].fireAt.toISOString()).toBe('2027-03-23T14:00:00.000Z');
});

test('leaves the id null when scheduling fails, and tries again a minute later', async () => {
  const sync = await startSync({ reminderState: { isScheduleFailing: true } });
  expect(sync.getDocument().jobs[0].notificationId).toBeNull();

  sync.reminders.isScheduleFailing = false;
  await sync.setNow(new Date(2027, 2, 23, 9, 42));

  expect(sync.getDocument().jobs[0].notificationId).toBe('pickup:job-1');
});

test('cancels the outdated reminder when rescheduling fails', async () => {
  const sync = await startSync();
  sync.reminders.isScheduleFailing = true;

  await sync.changeRecord('jobs', 'job-1', { start: '2027-03-24T08:00' });

  expect(sync.listPendingTimes()).toEqual([]);
});

test('asks for permission only when the first reminder is needed', async () => {
  const records = { jobs: [createJob({ status: 'cancelled' })] };
  const sync = await startSync({ records, reminderState: { permissionStatus: 'undetermined' } });
  expect(sync.reminders.promptCount).toBe(0);

  await sync.changeRecord('jobs', 'job-1', { status: 'scheduled' });

  expect(sync.reminders.promptCount).toBe(1);
  expect(sync.listPendingTimes()).toEqual(['2027-03-23T10:00']);
});

test.each([
  ['android', ['Get reminders on time?']],
  ['ios', []],
])('after the permission is granted on %s, asks %j', async (platform, expectedTitles) => {
  const sync = await startSync({ platform, reminderState: { permissionStatus: 'undetermined' } });

  expect(sync.dialogs.confirmations.map(({ title }) => title)).toEqual(expectedTitles);
});

test('reschedules on foreground, so that newly allowed exact alarms apply', async () => {
  const sync = await startSync({ platform: 'android' });

  await sync.enterForeground();

  expect(sync.reminders.scheduleCallCount).toBe(2);
});

test('ignores changes after it is stopped', async () => {
  const sync = await startSync();

  sync.stopSync();
  await sync.changeRecord('jobs', 'job-1', { status: 'cancelled' });

  expect(sync.listPendingTimes()).toEqual(['2027-03-23T10:00']);
});
