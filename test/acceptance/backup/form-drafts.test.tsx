import { act, screen, waitFor } from '@testing-library/react-native';

import { loadDrafts } from '@/lib/storage/form-drafts';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { pressControl, typeText } from '@/test/helpers/screen-actions';

const PROMPT_TITLE = 'You have unsaved work';

/** Fills part of a new quote or job and moves the app to the background. */
async function renderUnsavedForm(openLabel) {
  const app = await renderWithCustomer();
  await pressControl(openLabel);
  await pressControl('1/2 truck load');
  await typeText('Discount', '12.50');
  await pressControl('Dana Whitfield');
  await act(async () => app.services.lifecycle.setState('background'));
  return app;
}

test.each([
  ['quote', 'Save draft', 'quotes'],
  ['job', 'Save job', 'jobs'],
])(
  'an unsaved %s is offered after the process is killed',
  async (kind, saveLabel, collectionName) => {
    const { restartApp, readSavedDocument } = await renderUnsavedForm(`New ${kind}`);
    await restartApp();

    await pressControl(`Continue the ${kind}`);
    expect(screen.getByDisplayValue('12.50')).toBeOnTheScreen();
    await pressControl(saveLabel);

    expect((await readSavedDocument())[collectionName]).toMatchObject([
      { customerId: 'customer-1', lines: [{ unitPrice: 35000 }], discount: 1250 },
    ]);
  },
);

test('typing is stored without a move to the background', async () => {
  const { services } = await renderUnsavedForm('New job');

  await typeText('Notes for the crew', 'Gate code 12');

  await waitFor(async () =>
    expect(await loadDrafts(services.keyValueStore)).toMatchObject([
      { values: { notes: 'Gate code 12' } },
    ]),
  );
});

test.each([
  ['saving a quote', 'New quote', 'Save draft'],
  ['saving a job', 'New job', 'Save job'],
  ['discarding the form', 'New job', 'Back'],
])('%s removes the draft', async (_action, openLabel, closeLabel) => {
  const { restartApp } = await renderUnsavedForm(openLabel);

  await pressControl(closeLabel);
  await restartApp();

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('a continued draft asks before it is discarded', async () => {
  const { services, restartApp } = await renderUnsavedForm('New job');
  await restartApp();
  await pressControl('Continue the job');

  await pressControl('Back');

  expect(services.dialogs.confirmations).toMatchObject([{ title: 'Discard changes?' }]);
});

test.each([
  ['Close', 1],
  ['Discard', 0],
])('%s on the prompt leaves %i prompts at the next launch', async (label, expectedCount) => {
  const { restartApp } = await renderUnsavedForm('New quote');
  await restartApp();

  await pressControl(label);
  await restartApp();

  expect(screen.queryAllByText(PROMPT_TITLE)).toHaveLength(expectedCount);
});
