import type { Scene } from './scene';
import { fillInput, OPEN_SENT_QUOTE, OPEN_SIGNED_QUOTE } from './steps';

export const QUOTE_SCENES: Scene[] = [
  { name: 'quote-new', steps: ['New quote'], expectedText: 'Save draft', isLong: true },
  { name: 'quote', steps: OPEN_SENT_QUOTE, expectedText: 'Convert to job', isDense: true },
  {
    name: 'quote-menu',
    steps: [...OPEN_SENT_QUOTE, 'More actions'],
    expectedText: 'Mark as declined',
  },
  {
    name: 'quote-signature',
    steps: [...OPEN_SENT_QUOTE, /^Get a signature/],
    expectedText: 'Accept quote',
    isDense: true,
  },
  {
    name: 'quote-signed',
    data: 'illustrated',
    steps: OPEN_SIGNED_QUOTE,
    expectedText: /^Signed by /,
  },
  {
    name: 'quote-expired',
    steps: ['Quotes', 'Expired', /Q-\d+/],
    expectedText: /^Was valid until/,
  },
  {
    name: 'quote-converted',
    steps: ['Quotes', 'Converted', /Q-\d+/],
    expectedText: 'This quote is now a job',
  },
  { name: 'line-new', steps: ['New quote', 'Add line'], expectedText: 'Save line' },
  { name: 'price-book', steps: ['Price book'], expectedText: 'Load sizes', isLong: true },
  {
    name: 'price-book-full-load',
    steps: ['Price book', /^Full load How much/],
    expectedText: 'Cubic yards',
  },
  { name: 'price-book-load-size', steps: ['Price book', /^1\/2 /], expectedText: 'Edit load size' },
  { name: 'price-book-extra', steps: ['Price book', 'Add extra'], expectedText: 'New extra' },
  {
    name: 'price-missing',
    steps: [
      'Price book',
      'Add extra',
      fillInput('Name', 'Piano'),
      'Save',
      (page) => page.getByText('Price book saved').waitFor(),
      'Back',
      'New quote',
      'Add Piano',
    ],
    expectedText: 'Set a price',
  },
];
