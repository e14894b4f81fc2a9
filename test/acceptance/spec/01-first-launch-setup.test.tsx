import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/render-app';
import { pressControl, typeText } from '@/test/helpers/screen-actions';

test('first-launch setup leads to a Dashboard with zero tiles and the first-customer prompt', async () => {
  await renderApp({ document: null });

  await typeText('Business name', 'Haul Co');
  await pressControl('Add your logo');
  await pressControl('Save');

  for (const name of [
    'Revenue this month $0.00',
    'Outstanding $0.00',
    'Overdue 0',
    'Today’s pickups 0',
    'Add your first customer',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});
