import type { Scene } from './scene';
import { OPEN_CUSTOMER, OPEN_JOB } from './steps';

export const JOB_SCENES: Scene[] = [
  { name: 'job', steps: OPEN_JOB, expectedText: 'Start job', isDense: true, isLong: true },
  {
    name: 'job-completed',
    data: 'illustrated',
    steps: ['Schedule', /, Completed$/],
    expectedText: 'Time on site',
    isLong: true,
  },
  { name: 'job-menu', steps: [...OPEN_JOB, 'More actions'], expectedText: 'Cancel job' },
  { name: 'job-text-sheet', steps: [...OPEN_JOB, 'Text'], expectedText: 'Send a text' },
  {
    name: 'job-photo-sheet',
    steps: [...OPEN_JOB, 'Add before photo'],
    expectedText: 'Take a photo',
  },
  {
    name: 'job-photo',
    data: 'illustrated',
    steps: ['Schedule', /, Completed$/, 'Before photo 1'],
    expectedText: /^Photo 1 of/,
  },
  { name: 'job-new', steps: ['New job'], expectedText: 'Save job', isLong: true },
  {
    name: 'job-edit',
    steps: [...OPEN_JOB, 'More actions', 'Edit or reschedule'],
    expectedText: 'Save job',
    isDense: true,
  },
  {
    name: 'job-double-booked',
    steps: [...OPEN_JOB, 'More actions', 'Edit or reschedule', 'Truck 2'],
    expectedText: /already booked$/,
  },
  { name: 'job-price', steps: [...OPEN_JOB, /^(Edit|Set) price$/], expectedText: 'Job price' },
  {
    name: 'job-trip-fee',
    steps: [...OPEN_JOB, 'More actions', /^Charge a trip fee/],
    expectedText: 'Charge trip fee',
  },
  {
    name: 'job-cancelled',
    steps: [
      ...OPEN_JOB,
      'More actions',
      'Cancel job',
      (page) => page.getByRole('alertdialog').getByText('Cancel job').click(),
    ],
    expectedText: 'Put back on schedule',
  },
  { name: 'customer', steps: OPEN_CUSTOMER, expectedText: 'Paid to date', isDense: true },
  { name: 'customer-menu', steps: [...OPEN_CUSTOMER, 'More actions'], expectedText: 'Statement' },
  { name: 'customer-new', steps: ['Customers', 'New customer'], expectedText: 'Save customer' },
  {
    name: 'customer-picker',
    steps: ['New job', 'Customer, Choose a customer'],
    expectedText: 'Choose customer',
  },
  {
    name: 'items',
    data: 'illustrated',
    steps: ['Items'],
    expectedText: 'Disposal fees',
    isDense: true,
  },
  {
    name: 'item',
    data: 'illustrated',
    steps: ['Items', /.Resale$/],
    expectedText: 'Hauled from',
    isDense: true,
  },
  { name: 'item-new', steps: [...OPEN_JOB, 'Add item'], expectedText: 'New item' },
  { name: 'item-job-picker', steps: ['Items', 'New item'], expectedText: 'Choose a job' },
  { name: 'item-sale', steps: ['Items', /.Resale$/, 'Mark as sold'], expectedText: 'Item sale' },
  { name: 'crew', steps: ['Team & Trucks'], expectedText: 'Marcus Hill' },
  { name: 'crew-member', steps: ['Team & Trucks', /^Marcus Hill/], expectedText: 'Upcoming jobs' },
  {
    name: 'crew-member-new',
    steps: ['Team & Trucks', 'New crew member'],
    expectedText: 'Save crew member',
  },
  {
    name: 'trucks',
    steps: ['Team & Trucks', 'Trucks'],
    expectedText: 'Renewal due',
    isDense: true,
  },
  {
    name: 'truck',
    steps: ['Team & Trucks', 'Trucks', /^Truck 1/],
    expectedText: 'Upcoming jobs',
    isDense: true,
  },
  {
    name: 'truck-edit',
    steps: ['Team & Trucks', 'Trucks', /^Truck 1/, 'Edit truck'],
    expectedText: 'Save truck',
  },
];
