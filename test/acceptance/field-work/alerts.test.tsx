import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createInvoice,
  createJob,
  createQuote,
  createTruck,
} from '@/test/helpers/factories';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { pressControl } from '@/test/helpers/screen-actions';

const SENT_AT = '2027-03-01T12:00:00.000Z';

test.each([
  {
    title: '1 invoice overdue',
    detail: '$330.00 · 3 days late',
    heading: 'INV-0001',
    collections: { invoices: [createInvoice({ dueDate: '2027-03-20', sentAt: SENT_AT })] },
  },
  {
    title: '1 invoice not sent',
    detail: '$330.00 unpaid',
    heading: 'INV-0001',
    collections: { invoices: [createInvoice()] },
  },
  {
    title: '1 job to invoice',
    detail: '$330.00 · finished today',
    heading: 'Job',
    collections: { jobs: [createJob({ status: 'completed' })] },
  },
  {
    title: '1 past job not finished',
    detail: 'Dana Whitfield · Mar 19',
    heading: 'Job',
    collections: { jobs: [createJob({ start: '2027-03-19T09:00' })] },
  },
  {
    title: '1 job needs a truck or crew',
    detail: 'Dana Whitfield · today',
    heading: 'Edit job',
    collections: { jobs: [createJob()], trucks: [createTruck()] },
  },
  {
    title: '1 quote about to expire',
    detail: '$330.00 · ends Mar 25',
    heading: 'Quote Q-0001',
    collections: { quotes: [createQuote({ status: 'sent', validUntil: '2027-03-25' })] },
  },
  {
    title: '1 truck renewal due',
    detail: 'Truck 1 · Insurance due Apr 2',
    heading: 'Edit truck',
    collections: { trucks: [createTruck({ insuranceDueDate: '2027-04-02' })] },
  },
  {
    title: 'Time to back up',
    detail: 'Your records are only on this phone',
    heading: 'Backup',
    collections: { customers: [createCustomer({ createdAt: SENT_AT })] },
  },
])('"$title" opens the screen "$heading"', async ({ title, detail, heading, collections }) => {
  await renderWithCustomer(collections);
  expect(screen.getByText(detail)).toBeOnTheScreen();

  await pressControl(title);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('an alert with several records opens their list', async () => {
  await renderWithCustomer({
    invoices: [
      createInvoice({ dueDate: '2027-03-20', sentAt: SENT_AT }),
      createInvoice({
        id: 'invoice-2',
        number: 'INV-0002',
        dueDate: '2027-03-11',
        sentAt: SENT_AT,
      }),
    ],
  });
  expect(screen.getByText('$660.00 · oldest 12 days')).toBeOnTheScreen();

  await pressControl('2 invoices overdue');

  expect(screen.getAllByText(/^INV-/).map(({ props }) => props.children)).toEqual([
    'INV-0002 · 12 days late',
    'INV-0001 · 3 days late',
  ]);
});

test('several jobs to invoice can each be invoiced from their list', async () => {
  await renderWithCustomer({
    jobs: ['job-1', 'job-2'].map((id) => createJob({ id, status: 'completed' })),
  });

  await pressControl('2 jobs to invoice');

  expect(screen.getAllByRole('button', { name: /^Create invoice/ })).toHaveLength(2);
});

test('a job in the list without a truck opens its form', async () => {
  await renderWithCustomer({
    trucks: [createTruck()],
    jobs: [createJob(), createJob({ id: 'job-2', start: '2027-03-24T09:00' })],
  });
  await pressControl('2 jobs need a truck or crew');

  await pressControl(/Tomorrow/);

  expect(screen.getByRole('heading', { name: 'Edit job' })).toBeOnTheScreen();
});

test('the alerts button counts the alerts and opens those that the Dashboard omits', async () => {
  await renderWithCustomer({
    invoices: [createInvoice({ dueDate: '2027-03-20' })],
    jobs: [createJob({ status: 'completed' })],
    trucks: [createTruck({ registrationDueDate: '2027-03-21' })],
  });
  expect(screen.queryByText('1 truck renewal due')).toBeNull();

  await pressControl('Needs attention, 4');

  expect(screen.getByText('Truck 1 · Registration 2 days overdue')).toBeOnTheScreen();
});

test('an alert disappears once its cause is resolved', async () => {
  const { pickDateTime } = await renderWithCustomer({
    trucks: [createTruck({ insuranceDueDate: '2027-04-02' })],
  });
  await pressControl('Needs attention, 1');

  await pressControl('1 truck renewal due');
  await pickDateTime('Insurance due', new Date(2028, 3, 2, 12));
  await pressControl('Save truck');

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

test('an alert appears at midnight without a restart', async () => {
  const { setNow } = await renderWithCustomer({ jobs: [createJob()] });
  expect(screen.queryByText('Needs attention')).toBeNull();

  await setNow(new Date(2027, 2, 24, 0, 0));

  expect(screen.getByText('1 past job not finished')).toBeOnTheScreen();
});
