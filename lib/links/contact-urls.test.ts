import { createCallUrl, createDirectionsUrl } from './contact-urls';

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
  ['ios', 'https://maps.apple.com/?daddr=5%20Oak%20%26%20Elm%20%232%2C%20Springfield'],
  ['android', 'geo:0,0?q=5%20Oak%20%26%20Elm%20%232%2C%20Springfield'],
])('encodes a two-line address on %s', (platform, expectedUrl) => {
  expect(createDirectionsUrl('5 Oak & Elm #2\nSpringfield', platform)).toBe(expectedUrl);
});
