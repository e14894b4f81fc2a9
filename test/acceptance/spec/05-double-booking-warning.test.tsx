import { screen } from '@testing-library/react-native';

import { createCustomer, createDocument, createJob, createTruck } from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import { pressControl } from '@/test/helpers/screen-actions';

test('booking a truck at an overlapping time warns and still saves', async () => {
  const document = createDocument({
    customers: [createCustomer(), createCustomer({ id: 'customer-2', name: 'Rita Okafor' })],
    trucks: [createTruck({ name: 'T1' }), createTruck({ id: 'truck-2', name: 'T2' })],
    jobs: [createJob({ start: '2027-03-23T09:00', durationMin: 120, truckId: 'truck-1' })],
  });
  const { pickDateTime, readSavedDocument } = await renderApp({ document });

  await pressControl('New job');
  await pressControl('Rita Okafor');
  await pickDateTime('Start time', new Date(2027, 2, 23, 10, 0));
  await pressControl('T1');

  expect(screen.getByText('T1 is already booked')).toBeOnTheScreen();
  expect(screen.getByText('Dana Whitfield · Today, 9:00 AM – 11:00 AM')).toBeOnTheScreen();

  await pressControl('Save job');

  expect((await readSavedDocument()).jobs[1]).toMatchObject({
    customerId: 'customer-2',
    start: '2027-03-23T10:00',
    truckId: 'truck-1',
  });
});
