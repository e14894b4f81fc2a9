import { fireEvent, screen } from '@testing-library/react-native';

import { createCustomer, createDocument, createQuote } from '@/test/helpers/factories';
import { renderApp } from '@/test/helpers/render-app';
import { openTab, pressControl, pressMenuItem, typeText } from '@/test/helpers/screen-actions';

const SEARCH_LABEL = 'Search by name or number';
const customers = [createCustomer(), createCustomer({ id: 'customer-2', name: 'Élodie Núñez' })];
const defaultQuotes = [
  createQuote({ status: 'sent', validUntil: '2027-03-22' }),
  createQuote({ id: 'quote-2', number: 'Q-0002', status: 'sent', customerId: 'customer-2' }),
  createQuote({ id: 'quote-3', number: 'Q-0003' }),
];

async function renderQuotes(quotes = defaultQuotes) {
  await renderApp({ document: createDocument({ customers, quotes }) });
  await openTab('Quotes');
}

function getListedNumbers() {
  return screen.queryAllByText(/^Q-\d+ · /).map(({ props }) => props.children.split(' ')[0]);
}

test('an empty list has a hint and a create button', async () => {
  await renderQuotes([]);

  expect(screen.getByText('No quotes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write a quote' })).toBeOnTheScreen();
});

test('quotes are listed newest first, below those waiting for an answer', async () => {
  await renderQuotes();

  expect(screen.getByText('1 quote waiting for an answer')).toBeOnTheScreen();
  expect(getListedNumbers()).toEqual(['Q-0003', 'Q-0002', 'Q-0001']);
});

test('the Expired filter lists a sent quote past its date', async () => {
  await renderQuotes();

  fireEvent.press(screen.getByRole('radio', { name: 'Expired' }));

  expect(getListedNumbers()).toEqual(['Q-0001']);
});

test('search finds a customer without accents', async () => {
  await renderQuotes();

  await typeText(SEARCH_LABEL, 'elodie');

  expect(getListedNumbers()).toEqual(['Q-0002']);
});

test('no match names the search and can be cleared', async () => {
  await renderQuotes();

  await typeText(SEARCH_LABEL, 'zz');
  expect(screen.getByText('No quotes match “zz”.')).toBeOnTheScreen();
  await pressControl('Show all quotes');

  expect(getListedNumbers()).toHaveLength(3);
});

test('the list shows a change made in the editor', async () => {
  await renderQuotes();

  await pressControl(/Q-0002/);
  await pressMenuItem('Mark as declined');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: /Q-0002/ })).toHaveTextContent(/Declined/);
});
