import { createDeposit } from '@/test/helpers/billing-factories';
import { createErrorMatcher } from '@/test/helpers/error-matcher';
import {
  createCustomer,
  createDocument,
  createJob,
  createLineItem,
  createQuote,
  createRuleContext,
} from '@/test/helpers/factories';
import { setTimeZone } from '@/test/helpers/time-zone';

import { toJobInput } from './job-input';
import { saveJob } from './save-job';

const customers = [createCustomer(), createCustomer({ id: 'customer-2' })];

function saveNewJob(overrides, documentOverrides = {}) {
  const input = { ...toJobInput(createJob()), ...overrides };
  return saveJob(createDocument({ customers, ...documentOverrides }), input, createRuleContext());
}

function editJob(document, index, overrides) {
  const input = { ...toJobInput(document.jobs[index]), ...overrides };
  return saveJob(document, input, createRuleContext());
}

const getStarts = ({ jobs }) => jobs.map(({ start }) => start);

describe('a new job', () => {
  test('is scheduled at its date and time', () => {
    expect(saveNewJob({}).jobs).toEqual([createJob()]);
  });

  test('is added once when the same input is saved twice', () => {
    const input = { ...toJobInput(createJob()), repeat: 'weekly', visitCount: 3 };
    const document = saveNewJob(input);

    expect(saveJob(document, input, createRuleContext())).toBe(document);
  });

  test('converts its quote', () => {
    const quotes = [createQuote({ status: 'accepted' })];

    const document = saveNewJob({ quoteId: 'quote-1' }, { quotes });

    expect(document.quotes[0]).toMatchObject({ status: 'converted', jobId: 'job-1' });
  });

  test('is rejected for a draft quote', () => {
    expect(() => saveNewJob({ quoteId: 'quote-1' }, { quotes: [createQuote()] })).toThrow(
      createErrorMatcher('quoteNotConvertible'),
    );
  });

  test('is rejected for the quote of another customer', () => {
    const quotes = [createQuote({ status: 'accepted', customerId: 'customer-2' })];

    expect(() => saveNewJob({ quoteId: 'quote-1' }, { quotes })).toThrow(
      createErrorMatcher('jobCustomerLocked'),
    );
  });

  test('is rejected for an unknown customer', () => {
    expect(() => saveNewJob({ customerId: 'missing' })).toThrow(
      createErrorMatcher('recordNotFound'),
    );
  });

  test('is rejected when the discount exceeds the subtotal', () => {
    expect(() => saveNewJob({ discount: 33001 })).toThrow(
      createErrorMatcher('discountExceedsSubtotal'),
    );
  });
});

describe('a repeating job', () => {
  test('books a visit every two weeks', () => {
    expect(getStarts(saveNewJob({ repeat: 'biweekly', visitCount: 3 }))).toEqual([
      '2027-03-23T10:30',
      '2027-04-06T10:30',
      '2027-04-20T10:30',
    ]);
  });

  test('moves the 31st to the last day of a shorter month only', () => {
    const document = saveNewJob({ date: '2027-01-31', repeat: 'monthly', visitCount: 4 });

    expect(getStarts(document)).toEqual([
      '2027-01-31T10:30',
      '2027-02-28T10:30',
      '2027-03-31T10:30',
      '2027-04-30T10:30',
    ]);
  });

  test.each(['America/New_York', 'Pacific/Auckland'])(
    'stays at 08:00 across a daylight saving change in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const input = { date: '2027-03-07', time: '08:00', repeat: 'biweekly', visitCount: 3 };

      expect(getStarts(saveNewJob(input))).toEqual([
        '2027-03-07T08:00',
        '2027-03-21T08:00',
        '2027-04-04T08:00',
      ]);
    },
  );

  test('links only its first visit to the quote', () => {
    const quotes = [createQuote({ status: 'sent' })];

    const { jobs } = saveNewJob(
      { quoteId: 'quote-1', repeat: 'weekly', visitCount: 2 },
      { quotes },
    );

    expect(jobs.map(({ quoteId }) => quoteId)).toEqual(['quote-1', null]);
  });

  test('started from an invoiced job gives later visits no invoice or photos', () => {
    const photos = [{ imageUri: 'photo.jpg', stage: 'before' }];
    const jobs = [createJob({ status: 'completed', invoiceId: 'invoice-1', photos })];

    const document = editJob(createDocument({ customers, jobs }), 0, { repeat: 'weekly' });

    expect(document.jobs[1]).toMatchObject({ status: 'scheduled', invoiceId: null, photos: [] });
  });
});

