import { renderApp } from './render-app';
import { openTab, pressControl, typeText } from './screen-actions';

export async function renderInvoiceList(document, options = {}) {
  const app = await renderApp({ document, ...options });
  await openTab('Invoices');
  return app;
}

/** Launches the app on the detail screen of INV-0001. */
export async function renderInvoiceDetail(document, options = {}) {
  const app = await renderInvoiceList(document, options);
  await openTab('All');
  await pressControl(/INV-0001/);
  return app;
}

/** Launches the app on the detail screen of the first customer. */
export async function renderCustomerDetail(document) {
  const app = await renderApp({ document });
  await openTab('Customers');
  await pressControl(new RegExp(document.customers[0].name));
  return app;
}

/** Records a payment from the detail screen of an invoice. */
export async function submitPayment(amountText) {
  await pressControl('Record payment');
  await typeText('Amount', amountText);
  await pressControl('Save payment');
}
