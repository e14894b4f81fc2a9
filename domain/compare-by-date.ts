import { compareStrings } from './records';

/** Orders the oldest first. */
export function compareByDate(left: { date: string }, right: { date: string }): number {
  return compareStrings(left.date, right.date);
}
