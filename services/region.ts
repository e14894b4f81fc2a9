export type PaperSize = 'letter' | 'a4';

export interface Region {
  /** A BCP 47 language tag. */
  locale: string;
  /** An ISO 4217 code. */
  currency: string;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  paperSize: PaperSize;
}
