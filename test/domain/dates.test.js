import { runInThisContext } from 'node:vm';
import {
  getDayDifference,
  getMonthRange,
  getRangeEndingOn,
  getWeekday,
  listDates,
  shiftDate,
  shiftMonth,
} from '../../src/domain/dates';

describe.each([
  ['a year boundary', '2026-12-31', '2027-01-01', '2027-01-02'],
  ['the end of February', '2027-02-27', '2027-02-28', '2027-03-01'],
  ['a leap day', '2028-02-28', '2028-02-29', '2028-03-01'],
  ['a 23-hour day in Berlin', '2026-03-28', '2026-03-29', '2026-03-30'],
  ['a 25-hour day in Berlin', '2026-10-24', '2026-10-25', '2026-10-26'],
  ['a skipped midnight in Santiago', '2026-09-05', '2026-09-06', '2026-09-07'],
])('across %s', (_name, firstDate, middleDate, lastDate) => {
  test('shiftDate adds calendar days', () => {
    expect(shiftDate(firstDate, 2)).toBe(lastDate);
  });

  test('shiftDate subtracts calendar days', () => {
    expect(shiftDate(lastDate, -1)).toBe(middleDate);
  });

  test('getDayDifference counts calendar days', () => {
    expect(getDayDifference(lastDate, firstDate)).toBe(2);
  });

  test('listDates lists each date once', () => {
    expect(listDates(firstDate, lastDate)).toEqual([
      firstDate,
      middleDate,
      lastDate,
    ]);
  });
});

test('listDates is empty when endDate precedes startDate', () => {
  expect(listDates('2027-01-08', '2027-01-05')).toEqual([]);
});

test('getWeekday returns 0 for Sunday to 6 for Saturday', () => {
  const dates = listDates('2027-01-03', '2027-01-09');

  expect(dates.map(getWeekday)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test.each([
  ['2027-01-15', -1, '2026-12-15'],
  ['2027-01-31', 1, '2027-02-28'],
])('shiftMonth(%s, %i) returns %s', (date, monthCount, expectedDate) => {
  expect(shiftMonth(date, monthCount)).toBe(expectedDate);
});

test.each([
  ['2027-02-10', '2027-02-01', '2027-02-28'],
  ['2028-02-01', '2028-02-01', '2028-02-29'],
  ['2026-12-31', '2026-12-01', '2026-12-31'],
])('getMonthRange(%s) runs from %s to %s', (date, startDate, endDate) => {
  expect(getMonthRange(date)).toEqual({ startDate, endDate });
});

test('getRangeEndingOn counts endDate as one of the days', () => {
  expect(getRangeEndingOn('2027-01-03', 7)).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

describe.each([
  ['America/Los_Angeles', 'Asia/Tokyo', '2027-06-11'],
  ['Asia/Tokyo', 'America/New_York', '2027-06-18'],
])('when the process moves from %s to %s', (firstZone, secondZone, date) => {
  // Jest copies `process.env`, and only the original's TZ affects `Date`.
  const { env } = runInThisContext('process');
  const originalZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  afterEach(() => {
    env.TZ = originalZone;
  });

  test.each([
    ['getWeekday', () => getWeekday(date)],
    ['shiftDate', () => shiftDate(date, -1)],
  ])('%s returns the same result', (_name, getResult) => {
    env.TZ = firstZone;
    const expectedResult = getResult();

    env.TZ = secondZone;

    expect(getResult()).toBe(expectedResult);
  });
});
