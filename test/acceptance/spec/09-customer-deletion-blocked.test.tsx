import { createInvoice } from '@/test/helpers/factories';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { openTab, pressControl, pressMenuItem } from '@/test/helpers/screen-actions';

test('deleting a customer with an invoice is blocked, and Archive is offered', async () => {
  const { services, readSavedDocument } = await renderWithCustomer({ invoices: [createInvoice()] });
  await openTab('Customers');
  await pressControl('Dana Whitfield');

  await pressMenuItem('Delete');

  expect(services.dialogs.confirmations).toMatchObject([
    { title: 'This customer can’t be deleted', confirmLabel: 'Archive' },
  ]);
  expect((await readSavedDocument()).customers).toMatchObject([
    { name: 'Dana Whitfield', archived: true },
  ]);
});
