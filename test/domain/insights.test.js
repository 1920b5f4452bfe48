import {
  calculateAverage,
  calculateCompletion,
  getDayMark,
} from '../../src/domain/insights';

const createDay = (status, count = 0, fields = {}) => ({
  status,
  count,
  kind: 'count',
  unit: 'pages',
  exceptionReason: null,
  ...fields,
});

describe('calculateCompletion', () => {
  test('divides done days by scheduled days and rounds to a whole percent', () => {
    const days = [createDay('done'), createDay('done'), createDay('missed')];

    expect(calculateCompletion(days)).toEqual({
      doneCount: 2,
      scheduledCount: 3,
      percent: 67,
    });
  });

  test('leaves out a completion on a day off', () => {
    const days = [createDay('done', 1, { exceptionReason: 'sick' })];

    expect(calculateCompletion(days).percent).toBeNull();
  });

  test('counts a pending day as scheduled', () => {
    const days = [createDay('done'), createDay('pending')];

    expect(calculateCompletion(days).percent).toBe(50);
  });

  test('is 0 percent when every scheduled day was missed', () => {
    expect(calculateCompletion([createDay('missed')]).percent).toBe(0);
  });

  test('has no percent for rest days and days before the habit', () => {
    expect(calculateCompletion([null, createDay('unscheduled')])).toEqual({
      doneCount: 0,
      scheduledCount: 0,
      percent: null,
    });
  });
});

describe('calculateAverage', () => {
  test.each([
    ['counts a day without an entry as 0', createDay('missed'), 3],
    ['counts a past day below its target', createDay('missed', 3), 4.5],
    ['leaves out a pending day', createDay('pending', 1), 6],
    ['leaves out a rest day', createDay('unscheduled'), 6],
    ['leaves out a day before the habit', null, 6],
    ['leaves out a yes/no day', createDay('done', 1, { kind: 'check' }), 6],
    ['leaves out an earlier unit', createDay('done', 30, { unit: 'times' }), 6],
  ])('%s', (_description, otherDay, expectedValue) => {
    expect(calculateAverage([otherDay, createDay('done', 6)])).toEqual({
      value: expectedValue,
      unit: 'pages',
    });
  });

  test('is null until a scheduled day is done or past', () => {
    expect(calculateAverage([null, createDay('pending', 2)])).toBeNull();
  });
});

test.each([
  ['done', 5, null, 'done'],
  ['missed', 0, null, 'missed'],
  ['missed', 2, null, 'partial'],
  ['pending', 0, null, 'pending'],
  ['pending', 2, null, 'partial'],
  ['unscheduled', 0, null, 'rest'],
  ['unscheduled', 0, 'sick', 'dayOff'],
])(
  'getDayMark maps status %s, count %i and exception %s to %s',
  (status, count, exceptionReason, expectedMark) => {
    expect(getDayMark({ status, count, exceptionReason })).toBe(expectedMark);
  },
);
