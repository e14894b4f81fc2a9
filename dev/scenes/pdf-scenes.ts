import type { Scene } from './scene';
import { OPEN_CUSTOMER, OPEN_INVOICE, OPEN_PAYMENT, OPEN_SIGNED_QUOTE } from './steps';

/** Each ends on the preview of one kind of PDF. */
export const PDF_SCENES: Scene[] = [
  {
    name: 'preview-quote',
    data: 'illustrated',
    steps: [...OPEN_SIGNED_QUOTE, 'More actions', 'Preview PDF'],
    expectedText: 'Quote preview',
  },
  {
    name: 'preview-invoice',
    data: 'illustrated',
    steps: [...OPEN_INVOICE, 'More actions', 'Preview PDF'],
    expectedText: 'Invoice preview',
  },
  {
    name: 'preview-invoice-paid',
    data: 'illustrated',
    steps: ['Schedule', /, Completed$/, 'View invoice', 'More actions', 'Preview PDF'],
    expectedText: 'Invoice preview',
  },
  {
    name: 'preview-receipt',
    data: 'illustrated',
    steps: [...OPEN_PAYMENT, 'More actions', 'Preview receipt'],
    expectedText: 'Receipt preview',
  },
  {
    name: 'preview-statement',
    data: 'illustrated',
    steps: [...OPEN_CUSTOMER, 'More actions', 'Statement', 'Preview'],
    expectedText: 'Statement preview',
  },
  {
    name: 'preview-run-sheet',
    data: 'illustrated',
    steps: ['Schedule', 'Share run sheet', /^Truck 1/, 'Preview PDF'],
    expectedText: 'Run sheet preview',
  },
];
