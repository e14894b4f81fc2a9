import type { Scene } from './scene';
import { fillInput, OPEN_CUSTOMER, OPEN_INVOICE, OPEN_JOB, OPEN_PAYMENT } from './steps';

export const MONEY_SCENES: Scene[] = [
  { name: 'invoice', steps: [...OPEN_INVOICE], expectedText: 'Record payment', isLong: true },
  {
    name: 'invoice-unpaid',
    steps: ['Invoices', /INV-.*Unpaid$/],
    expectedText: 'Record payment',
    isDense: true,
  },
  {
    name: 'invoice-paid',
    steps: [...OPEN_INVOICE, 'Record payment', 'Save payment'],
    expectedText: 'Send receipt',
  },
  { name: 'invoice-menu', steps: [...OPEN_INVOICE, 'More actions'], expectedText: 'Write off' },
  {
    name: 'invoice-edit',
    steps: [...OPEN_INVOICE, 'More actions', 'Edit invoice'],
    expectedText: 'Save invoice',
  },
  {
    name: 'invoice-new',
    steps: ['Invoices', 'New invoice'],
    expectedText: /with no invoice yet$/,
    isDense: true,
  },
  { name: 'payments', steps: [/^Revenue this month/], expectedText: 'March 2027', isDense: true },
  { name: 'payment', steps: [...OPEN_PAYMENT], expectedText: 'Applied to', isDense: true },
  { name: 'payment-new', steps: [...OPEN_INVOICE, 'Record payment'], expectedText: 'Save payment' },
  {
    name: 'payment-batch',
    steps: [...OPEN_CUSTOMER, 'Record payment'],
    expectedText: 'Save payment',
    isDense: true,
  },
  {
    name: 'refund',
    steps: [...OPEN_INVOICE, 'More actions', 'Refund'],
    expectedText: 'Save refund',
  },
  {
    name: 'deposit-excess',
    steps: [
      ...OPEN_JOB,
      'Record deposit',
      'Save deposit',
      'More actions',
      /^Charge a trip fee/,
      fillInput('Fee', '20'),
      'Charge trip fee',
      'Create invoice',
    ],
    expectedText: 'Settle the deposit',
  },
  {
    name: 'statement',
    steps: [...OPEN_CUSTOMER, 'More actions', 'Statement'],
    expectedText: 'Closing balance',
    isDense: true,
  },
  { name: 'expenses', steps: ['Expenses'], expectedText: 'March 2027', isDense: true },
  { name: 'expense-new', steps: ['Expenses', 'New expense'], expectedText: 'Save expense' },
  {
    name: 'expense-dump-run',
    steps: ['Schedule', /, Completed$/, 'Add dump run'],
    expectedText: 'Jobs on this run',
    isLong: true,
  },
  {
    name: 'reports',
    steps: ['Reports'],
    expectedText: 'Profit by truck',
    isDense: true,
    isLong: true,
  },
  { name: 'reports-year', steps: ['Reports', 'Year'], expectedText: 'Profit in 2027' },
  { name: 'reports-custom', steps: ['Reports', 'Custom'], expectedText: 'Profit for these dates' },
  {
    name: 'report-entries',
    steps: ['Reports', /^Payments received/],
    expectedText: /\d+ records?$/,
    isDense: true,
  },
  {
    name: 'receivables',
    steps: ['Reports', /^Who owes what/],
    expectedText: 'Outstanding today',
    isDense: true,
  },
];
