import { screen } from '@testing-library/react-native';

import { doubleTap } from '@/test/helpers/double-tap';
import { createCustomer, createDocument, createJob } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { renderApp } from '@/test/helpers/render-app';
import { openTab, tap, typeText } from '@/test/helpers/screen-actions';

const document = createDocument({ customers: [createCustomer()], jobs: [createJob()] });

test('a row tapped twice opens its screen once', async () => {
  await renderApp({ document });
  await openTab('Customers');
  await tap(/Dana Whitfield/);

  await doubleTap(/^Mar 23/);
  await tap('Back');

  expect(screen.getByRole('button', { name: 'New quote' })).toBeOnTheScreen();
});

test('Back tapped twice closes one screen', async () => {
  await renderJobDetail();

  await doubleTap('Back');

  expect(screen.getByRole('button', { name: 'New quote' })).toBeOnTheScreen();
});

test('a picker opened by a double tap still returns its result', async () => {
  await renderApp({ document });
  await tap('New job');

  await doubleTap('New customer');
  await typeText('Name', 'Sam Ortiz');
  await tap('Save customer');

  expect(screen.getByRole('button', { name: /^Customer, Sam Ortiz/ })).toBeOnTheScreen();
});
