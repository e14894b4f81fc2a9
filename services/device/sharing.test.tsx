import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Linking } from 'react-native';

import { links } from './links';
import { pdfPrinter } from './pdf-printer';
import { shareSheet } from './share-sheet';

jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-sms');

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
])('prints %s at %d by %d points with margins', async (paperSize, width, height) => {
  printToFileAsync.mockResolvedValue({
    uri: 'file:///a.pdf',
    numberOfPages: 1,
    base64: 'JVBERg==',
  });

  expect(await pdfPrinter.printHtml('<p>', { paperSize })).toBe('JVBERg==');
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      width,
      height,
      base64: true,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
    }),
  );
});

test('deletes the file that expo-print wrote', async () => {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: file.uri, numberOfPages: 1, base64: 'JVBERg==' });

  await pdfPrinter.printHtml('<p>', { paperSize: 'letter' });

  expect(file.exists).toBe(false);
});

test('shares a cache file with its type for both platforms', async () => {
  await shareSheet.shareFile('Q-0001.pdf', { mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/shared/Q-0001.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Q-0001.pdf',
  });
});

test('reports whether an app handled a URL', async () => {
  jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No Activity found'));

  expect([await links.openUrl('tel:555'), await links.openUrl('geo:0,0')]).toEqual([true, false]);
});

test('passes the body of a text to the message editor unencoded', async () => {
  isAvailableAsync.mockResolvedValue(true);
  sendSMSAsync.mockResolvedValue({ result: 'cancelled' });

  expect(await links.composeText('555', 'Oak & Elm #2\n50% + tax')).toBe(true);
  expect(sendSMSAsync).toHaveBeenCalledWith('555', 'Oak & Elm #2\n50% + tax');
});

test('reports a device that cannot send texts', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await links.composeText('555', 'Hi')).toBe(false);
});
