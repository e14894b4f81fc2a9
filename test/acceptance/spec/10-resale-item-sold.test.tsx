import { screen } from '@testing-library/react-native';

import { createHaulItem } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { openTab, pressControl, typeText } from '@/test/helpers/screen-actions';

test('a resale item marked sold at 80.00 is listed by the sold filter', async () => {
  await renderJobDetail(
    { status: 'completed' },
    { haulItems: [createHaulItem({ description: 'Desk' })] },
  );

  await pressControl('Add item');
  await typeText('Description', 'Sofa');
  await pressControl('Resale');
  await pressControl('Save item');
  await pressControl(/^Sofa/);
  await pressControl('Mark as sold');
  await typeText('Sale price', '80.00');
  await pressControl('Save sale');
  for (let screenCount = 0; screenCount < 3; screenCount++) await pressControl('Back');
  await openTab('Dashboard');
  await pressControl('Items');
  await openTab('Sold');

  expect(screen.getByRole('button', { name: /^Sofa/ })).toHaveTextContent(/\$80\.00Sold/);
  expect(screen.queryByText('Desk')).toBeNull();
});
