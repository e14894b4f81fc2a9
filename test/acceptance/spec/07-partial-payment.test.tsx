import { screen } from '@testing-library/react-native';

import { createInvoicedDocument } from '@/test/helpers/billing-factories';
import { renderInvoiceDetail, submitPayment } from '@/test/helpers/billing-screens';
import { openTab, pressControl } from '@/test/helpers/screen-actions';

test('a payment of 100.00 on 330.00 leaves a partial invoice with 230.00 outstanding', async () => {
  await renderInvoiceDetail(createInvoicedDocument());

  await submitPayment('100.00');

  expect(screen.getByText('Partial')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance $230.00')).toBeOnTheScreen();
  await pressControl('Back');
  await openTab('Dashboard');
  expect(screen.getByLabelText('Outstanding $230.00')).toBeOnTheScreen();
});

test('a payment of 300.00 on a balance of 230.00 is rejected', async () => {
  const { readSavedDocument } = await renderInvoiceDetail(createInvoicedDocument());
  await submitPayment('100.00');

  await submitPayment('300.00');

  expect(screen.getByText('That’s more than the $230.00 still owed.')).toBeOnTheScreen();
  expect((await readSavedDocument()).payments).toMatchObject([{ amount: 10000 }]);
});
