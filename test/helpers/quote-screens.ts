import { createCustomer, createDocument, createProfile, createQuote } from './factories';
import { renderApp, renderWithCustomer } from './render-app';
import { openTab, pressControl, typeText } from './screen-actions';

/** Launches the app and opens a new quote for Dana Whitfield. overrides apply to the document. */
export async function renderNewQuote(overrides = {}) {
  const app = await renderWithCustomer(overrides);
  await pressControl('New quote');
  await pressControl('Dana Whitfield');
  return app;
}

/** Launches the app with quote Q-0001 and opens it. */
export async function renderSavedQuote(quoteOverrides = {}, profileOverrides = {}) {
  const document = createDocument({
    profile: createProfile({ nextQuoteNo: 2, ...profileOverrides }),
    customers: [createCustomer()],
    quotes: [createQuote(quoteOverrides)],
  });
  const app = await renderApp({ document });
  await openTab('Quotes');
  await pressControl(/Q-0001/);
  return app;
}

/** Adds a line in the PricingEditor on the screen. quantity and unitPrice are typed text. */
export async function addLine(description, quantity, unitPrice) {
  await pressControl('Add line');
  await typeText('Description', description);
  await typeText('Quantity', quantity);
  await typeText('Unit price', unitPrice);
  await pressControl('Save line');
}
