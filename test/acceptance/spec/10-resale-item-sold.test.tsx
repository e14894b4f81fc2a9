import { screen } from '@testing-library/react-native';

import { createHaulItem } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { openTab, tap, typeText } from '@/test/helpers/screen-actions';

test('a resale item marked sold at 80.00 is listed by the sold filter', async () => {
  await renderJobDetail(
    { status: 'completed' },
    { haulItems: [createHaulItem({ description: 'Desk' })] },
  );

  await tap('Add item');
  await typeText('Description', 'Sofa');
  await tap('Resale');
  await tap('Save item');
  await tap(/^Sofa/);
  await tap('Mark sold');
  await typeText('Sale price', '80.00');
  await tap('Save sale');
  for (let screenCount = 0; screenCount < 3; screenCount++) await tap('Back');
  await openTab('Dashboard');
  await tap('Items');
  await openTab('Sold');

  expect(screen.getByRole('button', { name: /^Sofa/ })).toHaveTextContent(/\$80\.00Sold/);
  expect(screen.queryByText('Desk')).toBeNull();
});
