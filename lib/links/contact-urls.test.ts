import { createCallUrl, createDirectionsUrl, createTextUrl } from './contact-urls';

test.each([
  ['(555) 010-0111', 'tel:5550100111'],
  ['+44 20 7946 0018', 'tel:+442079460018'],
  ['555-010-0111 ext. 12', 'tel:5550100111'],
  ['Cell: 555.010.0111 / 555.010.0112', 'tel:5550100111'],
  ['030/901820', 'tel:030901820'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(createCallUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['ios', 'sms:5550100111&body=Oak%20%26%20Elm%20%232%0A50%25%20%2B%20tax%3F'],
  ['android', 'sms:5550100111?body=Oak%20%2526%20Elm%20%232%0A50%2525%20%252B%20tax%3F'],
])('encodes reserved characters and line breaks of a text on %s', (platform, expectedUrl) => {
  expect(createTextUrl('555-010-0111', 'Oak & Elm #2\n50% + tax?', platform)).toBe(expectedUrl);
});

test('omits the body of a blank text', () => {
  expect(createTextUrl('555-010-0111', '', 'ios')).toBe('sms:5550100111');
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=5%20Oak%20%26%20Elm%20%232%2C%20Springfield'],
  ['android', 'geo:0,0?q=5%20Oak%20%26%20Elm%20%232%2C%20Springfield'],
])('encodes a two-line address on %s', (platform, expectedUrl) => {
  expect(createDirectionsUrl('5 Oak & Elm #2\nSpringfield', platform)).toBe(expectedUrl);
});
