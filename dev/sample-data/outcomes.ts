import type { Random } from './random';

/** How a job whose time has passed ended. */
export type JobOutcome =
  | 'paid'
  | 'paidWithDeposit'
  | 'paidWithRefundedDeposit'
  | 'refunded'
  | 'partial'
  | 'unpaid'
  | 'unsent'
  | 'writtenOff'
  | 'void'
  | 'uninvoiced'
  | 'cancelled';

/** Oldest first. These give every seed each status and a balance in each age bucket. */
const SCRIPTED_OUTCOMES: { dayOffset: number; outcome: JobOutcome }[] = [
  { dayOffset: -140, outcome: 'writtenOff' },
  { dayOffset: -120, outcome: 'partial' },
  { dayOffset: -100, outcome: 'paidWithRefundedDeposit' },
  { dayOffset: -92, outcome: 'unpaid' },
  { dayOffset: -75, outcome: 'void' },
  { dayOffset: -64, outcome: 'unpaid' },
  { dayOffset: -48, outcome: 'paidWithDeposit' },
  { dayOffset: -40, outcome: 'cancelled' },
  { dayOffset: -32, outcome: 'unpaid' },
  { dayOffset: -25, outcome: 'refunded' },
  { dayOffset: -18, outcome: 'partial' },
  { dayOffset: -12, outcome: 'unsent' },
  { dayOffset: -6, outcome: 'uninvoiced' },
];

const RARE_OUTCOMES: JobOutcome[] = [
  'paidWithDeposit',
  'paidWithDeposit',
  'paidWithDeposit',
  'paidWithDeposit',
  'paidWithRefundedDeposit',
  'cancelled',
  'cancelled',
  'refunded',
  'void',
  'writtenOff',
];

/** Returns a function to call once for each past residential job, in date order. */
export function createOutcomeSelector(random: Random, firstDayOffset: number) {
  const pendingOutcomes = SCRIPTED_OUTCOMES.filter(({ dayOffset }) => dayOffset >= firstDayOffset);
  let previousOutcome: JobOutcome = 'paid';

  function selectUnscriptedOutcome(dayOffset: number): JobOutcome {
    if (dayOffset < -90) return random.nextBoolean(0.08) ? random.pickItem(RARE_OUTCOMES) : 'paid';
    return dayOffset > -20 && dayOffset < 0 && random.nextBoolean(0.08) ? 'unpaid' : 'paid';
  }

  return function selectOutcome(dayOffset: number): JobOutcome {
    const [next] = pendingOutcomes;
    // A paid job follows each scripted one, so that a small document has revenue.
    if (next && next.dayOffset <= dayOffset && previousOutcome === 'paid') {
      pendingOutcomes.shift();
      previousOutcome = next.outcome;
      return next.outcome;
    }
    previousOutcome = 'paid';
    return selectUnscriptedOutcome(dayOffset);
  };
}
