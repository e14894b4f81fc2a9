import type { Scene } from './scene';
import { enableSwitch, fillInput, OPEN_INVOICE, OPEN_PAYMENT, reloadPage } from './steps';

const DRAFT_SAVE_TIMEOUT_MS = 1500;
const FILL_CUSTOMER = ['Customers', 'New customer', fillInput('Name', 'Nora Quill')];

export const STATE_SCENES: Scene[] = [
  {
    name: 'empty-dashboard',
    data: 'new',
    steps: [enableSwitch('denyNotifications'), reloadPage],
    expectedText: 'Reminders are off',
  },
  { name: 'empty-schedule', data: 'new', steps: ['Schedule'], expectedText: 'Nothing booked' },
  { name: 'empty-quotes', data: 'new', steps: ['Quotes'], expectedText: 'No quotes yet' },
  { name: 'empty-invoices', data: 'new', steps: ['Invoices'], expectedText: 'No invoices yet' },
  { name: 'empty-customers', data: 'new', steps: ['Customers'], expectedText: 'No customers yet' },
  {
    name: 'empty-payments',
    data: 'new',
    steps: [/^Revenue this month/],
    expectedText: 'No payments yet',
  },
  {
    name: 'empty-alerts',
    data: 'new',
    steps: [/^Needs attention/],
    expectedText: 'You’re all caught up',
  },
  { name: 'empty-crew', data: 'new', steps: ['Team & Trucks'], expectedText: 'No crew yet' },
  { name: 'empty-items', data: 'new', steps: ['Items'], expectedText: 'No items yet' },
  { name: 'empty-expenses', data: 'new', steps: ['Expenses'], expectedText: 'No expenses yet' },
  { name: 'empty-reports', data: 'new', steps: ['Reports'], expectedText: 'No money in or out' },
  {
    name: 'empty-price-book',
    data: 'new',
    steps: ['Price book'],
    expectedText: 'Typical US prices',
  },
  {
    name: 'no-match',
    steps: ['Customers', fillInput('Search by name or phone', 'zzz')],
    expectedText: 'Nothing found',
  },
  {
    name: 'invalid-payment',
    steps: [...OPEN_INVOICE, 'Record payment', fillInput('Amount', '2000'), 'Save payment'],
    expectedText: /still owed\.$/,
  },
  { name: 'invalid-job', steps: ['New job', 'Save job'], expectedText: 'Choose a customer.' },
  {
    name: 'saving',
    steps: [...FILL_CUSTOMER, enableSwitch('stallWrites'), 'Save customer'],
    expectedText: 'Save customer',
  },
  { name: 'saved', steps: [...FILL_CUSTOMER, 'Save customer'], expectedText: 'Customer saved' },
  {
    name: 'save-failed',
    steps: [...FILL_CUSTOMER, enableSwitch('failWrites'), 'Save customer'],
    expectedText: /^Could not save/,
  },
  { name: 'discard-question', steps: [...FILL_CUSTOMER, 'Back'], expectedText: 'Discard changes?' },
  {
    name: 'unsaved-work',
    steps: [
      'New quote',
      /^1\/2 /,
      (page) => page.waitForTimeout(DRAFT_SAVE_TIMEOUT_MS),
      reloadPage,
    ],
    expectedText: 'You have unsaved work',
  },
  {
    name: 'record-gone',
    steps: [
      ...OPEN_PAYMENT,
      /^INV-/,
      /^(Cash|Card|Cheque|Other|.*[Tt]ransfer) /,
      'More actions',
      'Delete payment',
      'Delete',
      (page) => page.getByText('Payment deleted').waitFor(),
      'Back',
    ],
    expectedText: 'This payment is no longer here',
  },
];
