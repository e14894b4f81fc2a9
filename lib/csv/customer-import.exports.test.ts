import { readCustomerCsv } from '@/test/helpers/customer-csv';

import { parseCustomerCsv } from './customer-import';

/** Each customer is [name, phone, email, address, notes]. */
const EXPECTED_CUSTOMERS = {
  'jobber.csv': [
    [
      'Dana Whitfield',
      '555-010-0111',
      'dana@example.com',
      '418 Alder St, Springfield, MA 01103',
      'Other phone: 555-010-0112\nOther email: dw@example.org',
    ],
    [
      'Pinecrest Properties',
      '555-010-0177',
      'ap@example.com',
      '90 Harbor Rd, Springfield',
      'Other address: 14 Canal St, Springfield',
    ],
  ],
  'housecall-pro.csv': [
    [
      'Ray Okafor',
      '(555) 010-0123',
      'ray@example.com',
      '66 Linden Way, Apt 2, Hackensack, NJ 07601',
      'Dog in yard,\nring first',
    ],
    ['Mina Ito', '(555) 010-0134', '', '', ''],
  ],
  'workiz.csv': [
    [
      'Nora Quinn',
      '5550100181',
      'nora@example.com',
      '8 Elm St, 3B, Springfield, MA 01104',
      'Other phone: 5550100182',
    ],
  ],
  'quickbooks-contact-list.csv': [
    [
      'Elena Marsh',
      '(555) 010-0145',
      'elena@example.com',
      '7 Mill Ct, Springfield MA 01103',
      'Other phone: (555) 010-0146',
    ],
    [
      'Northside Storage',
      '',
      'office@example.org',
      '5 Quarry Rd, Springfield MA 01104',
      'Contact: Lee Brandt',
    ],
  ],
  'square.csv': [
    [
      'Sam Duarte',
      '+15550100171',
      'sam@example.com',
      '12 Springfield Rd, Unit 4, Springfield, MA 01103',
      'Pays by card\nCompany: Duarte Tile',
    ],
  ],
  'google-contacts.csv': [
    [
      'Élodie Núñez',
      '555-010-0142',
      'elodie@example.com',
      '301 Vine Ave, Springfield, MA 01103',
      'Other phone: 555-010-0143\nOther email: en@example.org',
    ],
    ['Harbor Realty', '555-010-0150', '', '', ''],
  ],
  'google-contacts-legacy.csv': [
    [
      'Owen Park',
      '555-010-0196',
      'owen@example.com',
      '9 Lake Dr, Apt 1, Springfield, MA 01106',
      '',
    ],
  ],
  'outlook.csv': [
    [
      'Priya Nair',
      '555-010-0192',
      'priya@example.com',
      '40 Cedar Ct, Springfield, MA 01105',
      'Other email: pn@example.org',
    ],
  ],
  'excel-semicolons-windows-1252.csv': [
    ['Jürgen Müller', '555 010 0161', 'jm@example.com', '12 Birch Ln, Springfield', ''],
    ['Renée O’Brien', '555.010.0162', '', '', 'Side gate; code 4417'],
  ],
};

test.each(Object.keys(EXPECTED_CUSTOMERS))('reads the customers of %s', async (fileName) => {
  const { customers } = await parseCustomerCsv(readCustomerCsv(fileName));

  expect(customers.map(Object.values)).toEqual(EXPECTED_CUSTOMERS[fileName]);
});
