import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/render-app';
import { pressControl, typeText } from '@/test/helpers/screen-actions';

test('a customer, job and invoice created with no network persist after a restart', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const { restartApp, readSavedDocument } = await renderApp();

  await pressControl('Add your first customer');
  await typeText('Name', 'Ray Okafor');
  await typeText('Address', '66 Linden Way');
  await pressControl('Save customer');
  await pressControl('New job');
  await pressControl('1/2 truck load');
  await pressControl('Save job');
  await pressControl('Start job');
  await pressControl('Complete job');
  await pressControl('Create invoice');
  await restartApp();

  expect(screen.getByRole('button', { name: 'Outstanding $350.00' })).toBeOnTheScreen();
  expect(await readSavedDocument()).toMatchObject({
    customers: [{ name: 'Ray Okafor' }],
    jobs: [{ address: '66 Linden Way', status: 'completed' }],
    invoices: [{ number: 'INV-0001', total: 35000 }],
  });
  expect(fetchSpy).not.toHaveBeenCalled();
});
