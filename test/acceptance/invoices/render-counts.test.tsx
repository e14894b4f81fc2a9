import { getInvoiceBadge } from '@/components/billing/invoice-badge';
import { useField } from '@/components/ui/fields/useField';
import {
  createInvoicedDocument,
  createMultiInvoiceDocument,
} from '@/test/helpers/billing-factories';
import { renderInvoiceDetail } from '@/test/helpers/billing-screens';
import { pressControl, typeText } from '@/test/helpers/screen-actions';

// Each invoice row calls getInvoiceBadge when it renders a change, and each field calls useField.
jest.mock('@/components/billing/invoice-badge', () => ({
  getInvoiceBadge: jest.fn(
    jest.requireActual('@/components/billing/invoice-badge').getInvoiceBadge,
  ),
}));
jest.mock('@/components/ui/fields/useField', () => ({
  useField: jest.fn(jest.requireActual('@/components/ui/fields/useField').useField),
}));

const getRenderedNumbers = () => [
  ...new Set(getInvoiceBadge.mock.calls.map(([invoice]) => invoice.number)),
];

test('a payment re-renders no row of another invoice', async () => {
  await renderInvoiceDetail(createMultiInvoiceDocument());
  await pressControl('Record payment');
  getInvoiceBadge.mockClear();

  await pressControl('Save payment');
  await pressControl('Back');

  expect(getRenderedNumbers()).toEqual(['INV-0001']);
});

test('typing an amount re-renders only that field', async () => {
  await renderInvoiceDetail(createInvoicedDocument());
  await pressControl('Record payment');
  await typeText('Amount', '1');
  useField.mockClear();

  await typeText('Amount', '12');

  expect(useField.mock.calls.map(([, name]) => name)).toEqual(['amount']);
});