describe('editing a visit', () => {
  const series = saveNewJob({ repeat: 'weekly', visitCount: 3 });

  test('changes only that visit by default', () => {
    expect(getStarts(editJob(series, 1, { time: '14:00' }))).toEqual([
      '2027-03-23T10:30',
      '2027-03-30T14:00',
      '2027-04-06T10:30',
    ]);
  });

  test('moves later visits by the same number of days', () => {
    const changes = { date: '2027-04-01', time: '14:00', scope: 'following' };

    expect(getStarts(editJob(series, 1, changes))).toEqual([
      '2027-03-23T10:30',
      '2027-04-01T14:00',
      '2027-04-08T14:00',
    ]);
  });

  test('moves later monthly visits to the same day of their month', () => {
    const monthlySeries = saveNewJob({ date: '2027-01-31', repeat: 'monthly', visitCount: 3 });

    const document = editJob(monthlySeries, 0, { date: '2027-01-15', scope: 'following' });

    expect(getStarts(document)).toEqual([
      '2027-01-15T10:30',
      '2027-02-15T10:30',
      '2027-03-15T10:30',
    ]);
  });

  test('keeps the values of later visits for fields that did not change', () => {
    const editedSeries = editJob(series, 2, { notes: 'Rear dock', time: '07:00' });

    const { jobs } = editJob(editedSeries, 0, { truckId: 'truck-1', scope: 'following' });

    expect(jobs[2]).toMatchObject({
      truckId: 'truck-1',
      notes: 'Rear dock',
      start: '2027-04-06T07:00',
    });
  });

  test('replaces the discount of a later visit together with its lines', () => {
    const editedSeries = editJob(series, 2, { discount: 20000 });
    const lines = [createLineItem({ unitPrice: 10000 })];

    const { jobs } = editJob(editedSeries, 0, { lines, scope: 'following' });

    expect(jobs[2]).toMatchObject({ lines, discount: 0 });
  });

  test('leaves a later completed visit unchanged', () => {
    const completedVisit = { ...series.jobs[2], status: 'completed' };
    const document = { ...series, jobs: [series.jobs[0], series.jobs[1], completedVisit] };

    expect(editJob(document, 0, { time: '14:00', scope: 'following' }).jobs[2]).toBe(
      completedVisit,
    );
  });
});

describe('editing a job', () => {
  const invoicedJob = createJob({ status: 'completed', invoiceId: 'invoice-1' });
  const invoicedDocument = createDocument({ customers, jobs: [invoicedJob] });

  test('rejects a price change once it is invoiced', () => {
    expect(() => editJob(invoicedDocument, 0, { discount: 100 })).toThrow(
      createErrorMatcher('jobLockedByInvoice'),
    );
  });

  test('accepts a crew change once it is invoiced', () => {
    expect(editJob(invoicedDocument, 0, { crewIds: ['crew-1'] }).jobs).toEqual([
      { ...invoicedJob, crewIds: ['crew-1'] },
    ]);
  });

  test('rejects another customer while it has a deposit', () => {
    const payments = [createDeposit()];
    const document = createDocument({ customers, jobs: [createJob()], payments });

    expect(() => editJob(document, 0, { customerId: 'customer-2' })).toThrow(
      createErrorMatcher('jobCustomerLocked'),
    );
  });
});
