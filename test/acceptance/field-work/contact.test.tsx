import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createCustomer, createInvoice, createJob } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { renderWithCustomer } from '@/test/helpers/render-app';
import { countPresses, pressControl } from '@/test/helpers/screen-actions';

const readTextBody = ({ links }) => links.composedTexts[0].body;

test('the on-my-way text for the next job is 3 taps from the Dashboard', async () => {
  const { services } = await renderWithCustomer({ jobs: [createJob()] });

  const pressCount = await countPresses(async () => {
    await pressControl(/Dana Whitfield/);
    await pressControl('Text');
    await pressControl(/^On my way/);
  });

  expect(pressCount).toBe(3);
  expect(readTextBody(services)).toBe(
    'Hi Dana Whitfield, this is Haul Co. We’re on our way to 418 Alder St, Springfield. See you soon!',
  );
});

test('a booking confirmation keeps its ampersand, hash and line breaks', async () => {
  const { services } = await renderJobDetail({ address: '5 Oak & Elm #2' });

  await pressControl('Text');
  await pressControl(/^Booking confirmation/);

  expect(readTextBody(services)).toMatch(
    /\nAddress: 5 Oak & Elm #2\nReply here if anything changes\.$/,
  );
});

test('an invoiced job offers a payment reminder', async () => {
  const invoices = [createInvoice({ jobId: 'job-1' })];
  const job = { status: 'completed', invoiceId: 'invoice-1' };
  const { services } = await renderJobDetail(job, { invoices });

  await pressControl('Text');
  await pressControl(/^Payment reminder/);

  expect(readTextBody(services)).toContain('$330.00 on invoice INV-0001 is due Mar 29, 2027');
});

test('Call dials the customer', async () => {
  const { services } = await renderJobDetail();

  await pressControl('Call');

  expect(services.links.openedUrls).toEqual(['tel:5550100111']);
});

test('Directions passes the whole pickup address to the maps app', async () => {
  const { services } = await renderJobDetail({ address: '5 Oak & Elm #2' });

  await pressControl('Directions');

  expect(services.links.openedUrls).toEqual([
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=5%20Oak%20%26%20Elm%20%232',
      android: 'geo:0,0?q=5%20Oak%20%26%20Elm%20%232',
    }),
  ]);
});

test('a missing app shows an error', async () => {
  const { services } = await renderJobDetail();
  services.links.unhandledPrefixes.push('tel:');

  await pressControl('Call');

  expect(screen.getByText('There’s no phone app on this device.')).toBeOnTheScreen();
});

test('a device that cannot send texts shows an error', async () => {
  const { services } = await renderJobDetail();
  services.links.canSendTexts = false;

  await pressControl('Text');
  await pressControl('Blank message');

  expect(screen.getByText('There’s no messages app on this device.')).toBeOnTheScreen();
});

test('a missing phone number shows an error', async () => {
  await renderJobDetail({}, { customers: [createCustomer({ phone: '' })] });

  await pressControl('Text');

  expect(screen.getByText('There’s no phone number yet. Add one first.')).toBeOnTheScreen();
});

test('a missing address shows an error', async () => {
  await renderJobDetail({ address: '' });

  await pressControl('Directions');

  expect(screen.getByText('There’s no address yet. Add one first.')).toBeOnTheScreen();
});
