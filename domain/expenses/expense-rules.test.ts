import {
  createDocument,
  createExpense,
  createHaulItem,
  createJob,
  createTruck,
} from '@/test/helpers/factories';

import { expenseInputSchema, getNewExpenseInput, toExpenseInput } from './expense-input';
import { deleteExpense, saveExpense } from './expense-rules';

function createCompletedJob(id, time, overrides = {}) {
  return createJob({
    id,
    start: `2027-03-23T${time}`,
    truckId: 'truck-1',
    status: 'completed',
    ...overrides,
  });
}

const DOCUMENT = createDocument({
  trucks: [createTruck()],
  jobs: [
    createCompletedJob('job-2', '10:00'),
    createCompletedJob('job-1', '08:00'),
    createCompletedJob('job-3', '12:00', { status: 'in_progress' }),
    createCompletedJob('scheduled', '15:00', { status: 'scheduled' }),
    createCompletedJob('cancelled', '09:00', { status: 'cancelled' }),
    createCompletedJob('other-truck', '09:00', { truckId: 'truck-2' }),
    createCompletedJob('other-day', '09:00', { start: '2027-03-22T09:00' }),
  ],
});

function createInput(overrides = {}, document = DOCUMENT) {
  const newInput = getNewExpenseInput(document, { id: 'expense-1', today: '2027-03-23' });
  return { ...newInput, amount: 10000, ...overrides };
}

function saveShares(overrides, document = DOCUMENT) {
  return saveExpense(document, createInput(overrides)).expenses.at(-1).disposal.shares;
}

describe('saveExpense', () => {
  test('splits the amount over the truck’s started jobs of the day, remainder first', () => {
    expect(saveShares()).toEqual([
      { jobId: 'job-1', amount: 3334 },
      { jobId: 'job-2', amount: 3333 },
      { jobId: 'job-3', amount: 3333 },
    ]);
  });

  test('does not suggest a job that an earlier disposal expense carried', () => {
    const document = saveExpense(
      DOCUMENT,
      createInput({ id: 'earlier', jobIds: ['job-1', 'job-2'] }),
    );

    expect(saveShares({}, document)).toEqual([{ jobId: 'job-3', amount: 10000 }]);
  });

  test('suggests no job without a truck', () => {
    expect(saveShares({ truckId: null })).toEqual([]);
  });

  test('stores adjusted shares', () => {
    expect(saveShares({ jobIds: ['job-1', 'job-2'], shareAmounts: [10000, 0] })).toEqual([
      { jobId: 'job-1', amount: 10000 },
      { jobId: 'job-2', amount: 0 },
    ]);
  });

  test('rejects adjusted shares that differ from the amount by one cent', () => {
    expect(() => saveShares({ jobIds: ['job-1', 'job-2'], shareAmounts: [7000, 2999] })).toThrow(
      'shareSum (9999) differs from amount (10000)',
    );
  });

  test.each([
    ['includes the item fees that the jobs have', 2000, true],
    ['does not include item fees that are logged later', null, false],
  ])('by default %s', (_description, disposalFee, expectedValue) => {
    const document = { ...DOCUMENT, haulItems: [createHaulItem({ disposalFee })] };

    const [{ disposal }] = saveExpense(document, createInput()).expenses;

    expect(disposal.includesItemFees).toBe(expectedValue);
  });

  test('rejects an unknown job', () => {
    expect(() => saveShares({ jobIds: ['missing'] })).toThrow('no record has id missing');
  });

  test('stores no disposal details for another category', () => {
    expect(
      saveExpense(DOCUMENT, createInput({ category: 'fuel' })).expenses[0].disposal,
    ).toBeNull();
  });

  test('stores one expense for a repeated id', () => {
    expect(saveExpense(saveExpense(DOCUMENT, createInput()), createInput()).expenses).toHaveLength(
      1,
    );
  });
});

describe('deleteExpense', () => {
  test('removes the expense', () => {
    expect(
      deleteExpense(createDocument({ expenses: [createExpense()] }), 'expense-1').expenses,
    ).toEqual([]);
  });

  test('returns the same document for an id that is already deleted', () => {
    expect(deleteExpense(DOCUMENT, 'expense-1')).toBe(DOCUMENT);
  });
});

describe('expense input', () => {
  test('repeats the facility and unit of the last disposal expense', () => {
    const document = saveExpense(
      DOCUMENT,
      createInput({ facility: 'Eastside', weightUnit: 'ton' }),
    );

    expect(createInput({}, document)).toMatchObject({ facility: 'Eastside', weightUnit: 'ton' });
  });

  test.each([
    ['an even split', [], []],
    ['an adjusted split', [7000, 3000], [7000, 3000]],
  ])('reopens %s as it was saved', (_description, shareAmounts, expectedShareAmounts) => {
    const document = saveExpense(
      DOCUMENT,
      createInput({ jobIds: ['job-1', 'job-2'], shareAmounts }),
    );

    expect(toExpenseInput(document, document.expenses[0]).shareAmounts).toEqual(
      expectedShareAmounts,
    );
  });

  test('ignores an invalid weight once the category hides it', () => {
    expect(
      expenseInputSchema.safeParse(createInput({ category: 'fuel', weight: NaN })).success,
    ).toBe(true);
  });
});
