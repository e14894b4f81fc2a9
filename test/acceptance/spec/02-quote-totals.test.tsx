import { screen } from '@testing-library/react-native';

import { createProfile } from '@/test/helpers/factories';
import { addLine, renderNewQuote } from '@/test/helpers/quote-screens';
import { typeText } from '@/test/helpers/screen-actions';

test('2 × 150.00 and 1 × 50.00 less 50.00 at 10% tax totals 330.00', async () => {
  await renderNewQuote({ profile: createProfile({ taxRatePct: 10 }) });

  await addLine('Garage clear-out', '2', '150.00');
  await addLine('Old desk', '1', '50.00');
  await typeText('Discount', '50.00');

  expect(screen.getByText('Subtotal $350.00')).toBeOnTheScreen();
  expect(screen.getByText('Discount −$50.00 · Tax $30.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $330.00')).toBeOnTheScreen();
});
