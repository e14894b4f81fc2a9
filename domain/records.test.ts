import { findRecord, replaceRecords } from './records';

const createRecords = (ids) => ids.map((id) => ({ id }));

describe('findRecord', () => {
  test('finds each record, both by scanning and through the index', () => {
    const ids = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
    const records = createRecords(ids);

    expect([...ids, ...ids].map((id) => findRecord(records, id).id)).toEqual([...ids, ...ids]);
  });

  test('finds a record after lookups of unknown ids', () => {
    const records = createRecords(['a']);

    const results = ['u', 'v', 'w', 'x', 'y', 'a', 'u'].map((id) => findRecord(records, id)?.id);

    expect(results.filter(Boolean)).toEqual(['a']);
  });
});

describe('replaceRecords', () => {
  test('replaces the targets and keeps the identity of the other records', () => {
    const records = createRecords(['a', 'b', 'c']);

    const nextRecords = replaceRecords(records, [records[1]], ({ id }) => ({ id, note: 'new' }));

    expect(nextRecords).toEqual([{ id: 'a' }, { id: 'b', note: 'new' }, { id: 'c' }]);
    expect(nextRecords[2]).toBe(records[2]);
  });

  test('returns the same collection without targets', () => {
    const records = createRecords(['a']);

    expect(replaceRecords(records, [], (record) => record)).toBe(records);
  });
});
