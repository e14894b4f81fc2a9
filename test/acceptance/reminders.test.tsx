import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createCustomer, createDocument, createInvoice, createJob } from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import { chooseOption, flushUpdates, pressControl, typeText } from '@/test/helpers/screen-actions';

function renderWithReminders(
  reminderState = {},
  records = { jobs: [createJob()], invoices: [createInvoice()] },
) {
  return renderApp({
    document: createDocument({ customers: [createCustomer()], ...records }),
    prepareServices: ({ reminders }) => Object.assign(reminders, reminderState),
  });
}

async function tapReminder(services, id) {
  await act(async () => services.reminders.tapReminder(id));
  await flushUpdates();
}

async function openReminderSettings() {
  await pressControl('Settings');
  await pressControl(/^Reminders/);
}

const listPendingIds = (services) => services.reminders.getPending().map(({ id }) => id);

describe('permission', () => {
  test('a denial shows the Dashboard banner, which opens the system settings', async () => {
    const { services } = await renderWithReminders({
      permissionStatus: 'undetermined',
      promptAnswer: 'denied',
    });

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    await pressControl('Open settings');

    expect(services.links.settingsOpenCount).toBe(1);
  });

  test('allowing it later removes the banner and schedules the reminders', async () => {
    const { services } = await renderWithReminders({ permissionStatus: 'denied' });
    expect(listPendingIds(services)).toEqual([]);

    services.reminders.permissionStatus = 'granted';
    await act(async () => services.lifecycle.setState('foreground'));
    await flushUpdates();

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(listPendingIds(services)).toEqual(['pickup:job-1', 'overdue:invoice-1']);
  });

  test('Settings can ask before any reminder is needed', async () => {
    const { services } = await renderWithReminders({ permissionStatus: 'undetermined' }, {});
    await openReminderSettings();

    await pressControl(/^Turn on reminders/);

    expect(screen.getByText('Reminders are on')).toBeOnTheScreen();
    expect(services.reminders.exactAlarmSettingsOpenCount).toBe(Platform.OS === 'android' ? 1 : 0);
  });
});

test('a failed schedule leaves the job saved with a null notification id', async () => {
  const { readSavedDocument, pickDateTime, services } = await renderWithReminders(
    { isScheduleFailing: true },
    {},
  );
  await pressControl('New job');
  await pressControl('Dana Whitfield');
  await pickDateTime('Start time', new Date(2027, 2, 23, 15, 0));

  await pressControl('Save job');

  expect(services.reminders.scheduleCallCount).toBe(1);
  expect((await readSavedDocument()).jobs).toMatchObject([
    { start: '2027-03-23T15:00', notificationId: null },
  ]);
});

describe('a tapped reminder', () => {
  test('opens its job', async () => {
    const { services } = await renderWithReminders();

    await tapReminder(services, 'pickup:job-1');

    expect(screen.getByRole('heading', { name: 'Job' })).toBeOnTheScreen();
  });

  test('opens its invoice from a cold start, above the Dashboard', async () => {
    await renderApp({
      document: createDocument({ customers: [createCustomer()], invoices: [createInvoice()] }),
      prepareServices: ({ reminders }) => reminders.tapReminder('overdue:invoice-1'),
    });

    expect(screen.getByRole('heading', { name: /INV-0001/ })).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'New job' })).toBeOnTheScreen();
  });

  test('reports that its job was deleted', async () => {
    const { services } = await renderWithReminders();

    await tapReminder(services, 'pickup:deleted-job');

    expect(screen.getByText('This job is no longer here')).toBeOnTheScreen();
  });

  test('keeps the input of an open form', async () => {
    const { services } = await renderWithReminders();
    await pressControl('New job');
    await typeText('Notes for the crew', 'Gate code 1234');

    await tapReminder(services, 'pickup:job-1');
    await pressControl('Back');

    expect(screen.getByLabelText('Notes for the crew')).toHaveDisplayValue('Gate code 1234');
  });
});

describe('Reminder settings', () => {
  test('lists the next reminders with their times', async () => {
    await renderWithReminders();

    await openReminderSettings();

    expect(screen.getByText('Pickup for Dana Whitfield')).toBeOnTheScreen();
    expect(screen.getByText('Apr 1 at 9:00 AM')).toBeOnTheScreen();
  });

  test('changed overdue days move the pending reminder', async () => {
    const { services } = await renderWithReminders({}, { invoices: [createInvoice()] });
    await openReminderSettings();

    await typeText('Overdue reminder', '7');
    await pressControl('Save');

    expect(services.reminders.getPending()).toMatchObject([
      { fireAt: new Date(2027, 3, 5, 9, 0), title: 'INV-0001 is 7 days overdue' },
    ]);
  });

  test('a changed default lead does not change existing jobs', async () => {
    const { readSavedDocument } = await renderWithReminders();
    await openReminderSettings();

    await chooseOption('Pickup reminder', 1440);
    await pressControl('Save');

    expect(await readSavedDocument()).toMatchObject({
      profile: { defaultReminderLeadMin: 1440 },
      jobs: [{ reminderLeadMin: 30 }],
    });
  });

  test('rejects more than 365 days', async () => {
    await renderWithReminders();
    await openReminderSettings();

    await typeText('Overdue reminder', '366');
    await pressControl('Save');

    expect(screen.getByText('Enter 365 or less.')).toBeOnTheScreen();
  });
});
