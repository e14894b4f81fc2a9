import { createFormatter } from '@/domain/formatter';
import {
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createPayment,
  createProfile,
} from '@/test/helpers/factories';

import { getJobMessages } from './message-templates';

const formatter = createFormatter({ currency: 'USD', locale: 'en-US', uses24HourClock: true });
const invoicedJob = createJob({ status: 'completed', invoiceId: 'invoice-1' });

function getBodies(job, overrides = {}, today = '2027-03-23') {
  const document = createDocument({ customers: [createCustomer()], ...overrides });
  return getJobMessages(document, job, formatter, today).map(({ body }) => body);
}

test('a scheduled job offers the on-my-way text and the booking confirmation', () => {
  expect(getBodies(createJob({ address: '7 Mill Ct' }))).toEqual([
    'Hi Dana Whitfield, this is Haul Co. We’re on our way to 7 Mill Ct. See you soon!',
    'Hi Dana Whitfield, this is Haul Co. Your pickup is booked for Tuesday, March 23 at 10:30.\nAddress: 7 Mill Ct\nReply here if anything changes.',
  ]);
});

test('the booking confirmation gives the arrival window', () => {
  expect(getBodies(createJob({ arrivalWindowMin: 120 }))[1]).toContain('between 10:30 and 12:30');
});

test('the payment reminder gives the balance, the past due date and the payment link', () => {
  const overrides = {
    profile: createProfile({ paymentLink: 'https://pay.example.com/haul' }),
    invoices: [createInvoice({ status: 'partial' })],
    payments: [createPayment()],
  };

  expect(getBodies(invoicedJob, overrides, '2027-03-30')).toEqual([
    'Hi Dana Whitfield, this is Haul Co. A reminder that $230.00 on invoice INV-0001 was due Mar 29, 2027.\nPay here: https://pay.example.com/haul\nThank you!',
  ]);
});

test('a paid job offers no text', () => {
  expect(getBodies(invoicedJob, { invoices: [createInvoice({ status: 'paid' })] })).toEqual([]);
});
