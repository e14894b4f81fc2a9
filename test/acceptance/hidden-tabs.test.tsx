import { listQuotes } from '@/domain/quotes/quote-list';
import { createQuote } from '@/test/helpers/factories';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { pressControl, typeText } from '@/test/helpers/screen-actions';

// The Quotes tab calls listQuotes when it renders with changed quotes or customers.
jest.mock('@/domain/quotes/quote-list', () => {
  const quoteList = jest.requireActual('@/domain/quotes/quote-list');
  return { ...quoteList, listQuotes: jest.fn(quoteList.listQuotes) };
});

async function addCustomerWhileQuotesIsHidden() {
  await renderWithCustomer({ quotes: [createQuote()] });
  await pressControl('Quotes');
  await pressControl('Customers');
  await pressControl('New customer');
  await typeText('Name', 'Nora Quill');
  listQuotes.mockClear();
  await pressControl('Save customer');
  await pressControl('Back');
}

test('a commit does not re-render a hidden tab', async () => {
  await addCustomerWhileQuotesIsHidden();

  expect(listQuotes).not.toHaveBeenCalled();
});

test('a hidden tab renders the commit when it is shown again', async () => {
  await addCustomerWhileQuotesIsHidden();

  await pressControl('Quotes');

  expect(listQuotes.mock.lastCall[0].customers).toHaveLength(2);
});
