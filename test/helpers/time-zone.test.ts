import { setTimeZone } from './time-zone';

test.each([
  ['America/Los_Angeles', '2027-03-23T15:00:00.000Z'],
  ['Pacific/Auckland', '2027-03-22T19:00:00.000Z'],
])('interprets local time in %s', (timeZone, expectedInstant) => {
  setTimeZone(timeZone);

  expect(new Date(2027, 2, 23, 8).toISOString()).toBe(expectedInstant);
});
