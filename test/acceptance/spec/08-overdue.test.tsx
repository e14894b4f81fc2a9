import { screen } from '@testing-library/react-native';

import { createInvoicedDocument } from '@/test/helpers/billing-factories';
import { renderInvoiceList } from '@/test/helpers/billing-screens';
import { openTab } from '@/test/helpers/screen-actions';

test('an unpaid invoice past its due date is listed under Overdue and counted once', async () => {
  await renderInvoiceList(createInvoicedDocument({ invoice: { dueDate: '2027-03-20' } }));

  await openTab('Overdue');

  expect(screen.getByText('INV-0001 · 3 days late')).toBeOnTheScreen();
  await openTab('Dashboard');
  expect(screen.getByLabelText('Overdue 1')).toBeOnTheScreen();
});
