import { listQuotes } from '@/domain/quotes/quote-list';
import { createQuote } from '@/test/helpers/factories';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { tap, typeText } from '@/test/helpers/screen-actions';

// The Quotes tab calls listQuotes when it renders with changed quotes or customers.
jest.mock('@/domain/quotes/quote-list', () => {
  const quoteList = jest.requireActual('@/domain/quotes/quote-list');
  return { ...quoteList, listQuotes: jest.fn(quoteList.listQuotes) };
});

async function addCustomerWhileQuotesIsHidden() {
  await renderWithCustomer({ quotes: [createQuote()] });
  await tap('Quotes');
  await tap('Customers');
  await tap('New customer');
  await typeText('Name', 'Nora Quill');
  listQuotes.mockClear();
  await tap('Save customer');
  await tap('Back');
}

test('a commit does not re-render a hidden tab', async () => {
  await addCustomerWhileQuotesIsHidden();

  expect(listQuotes).not.toHaveBeenCalled();
});

test('a hidden tab renders the commit when it is shown again', async () => {
  await addCustomerWhileQuotesIsHidden();

  await tap('Quotes');

  expect(listQuotes.mock.lastCall[0].customers).toHaveLength(2);
});
