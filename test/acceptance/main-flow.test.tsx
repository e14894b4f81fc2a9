import { screen } from '@testing-library/react-native';

import { submitPayment } from '@/test/helpers/billing-screens';
import { addLine } from '@/test/helpers/quote-screens';
import { renderApp } from '@/test/helpers/render-app';
import { pressControl, typeText } from '@/test/helpers/screen-actions';

test('the flow from setup to a partial payment persists across a restart', async () => {
  const { services, restartApp } = await renderApp({ document: null });
  await typeText('Business name', 'Haul Co');
  await pressControl('Add your logo');
  await typeText('Tax rate', '10');
  await pressControl('Save');

  await pressControl('Add your first customer');
  await typeText('Name', 'Ray Okafor');
  await typeText('Address', '66 Linden Way');
  await pressControl('Save customer');

  await pressControl('New quote');
  await addLine('Garage load', '2', '150.00');
  await addLine('Long carry', '1', '50.00');
  await typeText('Discount', '50.00');
  await pressControl('Send');
  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: 'Q-0001.pdf', text: expect.stringMatching(/data:image\/png;base64.*Haul Co.*Q-0001/s) },
  ]);

  await pressControl('Convert to job');
  await pressControl('Save job');
  await pressControl('Start job');
  await pressControl('Complete job');
  await pressControl('Create invoice');
  expect(screen.getByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $330.00')).toBeOnTheScreen();

  await submitPayment('100.00');
  await submitPayment('300.00');
  expect(screen.getByText('That’s more than the $230.00 still owed.')).toBeOnTheScreen();

  await restartApp();
  expect(screen.getByRole('button', { name: 'Revenue this month $100.00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Outstanding $230.00' })).toBeOnTheScreen();
});
