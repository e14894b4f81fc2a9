import { groupBy } from '@/domain/aggregation';
import { getDatePart } from '@/domain/dates';
import { createEvenShares } from '@/domain/expenses/shares';
import type { Expense } from '@/domain/schemas/expense';
import type { Job } from '@/domain/schemas/job';

import type { SampleContext } from './context';
import { FACILITY_NAMES } from './names';

/** Each recurs after a number of completed jobs, so that costs scale with the work. */
const RECURRING_EXPENSES = [
  { jobInterval: 7, category: 'fuel', note: 'Diesel', typicalAmount: 11000, hasTruck: true },
  { jobInterval: 13, category: 'labor', note: 'Crew pay', typicalAmount: 70000, hasTruck: true },
  { jobInterval: 41, category: 'repairs', note: 'Brakes', typicalAmount: 32000, hasTruck: true },
  { jobInterval: 23, category: 'other', note: 'Gloves', typicalAmount: 6000, hasTruck: false },
] as const;

function createDisposalDetails(
  { random }: SampleContext,
  jobs: Job[],
): Pick<Expense, 'amount' | 'disposal'> {
  const weight = jobs.length * random.nextInteger(60, 140) * 10;
  const amount = 2500 + weight * 4;
  const jobIds = jobs.map(({ id }) => id);
  return {
    amount,
    disposal: {
      facility: random.pickItem(FACILITY_NAMES),
      weight,
      weightUnit: 'lb',
      shares: createEvenShares(amount, jobIds),
      includesItemFees: random.nextBoolean(0.7),
    },
  };
}

export function addExpenses(context: SampleContext): void {
  const { document, random } = context;
  const completedJobs = document.jobs.filter(({ status }) => status === 'completed');
  const jobsByTruckDay = groupBy(
    completedJobs,
    (job) => `${getDatePart(job.start)} ${job.truckId}`,
  );

  function addExpense(job: Job, fields: Pick<Expense, 'category' | 'amount'> & Partial<Expense>) {
    document.expenses.push({
      id: random.createId(),
      date: getDatePart(job.start),
      truckId: job.truckId,
      note: '',
      receiptUri: null,
      disposal: null,
      ...fields,
    });
  }

  completedJobs.forEach((job, jobIndex) => {
    // Counting from the latest job puts one expense of each category in the last few days.
    const laterJobCount = completedJobs.length - 1 - jobIndex;
    RECURRING_EXPENSES.forEach(
      ({ jobInterval, category, note, typicalAmount, hasTruck }, index) => {
        if (laterJobCount % jobInterval !== index) return;
        const amount = random.nextInteger(typicalAmount * 0.8, typicalAmount * 1.2);
        addExpense(job, { category, amount, note, truckId: hasTruck ? job.truckId : null });
      },
    );

    const truckDayJobs = jobsByTruckDay.get(`${getDatePart(job.start)} ${job.truckId}`) ?? [];
    if (job === truckDayJobs.at(-1) && (laterJobCount === 1 || random.nextBoolean(0.35))) {
      addExpense(job, { category: 'disposal', ...createDisposalDetails(context, truckDayJobs) });
    }
  });
}
