import { createJob, createLineItem } from '@/test/helpers/factories';

import { getChangedFields, mergeChanges } from './record-changes';

const job = createJob();

test('getChangedFields omits a field whose value is an equal copy', () => {
  expect(getChangedFields(job, { lines: [createLineItem()], notes: 'Side gate' })).toEqual({
    notes: 'Side gate',
  });
});

test('mergeChanges returns the same record when no value differs', () => {
  expect(mergeChanges(job, { lines: [createLineItem()], notes: '' })).toBe(job);
});

test('mergeChanges keeps the fields that are not given', () => {
  expect(mergeChanges(job, { notes: 'Side gate' })).toEqual(createJob({ notes: 'Side gate' }));
});
