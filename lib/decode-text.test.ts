import { decodeText } from './decode-text';

test.each([
  ['UTF-8', Buffer.from('Élodie €', 'utf8')],
  ['UTF-8 with a byte order mark', Buffer.from('\ufeffÉlodie €', 'utf8')],
  ['UTF-16LE', Buffer.from('\ufeffÉlodie €', 'utf16le')],
  ['UTF-16BE', Buffer.from('\ufeffÉlodie €', 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Élodie \x80', 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toBe('Élodie €');
});
