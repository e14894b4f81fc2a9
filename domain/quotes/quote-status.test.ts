import { createErrorMatcher } from '@/test/helpers/error-matcher';
import { createDocument, createQuote, createRuleContext } from '@/test/helpers/factories';

import { getQuoteStatus, markQuoteConverted, markQuoteSent, setQuoteStatus } from './quote-status';

const context = createRuleContext();
const createQuoteDocument = (quote) => createDocument({ quotes: [createQuote(quote)] });

describe('getQuoteStatus', () => {
  test('is not expired on the last valid day', () => {
    expect(getQuoteStatus(createQuote({ status: 'sent' }), '2027-04-22')).toBe('sent');
  });

  test.each([
    ['draft', 'expired'],
    ['sent', 'expired'],
    ['accepted', 'accepted'],
    ['declined', 'declined'],
    ['converted', 'converted'],
  ])('reports a %s quote as %s on the day after validUntil', (status, expectedStatus) => {
    expect(getQuoteStatus(createQuote({ status }), '2027-04-23')).toBe(expectedStatus);
  });
});

describe('markQuoteSent', () => {
  test('marks a draft as sent', () => {
    expect(markQuoteSent(createQuoteDocument({}), 'quote-1').quotes[0].status).toBe('sent');
  });

  test('leaves an accepted quote unchanged', () => {
    const document = createQuoteDocument({ status: 'accepted' });

    expect(markQuoteSent(document, 'quote-1')).toBe(document);
  });
});

describe('setQuoteStatus', () => {
  test.each([
    ['quoteExpired', { status: 'sent', validUntil: '2027-03-22' }],
    ['quoteConverted', { status: 'converted', jobId: 'job-1' }],
  ])('rejects acceptance with %s', (code, quote) => {
    const input = { quoteId: 'quote-1', status: 'accepted' };

    expect(() => setQuoteStatus(createQuoteDocument(quote), input, context)).toThrow(
      createErrorMatcher(code),
    );
  });
});

describe('markQuoteConverted', () => {
  const input = { quoteId: 'quote-1', jobId: 'job-1' };

  test.each(['sent', 'accepted'])('links a %s quote to its job', (status) => {
    const { quotes } = markQuoteConverted(createQuoteDocument({ status }), input, context);

    expect(quotes).toMatchObject([{ status: 'converted', jobId: 'job-1' }]);
  });

  test.each([
    ['draft', { status: 'draft' }],
    ['declined', { status: 'declined' }],
    ['expired', { status: 'sent', validUntil: '2027-03-22' }],
  ])('rejects a quote that is %s', (_status, quote) => {
    expect(() => markQuoteConverted(createQuoteDocument(quote), input, context)).toThrow(
      createErrorMatcher('quoteNotConvertible'),
    );
  });

  test('returns the same document for a repeated jobId', () => {
    const document = createQuoteDocument({ status: 'converted', jobId: 'job-1' });

    expect(markQuoteConverted(document, input, context)).toBe(document);
  });

  test('rejects a second job', () => {
    const document = createQuoteDocument({ status: 'converted', jobId: 'job-0' });

    expect(() => markQuoteConverted(document, input, context)).toThrow(
      createErrorMatcher('quoteConverted'),
    );
  });
});
