import type { Scene } from './scene';

export const TAB_SCENES: Scene[] = [
  { name: 'dashboard', steps: [], expectedText: 'Up next', isDense: true, isLong: true },
  {
    name: 'side-menu',
    data: 'illustrated',
    steps: ['Open menu'],
    expectedText: 'Your data stays on this phone',
  },
  { name: 'alerts', steps: [/^Needs attention/], expectedText: /^Time to back up/, isDense: true },
  {
    name: 'alerts-overdue',
    steps: [/^Needs attention/, /invoices? overdue/],
    expectedText: 'Overdue invoices',
  },
  { name: 'schedule', steps: ['Schedule'], expectedText: 'All trucks', isDense: true },
  {
    name: 'schedule-day-list',
    steps: ['Schedule', 'Show list'],
    expectedText: /^Today · /,
    isDense: true,
  },
  { name: 'schedule-week', steps: ['Schedule', 'Week'], expectedText: /^Today · / },
  { name: 'schedule-truck-sheet', steps: ['Schedule', 'Truck, All trucks'], expectedText: 'Truck' },
  { name: 'schedule-date-sheet', steps: ['Schedule', /^Go to date/], expectedText: 'Go to date' },
  {
    name: 'schedule-run-sheet-menu',
    steps: ['Schedule', 'Share run sheet', /^Truck 1/],
    expectedText: 'Share as PDF',
  },
  { name: 'quotes', steps: ['Quotes'], expectedText: /waiting for an answer$/, isDense: true },
  { name: 'invoices', steps: ['Invoices'], expectedText: /^Outstanding on/, isDense: true },
  { name: 'invoices-paid', steps: ['Invoices', 'Paid'], expectedText: /^Paid on/ },
  { name: 'customers', steps: ['Customers'], expectedText: 'Active', isDense: true },
];
