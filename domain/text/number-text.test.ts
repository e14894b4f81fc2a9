import { parseDecimalText } from './number-text';

test.each([
  ['1,5', { value: 1.5 }],
  ['1,125', { value: 1.125 }],
  [' 2 ', { value: 2 }],
  ['١٫٥', { value: 1.5 }],
  ['.5', { value: 0.5 }],
  ['1.2345', { problem: 'tooManyDecimals' }],
  ['1,000.5', { problem: 'notANumber' }],
  ['two', { problem: 'notANumber' }],
  ['-1', { problem: 'negative' }],
])('parses the quantity %j to %j', (text, expectedResult) => {
  expect(parseDecimalText(text, 3)).toEqual(expectedResult);
});
