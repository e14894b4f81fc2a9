import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createPayment,
  createQuote,
} from '@/test/helpers/factories';
import { renderApp, renderWithCustomer } from '@/test/helpers/render-app';
import { openTab, pressControl, pressMenuItem, typeText } from '@/test/helpers/screen-actions';

const ELODIE = createCustomer({ id: 'customer-2', name: 'Élodie Núñez', phone: '(555) 010-0142' });
const PARTLY_PAID = {
  invoices: [createInvoice({ status: 'partial' })],
  payments: [createPayment()],
};

async function renderCustomers(records = {}) {
  const app = await renderApp({
    document: createDocument({ customers: [createCustomer(), ELODIE], ...records }),
  });
  await openTab('Customers');
  return app;
}

describe('list', () => {
  test('shows the balance that each customer owes', async () => {
    await renderCustomers(PARTLY_PAID);

    expect(screen.getByRole('button', { name: 'Dana Whitfield' })).toHaveTextContent(/\$230\.00/);
  });

  test('filters by unformatted phone number', async () => {
    await renderCustomers();

    await typeText('Search by name or phone', '5550100142');

    expect(screen.getAllByText(/Dana|Élodie/)).toEqual([screen.getByText('Élodie Núñez')]);
  });

  test('names a search that has no match', async () => {
    await renderCustomers();

    await typeText('Search by name or phone', 'zz');

    expect(screen.getByText('No customers match “zz”.')).toBeOnTheScreen();
  });

  test('shows an edited name after going back', async () => {
    await renderCustomers();
    await pressControl('Dana Whitfield');

    await pressMenuItem('Edit');
    await typeText('Name', 'Łucja 王 Коваль 🚚');
    await pressControl('Save customer');
    await pressControl('Back');

    expect(screen.getByText('Łucja 王 Коваль 🚚')).toBeOnTheScreen();
  });
});

describe('form', () => {
  async function renderNewCustomer() {
    const app = await renderCustomers();
    await pressControl('New customer');
    await typeText('Name', 'Ray Okafor');
    return app;
  }

  test('warns of a duplicate phone number', async () => {
    await renderNewCustomer();

    await typeText('Phone', '555.010.0142');

    expect(screen.getByText('Élodie Núñez has this number too')).toBeOnTheScreen();
  });

  test('saves a customer with a duplicate phone number', async () => {
    const { readSavedDocument } = await renderNewCustomer();

    await typeText('Phone', '555.010.0142');
    await pressControl('Save customer');

    expect((await readSavedDocument()).customers).toHaveLength(3);
  });

  test('names the length limit of a name', async () => {
    await renderNewCustomer();

    await typeText('Name', 'x'.repeat(201));
    await pressControl('Save customer');

    expect(screen.getByText('Keep this to 200 characters or fewer.')).toBeOnTheScreen();
  });

  test('keeps the typed input when the save fails', async () => {
    const { services } = await renderNewCustomer();
    services.keyValueStore.faults.isWriteFailing = true;

    await pressControl('Save customer');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ray Okafor');
  });

  test('stays open when the user declines to discard changes', async () => {
    const { services } = await renderNewCustomer();
    services.dialogs.queueAnswer(false);

    await pressControl('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ray Okafor');
  });

  test('does not ask about discarding after a save', async () => {
    const { services } = await renderNewCustomer();

    await pressControl('Save customer');

    expect(screen.getByRole('heading', { name: 'Ray Okafor' })).toBeOnTheScreen();
    expect(services.dialogs.confirmations).toEqual([]);
  });

  test('adds a customer from inside the picker without losing the job form', async () => {
    await renderWithCustomer();
    await pressControl('New job');
    await typeText('PO number', 'PO-7');

    await pressControl('Customer, Choose a customer');
    await typeText('Search by name or phone', 'Ray Okafor');
    await pressControl('New customer');
    await pressControl('Save customer');

    expect(screen.getByRole('button', { name: 'Customer, Ray Okafor' })).toBeOnTheScreen();
    expect(screen.getByLabelText('PO number')).toHaveDisplayValue('PO-7');
  });
});

describe('detail', () => {
  test('lists each job with its date, status and total', async () => {
    await renderCustomers({ jobs: [createJob()] });

    await pressControl('Dana Whitfield');

    expect(screen.getByRole('button', { name: 'Mar 23' })).toHaveTextContent(/\$330\.00Scheduled/);
  });

  test('lists each payment with its method, date and amount', async () => {
    await renderCustomers(PARTLY_PAID);
    await pressControl('Dana Whitfield');

    await pressControl('Payments');

    expect(screen.getByRole('button', { name: 'Cash' })).toHaveTextContent(/Mar 15.*\$100\.00/);
  });

  test('says how many quotes are deleted with the customer', async () => {
    const { services } = await renderCustomers({
      quotes: [createQuote(), createQuote({ id: 'quote-2', number: 'Q-0002' })],
    });
    await pressControl('Dana Whitfield');

    await pressMenuItem('Delete');

    expect(services.dialogs.confirmations[0].message).toMatch(
      'Their 2 quotes will be deleted too.',
    );
  });

  test('returns to the list without the deleted customer', async () => {
    await renderCustomers();
    await pressControl('Dana Whitfield');

    await pressMenuItem('Delete');

    expect(screen.getAllByText(/Dana|Élodie/)).toEqual([screen.getByText('Élodie Núñez')]);
  });

  test('restores an archived customer', async () => {
    const { readSavedDocument } = await renderCustomers({
      customers: [createCustomer({ archived: true })],
    });
    await pressControl('Archived');
    await pressControl('Dana Whitfield');

    await pressControl('Restore customer');

    expect((await readSavedDocument()).customers[0].archived).toBe(false);
  });
});

describe('editing', () => {
  async function saveCustomerEdit(label, text, { isConfirmed = true, jobs = [] } = {}) {
    const app = await renderCustomers({ jobs });
    app.services.dialogs.queueAnswer(isConfirmed);
    await pressControl('Dana Whitfield');
    await pressMenuItem('Edit');
    await typeText(label, text);
    await pressControl('Save customer');
    return app;
  }

  test('saving text that is trimmed does not ask to discard changes', async () => {
    const { services } = await saveCustomerEdit('Name', 'Dana Whit ');

    expect(services.dialogs.confirmations).toEqual([]);
  });

  test.each([
    [true, '9 Elm St'],
    [false, '418 Alder St, Springfield'],
  ])('answering %s to a new address leaves the booked job at %s', async (isConfirmed, expected) => {
    const jobs = [createJob(), createJob({ id: 'job-2', status: 'completed' })];

    const { readSavedDocument } = await saveCustomerEdit('Address', '9 Elm St', {
      isConfirmed,
      jobs,
    });

    expect((await readSavedDocument()).jobs.map(({ address }) => address)).toEqual([
      expected,
      '418 Alder St, Springfield',
    ]);
  });
});
