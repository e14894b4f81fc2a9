import { fireEvent, screen } from '@testing-library/react-native';

import { createHaulItem, createJob } from '@/test/helpers/factories';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { openTab, pressControl, pressMenuItem, typeText } from '@/test/helpers/screen-actions';

const ITEMS = [
  createHaulItem({ sold: true, salePrice: 8000, saleDate: '2027-03-22' }),
  createHaulItem({ id: 'item-2', description: 'Desk' }),
  createHaulItem({ id: 'item-3', description: 'Tire', qty: 4, fate: 'recycle', disposalFee: 2000 }),
];

async function renderItems(haulItems = ITEMS) {
  const app = await renderWithCustomer({ jobs: [createJob()], haulItems });
  await pressControl('Items');
  return { ...app, readSavedItems: async () => (await app.readSavedDocument()).haulItems };
}

async function renderNewItemForm() {
  const app = await renderItems([]);
  await pressControl('Log an item');
  await pressControl('Dana Whitfield');
  await typeText('Description', 'Mattress');
  return app;
}

function toggleFateFilter(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

test('logs an item with a fee and a photo on the job chosen from the empty state', async () => {
  const { readSavedItems } = await renderNewItemForm();

  await typeText('Quantity', '2');
  await typeText('Disposal fee', '30');
  await pressControl('Add photo');
  await pressControl('Take a photo');
  await pressControl('Save item');

  expect(screen.getByText('Mattress × 2')).toBeOnTheScreen();
  expect(await readSavedItems()).toMatchObject([
    {
      jobId: 'job-1',
      fate: 'disposal',
      disposalFee: 3000,
      photoUri: expect.stringMatching(/\.jpg$/),
    },
  ]);
});

test('Add another saves the item and opens a blank form', async () => {
  const { readSavedItems } = await renderNewItemForm();

  await pressControl('Save and add another');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  await typeText('Description', 'Fridge');
  await pressControl('Save item');

  expect(await readSavedItems()).toMatchObject([
    { description: 'Mattress' },
    { description: 'Fridge' },
  ]);
});

test('denied camera access offers the system settings', async () => {
  const { services } = await renderNewItemForm();
  services.imagePicker.queueResult({ status: 'denied' });

  await pressControl('Add photo');
  await pressControl('Take a photo');

  expect(services.dialogs.confirmations[0].title).toBe('Camera access is off');
  expect(services.links.settingsOpenCount).toBe(1);
});

test('offers the photo that was taken while Android closed the app', async () => {
  const { services } = await renderNewItemForm();
  services.imagePicker.pendingPhoto = { base64: 'AAAA', extension: 'jpg' };

  await pressControl('Add photo');
  await pressControl('Use your last photo');

  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('a failed save keeps the typed item', async () => {
  const { services } = await renderNewItemForm();
  services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Save item');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mattress');
});

test('the list and its totals follow the fate filter', async () => {
  await renderItems();
  expect(screen.getByText('6 items')).toBeOnTheScreen();

  toggleFateFilter('Recycle');

  expect(screen.getByText('4 items')).toBeOnTheScreen();
  expect(screen.getByText('$0.00')).toBeOnTheScreen();
  expect(screen.getByText('$20.00')).toBeOnTheScreen();
  expect(screen.queryByText('Sofa')).toBeNull();
});

test('filters without matches are named and can be cleared', async () => {
  await renderItems();
  toggleFateFilter('Recycle');
  await openTab('Sold');
  expect(screen.getByText('No sold items were recycled.')).toBeOnTheScreen();

  await pressControl('Clear filters');

  expect(screen.getByText('6 items')).toBeOnTheScreen();
});

test('rejects a sale date in the future', async () => {
  const { pickDateTime } = await renderItems();
  await pressControl('Desk');
  await pressControl('Mark as sold');

  await typeText('Sale price', '45');
  await pickDateTime('Sale date', new Date(2027, 2, 24, 12));
  await pressControl('Save sale');

  expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
});

test('marks an item unsold, and Undo restores its sale', async () => {
  const { readSavedItems } = await renderItems();
  await pressControl('Sofa');

  await pressMenuItem('Mark as unsold');
  expect((await readSavedItems())[0]).toMatchObject({ sold: false, salePrice: null });

  await pressControl('Undo');
  expect((await readSavedItems())[0]).toMatchObject({
    sold: true,
    salePrice: 8000,
    saleDate: '2027-03-22',
  });
});

test('edits the fate of an item', async () => {
  await renderItems();
  await pressControl('Desk');

  await pressControl('Edit item');
  await pressControl('Donate');
  await pressControl('Save item');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Desk' })).toHaveTextContent(/Donate/);
});

test('deletes an item after a confirmation', async () => {
  const { services, readSavedItems } = await renderItems();
  await pressControl('Desk');

  await pressMenuItem('Delete item');

  expect(services.dialogs.confirmations[0].title).toBe('Delete this item?');
  expect(await readSavedItems()).toMatchObject([{ id: 'item-1' }, { id: 'item-3' }]);
});
