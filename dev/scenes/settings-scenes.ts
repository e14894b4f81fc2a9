import type { Scene } from './scene';
import { enableSwitch, pickFile, pickSharedFile } from './steps';

const CUSTOMER_CSV = `Name,Phone,Email,Address
Nora Quill,(555) 030-0101,nora@example.com,"18 Fern St, Springfield"
Otis Crane,(555) 030-0102,,"4 Slate Rd, Fairview"
,(555) 030-0103,,`;

const OPEN_BACKUP = ['Settings', /^Backup/];
const OPEN_CSV_IMPORT = ['Settings', /^Import customers/];
const OPEN_CSV_PREVIEW = [
  ...OPEN_CSV_IMPORT,
  pickFile('Choose CSV file', 'customers.csv', CUSTOMER_CSV),
];

export const SETTINGS_SCENES: Scene[] = [
  { name: 'setup', data: 'empty', steps: [], expectedText: 'Set up your business' },
  {
    name: 'settings',
    data: 'illustrated',
    steps: ['Settings'],
    expectedText: 'Your business',
    isLong: true,
  },
  {
    name: 'settings-profile',
    data: 'illustrated',
    steps: ['Settings', /Business profile/],
    expectedText: 'Change logo',
  },
  {
    name: 'settings-billing',
    steps: ['Settings', /^Quotes & invoices/],
    expectedText: 'How to pay',
  },
  {
    name: 'settings-numbering',
    steps: ['Settings', /^Numbering/],
    expectedText: 'Next invoice number',
  },
  {
    name: 'settings-reminders',
    steps: ['Settings', /^Reminders/],
    expectedText: 'Pickup reminder',
  },
  { name: 'about', steps: ['Settings', /^About/], expectedText: 'What stays on this phone' },
  {
    name: 'csv-export',
    steps: ['Settings', /^Export spreadsheets/],
    expectedText: 'Save all to a folder',
  },
  { name: 'csv-import', steps: OPEN_CSV_IMPORT, expectedText: 'How it works' },
  { name: 'csv-import-preview', steps: OPEN_CSV_PREVIEW, expectedText: 'Import 2 customers' },
  {
    name: 'csv-import-columns',
    steps: [...OPEN_CSV_PREVIEW, 'Match columns'],
    expectedText: 'Show preview',
  },
  {
    name: 'csv-import-done',
    steps: [...OPEN_CSV_PREVIEW, 'Import 2 customers'],
    expectedText: '2 customers added',
  },
  { name: 'backup', steps: OPEN_BACKUP, expectedText: 'No backup yet' },
  {
    name: 'backup-files',
    data: 'largePhotos',
    steps: OPEN_BACKUP,
    expectedText: 'Backup files',
  },
  {
    name: 'backup-progress',
    steps: [...OPEN_BACKUP, enableSwitch('stallWrites'), 'Export backup'],
    expectedText: /^Keep Clearload open/,
  },
  {
    name: 'backup-import',
    steps: [...OPEN_BACKUP, /^Import a backup/],
    expectedText: 'Bring back your data',
  },
  {
    name: 'backup-import-preview',
    steps: [
      ...OPEN_BACKUP,
      'Export backup',
      'Done',
      /^Import a backup/,
      pickSharedFile('Choose backup files'),
    ],
    expectedText: 'Replace all data',
  },
  {
    name: 'backup-import-invalid',
    steps: [
      ...OPEN_BACKUP,
      /^Import a backup/,
      pickFile('Choose backup files', 'notes.txt', 'Notes'),
    ],
    expectedText: 'Backup file not recognised',
  },
  { name: 'recovery', data: 'damaged', steps: [], expectedText: 'Use the daily copy' },
];
