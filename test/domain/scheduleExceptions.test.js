import { listDates } from '../../src/domain/dates';
import {
  canDeleteException,
  canStopException,
  coversDate,
  getUpcomingRange,
  isStoppedOn,
} from '../../src/domain/scheduleExceptions';
import { validateScheduleException } from '../../src/domain/validation';

/** By default, the weekend of 2 and 3 January 2027. */
const createException = fields => ({
  childId: null,
  reason: 'away',
  startDate: '2027-01-02',
  endDate: '2027-01-03',
  repeatWeeks: 0,
  stopDate: null,
  ...fields,
});

const listCoveredJanuaryDays = exception =>
  listDates('2027-01-01', '2027-01-31')
    .filter(date => coversDate(exception, date))
    .map(date => Number(date.slice(-2)));

test.each([
  [0, '2027-01-10', '2027-01-02', '2027-01-03'],
  [2, '2027-01-01', '2027-01-02', '2027-01-03'],
  [2, '2027-01-04', '2027-01-16', '2027-01-17'],
  [2, '2027-01-17', '2027-01-16', '2027-01-17'],
  [1, '2027-01-18', '2027-01-23', '2027-01-24'],
])(
  'getUpcomingRange with repeatWeeks %i on %s is %s to %s',
  (repeatWeeks, today, startDate, endDate) => {
    expect(getUpcomingRange(createException({ repeatWeeks }), today)).toEqual({
      startDate,
      endDate,
    });
  },
);

describe('coversDate', () => {
  test.each([
    [0, [2, 3]],
    [1, [2, 3, 9, 10, 16, 17, 23, 24, 30, 31]],
    [2, [2, 3, 16, 17, 30, 31]],
  ])('with repeatWeeks %i covers the days %j', (repeatWeeks, expected) => {
    const exception = createException({ repeatWeeks });

    expect(listCoveredJanuaryDays(exception)).toEqual(expected);
  });

  test('does not repeat before startDate', () => {
    expect(coversDate(createException({ repeatWeeks: 1 }), '2026-12-26')).toBe(
      false,
    );
  });

  test('covers the days before stopDate only', () => {
    const exception = createException({
      repeatWeeks: 2,
      stopDate: '2027-01-17',
    });

    expect(listCoveredJanuaryDays(exception)).toEqual([2, 3, 16]);
  });

  test('keeps its weekdays after a leap day and daylight saving changes', () => {
    const exception = createException({ repeatWeeks: 2 });

    const coveredDates = listDates('2028-06-26', '2028-07-09').filter(date =>
      coversDate(exception, date),
    );

    expect(coveredDates).toEqual(['2028-07-01', '2028-07-02']);
  });
});

test.each([
  [true, 'inside', '2027-01-17'],
  [false, 'outside', '2027-01-18'],
])(
  'isStoppedOn is %s for a stopDate %s an occurrence',
  (expected, _position, stopDate) => {
    const exception = createException({ repeatWeeks: 2, stopDate });

    expect(isStoppedOn(exception, stopDate)).toBe(expected);
  },
);

test.each([
  [false, 'before the first day', {}, '2027-01-01'],
  [true, 'on the last day', {}, '2027-01-03'],
  [false, 'after the last day', {}, '2027-01-04'],
  [true, 'between occurrences', { repeatWeeks: 2 }, '2027-06-01'],
  [false, 'once stopped', { stopDate: '2027-01-03' }, '2027-01-03'],
])('canStopException is %s %s', (expected, _description, fields, today) => {
  expect(canStopException(createException(fields), today)).toBe(expected);
});

test.each([
  [true, 'before', '2027-01-01'],
  [true, '14 days after', '2027-01-16'],
  [false, '15 days after', '2027-01-17'],
])('canDeleteException is %s %s startDate', (expected, _description, today) => {
  expect(canDeleteException(createException(), today)).toBe(expected);
});

describe('validateScheduleException on 2027-01-08', () => {
  const validateFields = fields =>
    validateScheduleException(createException(fields), '2027-01-08');

  test.each([
    ['a start 14 days back', { startDate: '2026-12-25' }],
    ['a future range', { startDate: '2027-07-01', endDate: '2027-08-15' }],
    ['every second week', { endDate: '2027-01-08', repeatWeeks: 2 }],
  ])('accepts %s', (_description, fields) => {
    expect(validateFields(fields)).toEqual({});
  });

  test.each([
    ['a start 15 days back', { startDate: '2026-12-24' }, 'tooFarBack'],
    ['an end before the start', { endDate: '2027-01-01' }, 'noDays'],
    [
      'seven days of every week',
      { endDate: '2027-01-08', repeatWeeks: 1 },
      'tooManyDays',
    ],
  ])('rejects %s', (_description, fields, expectedCode) => {
    expect(validateFields(fields).endDate.code).toBe(expectedCode);
  });
});
