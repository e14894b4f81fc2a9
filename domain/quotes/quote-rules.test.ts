import { createErrorMatcher } from '@/test/helpers/error-matcher';
import {
  createCustomer,
  createDocument,
  createLineItem,
  createProfile,
  createQuote,
  createRuleContext,
} from '@/test/helpers/factories';
import { setTimeZone } from '@/test/helpers/time-zone';

import { calculateTotals } from '../totals';
import { getNewQuoteInput, toQuoteInput } from './quote-input';
import { deleteQuote, duplicateQuote, saveQuote } from './quote-rules';

const context = createRuleContext();
const createInput = (overrides) => ({
  ...toQuoteInput(createQuote()),
  id: 'quote-1',
  ...overrides,
});

function createQuoteDocument({ quote = undefined, customer = {}, profile = {} } = {}) {
  return createDocument({
    profile: createProfile({ nextQuoteNo: quote ? 2 : 1, ...profile }),
    customers: [createCustomer(customer)],
    quotes: quote ? [createQuote(quote)] : [],
  });
}

describe('getNewQuoteInput', () => {
  const options = { customerId: 'customer-1', today: '2027-03-23' };

  test('defaults to the tax rate of the profile and 30 days of validity', () => {
    const input = getNewQuoteInput(createQuoteDocument({ profile: { taxRatePct: 10 } }), options);

    expect(input).toMatchObject({ taxRatePct: 10, taxExempt: false, validUntil: '2027-04-22' });
  });

  test('has no tax for an exempt customer', () => {
    const document = createQuoteDocument({
      profile: { taxRatePct: 10 },
      customer: { taxExempt: true },
    });

    expect(getNewQuoteInput(document, options)).toMatchObject({ taxRatePct: 0, taxExempt: true });
  });
});

describe('saveQuote', () => {
  test('adds a draft with the next number', () => {
    const document = saveQuote(createQuoteDocument(), createInput(), context);

    expect(document.quotes).toMatchObject([{ number: 'Q-0001', status: 'draft' }]);
    expect(document.profile.nextQuoteNo).toBe(2);
  });

  test('returns the same document when the same input is saved again', () => {
    const document = saveQuote(createQuoteDocument(), createInput(), context);

    expect(saveQuote(document, createInput(), context)).toBe(document);
  });

  test('keeps the tax rate of a quote after the rate of the profile changes', () => {
    const quote = { lines: [createLineItem({ unitPrice: 20000 })], taxRatePct: 10 };
    const document = createQuoteDocument({ quote, profile: { taxRatePct: 15 } });
    const input = { ...toQuoteInput(document.quotes[0]), id: 'quote-1', notes: 'Side gate' };

    expect(calculateTotals(saveQuote(document, input, context).quotes[0]).total).toBe(22000);
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps validUntil over three saves in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      let document = createQuoteDocument({ quote: { validUntil: '2027-05-01' } });

      for (const notes of ['1', '2', '3']) {
        const input = { ...toQuoteInput(document.quotes[0]), id: 'quote-1', notes };
        document = saveQuote(document, input, context);
      }

      expect(document.quotes[0].validUntil).toBe('2027-05-01');
    },
  );

  test('clears the exemption when a tax rate is entered', () => {
    const input = createInput({ taxExempt: true, taxRatePct: 5 });

    expect(saveQuote(createQuoteDocument(), input, context).quotes[0].taxExempt).toBe(false);
  });

  test('reopens a quote stored as expired when its date is extended', () => {
    const document = createQuoteDocument({
      quote: { status: 'expired', validUntil: '2027-01-01' },
    });

    expect(saveQuote(document, createInput(), context).quotes[0].status).toBe('sent');
  });

  test.each([
    ['discountExceedsSubtotal', { discount: 33001 }],
    ['tooManyLines', { lines: Array(201).fill(createLineItem()) }],
    ['totalTooLarge', { lines: [createLineItem({ qty: 2, unitPrice: 999999999 })] }],
    ['recordNotFound', { customerId: 'deleted-customer' }],
  ])('rejects invalid input with %s', (code, overrides) => {
    expect(() => saveQuote(createQuoteDocument(), createInput(overrides), context)).toThrow(
      createErrorMatcher(code),
    );
  });

  test('rejects a change to a converted quote', () => {
    const document = createQuoteDocument({ quote: { status: 'converted', jobId: 'job-1' } });

    expect(() => saveQuote(document, createInput(), context)).toThrow(
      createErrorMatcher('quoteConverted'),
    );
  });
});

describe('duplicateQuote', () => {
  const input = { quoteId: 'quote-1', copyId: 'quote-2' };

  test('adds an unsigned draft with the same prices, the current tax rate and a new date', () => {
    const signature = { name: 'Dana', date: '2027-01-01', imageUri: 'a.png', terms: '' };
    const quote = { status: 'converted', jobId: 'job-1', validUntil: '2027-01-01', signature };
    const document = createQuoteDocument({ quote, profile: { taxRatePct: 15 } });

    expect(duplicateQuote(document, input, context).quotes[1]).toMatchObject({
      number: 'Q-0002',
      status: 'draft',
      jobId: null,
      signature: null,
      lines: [{ unitPrice: 33000 }],
      taxRatePct: 15,
      validUntil: '2027-04-22',
    });
  });

  test('adds one copy for a repeated copyId', () => {
    const document = duplicateQuote(createQuoteDocument({ quote: {} }), input, context);

    expect(duplicateQuote(document, input, context)).toBe(document);
  });
});

describe('deleteQuote', () => {
  test('does not reuse the number of a deleted draft', () => {
    const document = deleteQuote(createQuoteDocument({ quote: {} }), 'quote-1');

    const { quotes } = saveQuote(document, createInput({ id: 'quote-2' }), context);

    expect(quotes).toMatchObject([{ number: 'Q-0002' }]);
  });

  test('rejects a quote that was sent', () => {
    expect(() =>
      deleteQuote(createQuoteDocument({ quote: { status: 'sent' } }), 'quote-1'),
    ).toThrow(createErrorMatcher('quoteNotDraft'));
  });
});
