import {
  getPlanningRange,
  listReminderTimes,
  planReminders,
} from '../../src/domain/reminderPlan';
import { createFakeClock } from '../fakes/clock';
import { formatLocalTime, selectTimesOn } from '../support/reminders';

const HOURLY = { everyHours: 1, start: '08:00', end: '20:00' };

const buildHabit = (
  id,
  today,
  {
    reminderTime = null,
    waterInterval = null,
    schedule = { mode: 'daily', days: [] },
    exceptions = [],
  },
) => ({
  id,
  reminderTime,
  waterInterval,
  history: {
    ...getPlanningRange(today),
    entries: new Map(),
    revisions: [{ effectiveDate: today, schedule, isPaused: false }],
    exceptions: exceptions.map(range => ({
      ...range,
      repeatWeeks: 0,
      stopDate: null,
    })),
  },
});

/** Returns each habit's fire dates as local times. The default day is a Friday. */
const planDateTimes = (
  habitFields,
  { localTime = '2027-01-08T09:00', timeZone = 'Europe/Berlin' } = {},
) => {
  const clock = createFakeClock({ timeZone });
  clock.setLocalTime(localTime);
  const [today] = localTime.split('T');
  const habits = habitFields.map((fields, index) =>
    buildHabit(index, today, fields),
  );
  const plan = planReminders(habits, clock.getNow(), timeZone);
  return habits.map(({ id }) =>
    (plan.get(id) ?? []).map(date => formatLocalTime(date, timeZone)),
  );
};

describe('listReminderTimes', () => {
  test.each([
    [2, '09:00', '13:00', ['09:00', '11:00', '13:00']],
    [2, '09:30', '13:29', ['09:30', '11:30']],
    [4, '09:00', '09:01', ['09:00']],
    [1, '22:15', '23:59', ['22:15', '23:15']],
    [3, '00:00', '03:00', ['00:00', '03:00']],
  ])(
    'every %i hours from %s to %s gives %j',
    (everyHours, start, end, expected) => {
      const waterInterval = { everyHours, start, end };

      expect(listReminderTimes({ reminderTime: null, waterInterval })).toEqual(
        expected,
      );
    },
  );

  test.each([
    ['10:00', ['10:00', '12:00']],
    ['10:01', ['10:00', '10:01', '12:00']],
  ])(
    'a daily reminder at %s and an interval give %j',
    (reminderTime, expected) => {
      const waterInterval = { everyHours: 2, start: '10:00', end: '12:00' };

      expect(listReminderTimes({ reminderTime, waterInterval })).toEqual(
        expected,
      );
    },
  );
});

describe('dates', () => {
  test.each([
    ['08:59', '2027-01-09 08:59'],
    ['09:00', '2027-01-09 09:00'],
    ['09:01', '2027-01-08 09:01'],
  ])(
    'at 09:00, a reminder at %s next fires on %s',
    (reminderTime, expected) => {
      const [dateTimes] = planDateTimes([{ reminderTime }]);

      expect(dateTimes[0]).toBe(expected);
    },
  );

  test('Monday, Wednesday and Friday give three reminders in seven days', () => {
    const [dateTimes] = planDateTimes([
      { reminderTime: '08:00', schedule: { mode: 'custom', days: [1, 3, 5] } },
    ]);

    expect(dateTimes.filter(dateTime => dateTime < '2027-01-15 09:00')).toEqual(
      ['2027-01-11 08:00', '2027-01-13 08:00', '2027-01-15 08:00'],
    );
  });

  test('the plan ends 30 days after today', () => {
    const [dateTimes] = planDateTimes([{ reminderTime: '19:00' }]);

    expect(dateTimes.at(-1)).toBe('2027-02-07 19:00');
  });

  test('days off that last beyond 30 days leave the first reminder after them', () => {
    const exceptions = [{ startDate: '2027-01-09', endDate: '2027-03-01' }];

    const [dateTimes] = planDateTimes([{ reminderTime: '08:00', exceptions }]);

    expect(dateTimes).toEqual(['2027-03-02 08:00']);
  });

  test('the first reminder after long days off is planned while one is due today', () => {
    const exceptions = [{ startDate: '2027-01-09', endDate: '2027-03-01' }];

    const [dateTimes] = planDateTimes([{ reminderTime: '19:00', exceptions }]);

    expect(dateTimes).toEqual(['2027-01-08 19:00', '2027-03-02 19:00']);
  });
});

describe('priority within the limit of 50', () => {
  test("a habit's next reminder precedes the next 12 hours of other habits", () => {
    const [weeklyDateTimes] = planDateTimes([
      { reminderTime: '19:00', schedule: { mode: 'custom', days: [4] } },
      ...Array(5).fill({ waterInterval: HOURLY }),
    ]);

    expect(weeklyDateTimes).toEqual(['2027-01-14 19:00']);
  });

  test('of 51 habits, the one with the latest next reminder is omitted', () => {
    const plan = planDateTimes([
      { reminderTime: '19:01' },
      ...Array(50).fill({ reminderTime: '19:00' }),
    ]);

    expect(plan).toEqual([[], ...Array(50).fill(['2027-01-08 19:00'])]);
  });

  test('only the next 12 hours precede later days', () => {
    const waterInterval = { everyHours: 1, start: '19:00', end: '23:00' };

    const [dateTimes] = planDateTimes(Array(2).fill({ waterInterval }));

    expect(selectTimesOn(dateTimes, '2027-01-08')).toEqual([
      '19:00',
      '20:00',
      '21:00',
    ]);
  });

  test("each later day's first reminder precedes the rest", () => {
    const [dateTimes] = planDateTimes([{ waterInterval: HOURLY }]);

    expect(selectTimesOn(dateTimes, '2027-02-07')).toEqual(['08:00']);
  });

  test('the rest fill the limit, earliest first', () => {
    const [dateTimes] = planDateTimes([{ waterInterval: HOURLY }]);

    // 11 today and 30 first reminders leave 9, for 09:00 to 17:00 tomorrow.
    expect(dateTimes).toHaveLength(50);
    expect(selectTimesOn(dateTimes, '2027-01-09').at(-1)).toBe('17:00');
  });
});

describe.each([
  ['Europe/Berlin', '2027-03-28', '2027-10-31'],
  ['America/New_York', '2027-03-14', '2027-11-07'],
  ['Australia/Sydney', '2027-10-03', '2027-04-04'],
])('daylight saving in %s', (timeZone, startDate, endDate) => {
  const waterInterval = { everyHours: 1, start: '01:00', end: '04:00' };

  const planTimesOn = (date, fields) => {
    const [dateTimes] = planDateTimes([fields], {
      localTime: `${date}T00:00`,
      timeZone,
    });
    return selectTimesOn(dateTimes, date);
  };

  test.each([startDate, endDate])('keeps the wall-clock time on %s', date => {
    expect(planTimesOn(date, { reminderTime: '08:00' })).toEqual(['08:00']);
  });

  test('moves a skipped time forward by an hour', () => {
    expect(planTimesOn(startDate, { reminderTime: '02:30' })).toEqual([
      '03:30',
    ]);
  });

  test('merges a skipped interval step with the next', () => {
    expect(planTimesOn(startDate, { waterInterval })).toEqual([
      '01:00',
      '03:00',
      '04:00',
    ]);
  });

  test('reminds once in the repeated hour', () => {
    expect(planTimesOn(endDate, { waterInterval })).toEqual([
      '01:00',
      '02:00',
      '03:00',
      '04:00',
    ]);
  });
});
