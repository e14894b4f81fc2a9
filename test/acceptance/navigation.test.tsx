import { fireEvent, screen } from '@testing-library/react-native';

import { createCustomer, createDocument, createJob } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { renderSavedQuote } from '@/test/helpers/quote-screens';
import { renderApp } from '@/test/helpers/render-app';
import {
  flushUpdates,
  openTab,
  pressControl,
  pressControlTwice,
  typeText,
} from '@/test/helpers/screen-actions';

const document = createDocument({ customers: [createCustomer()], jobs: [createJob()] });

test('a row tapped twice opens its screen once', async () => {
  await renderApp({ document });
  await openTab('Customers');
  await pressControl(/Dana Whitfield/);

  await pressControlTwice(/^Mar 23/);
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'New quote' })).toBeOnTheScreen();
});

test('Back tapped twice closes one screen', async () => {
  await renderJobDetail();

  await pressControlTwice('Back');

  expect(screen.getByRole('button', { name: 'New quote' })).toBeOnTheScreen();
});

test('a picker opened by a double tap still returns its result', async () => {
  await renderApp({ document });
  await pressControl('New job');

  await pressControlTwice('New customer');
  await typeText('Name', 'Sam Ortiz');
  await pressControl('Save customer');

  expect(screen.getByRole('button', { name: /^Customer, Sam Ortiz/ })).toBeOnTheScreen();
});

test('the second tap on Start job does not complete the job', async () => {
  const { readSavedJobs } = await renderJobDetail();
  // The footer unlocks in a timer, which must not fire between the taps.
  jest.useFakeTimers();
  const startButton = screen.getByRole('button', { name: 'Start job' });
  fireEvent(startButton, 'pressIn');
  fireEvent.press(startButton);

  fireEvent.press(await screen.findByRole('button', { name: 'Complete job' }));
  jest.useRealTimers();
  await flushUpdates();

  expect(await readSavedJobs()).toMatchObject([{ status: 'in_progress' }]);
});

test('a menu item tapped twice runs once', async () => {
  const { readSavedDocument } = await renderSavedQuote();
  await pressControl('More actions');

  await pressControlTwice('Duplicate');

  expect((await readSavedDocument()).quotes).toHaveLength(2);
});
