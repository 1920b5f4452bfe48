import { updateHabit } from '../../src/commands/habits';
import { createScheduleException } from '../../src/commands/scheduleExceptions';
import { getMonthlyHistory } from '../../src/queries/insights';
import {
  createFamily,
  createHabitDraft,
  repeatCount,
  TODAY,
  YESTERDAY,
} from '../support/family';

const DECEMBER = '2026-12-15';

const readMonth = ({ services, habitId }, date = TODAY) =>
  getMonthlyHistory(services.database, habitId, TODAY, date);

const listDayValues = (history, field) => history.days.map(day => day[field]);

test('lists the status of each day from the first of the month to today', async () => {
  const family = await createFamily({
    habits: [
      {
        schedule: { mode: 'weekdays', days: [] },
        pastCounts: [1, 0, 0, 1, 0, 1, 1],
      },
    ],
  });

  expect(listDayValues(readMonth(family), 'status')).toEqual([
    'done',
    'unscheduled',
    'unscheduled',
    'done',
    'missed',
    'done',
    'done',
    'pending',
  ]);
});

test('starts the first month on the day that the habit was created', async () => {
  const family = await createFamily({
    habits: [{ pastCounts: repeatCount(1, 9) }],
  });

  expect(listDayValues(readMonth(family, DECEMBER), 'date')).toEqual([
    '2026-12-30',
    '2026-12-31',
  ]);
});

test('judges a past day by the target in force on it', async () => {
  const family = await createFamily({
    habits: [{ kind: 'count', target: 6, pastCounts: [4] }],
  });

  updateHabit(
    family.services,
    family.habitId,
    createHabitDraft({ kind: 'count', target: 3 }),
  );

  expect(readMonth(family).days[0]).toMatchObject({
    status: 'missed',
    count: 4,
    target: 6,
  });
});

test('includes the occurrences of an exception from an earlier month', async () => {
  const family = await createFamily({
    habits: [{ pastCounts: repeatCount(0, 14) }],
  });
  createScheduleException(family.services, {
    childId: family.childId,
    reason: 'away',
    startDate: '2026-12-26',
    endDate: '2026-12-27',
    repeatWeeks: 1,
  });

  const days = readMonth(family).days.filter(
    day => day.exceptionReason === 'away',
  );

  expect(days.map(day => day.date)).toEqual(['2027-01-02', '2027-01-03']);
});

test.each([
  [false, 'on the first of the month', 7],
  [true, 'on the last day of the previous month', 8],
])(
  'hasEarlierMonth is %s for a habit created %s',
  async (expected, _description, dayCount) => {
    const family = await createFamily({
      habits: [{ pastCounts: repeatCount(0, dayCount) }],
    });

    expect(readMonth(family).hasEarlierMonth).toBe(expected);
  },
);

describe('completionCount', () => {
  test('covers all months', async () => {
    const family = await createFamily({
      habits: [{ pastCounts: repeatCount(1, 10), todayCount: 1 }],
    });

    expect(readMonth(family, DECEMBER).completionCount).toBe(11);
  });

  test('excludes partly done days', async () => {
    const family = await createFamily({
      habits: [{ kind: 'count', target: 6, pastCounts: [6, 5, 9] }],
    });

    expect(readMonth(family).completionCount).toBe(2);
  });

  test('excludes entries dated after today', async () => {
    const { services, habitId } = await createFamily({
      habits: [{ pastCounts: [1], todayCount: 1 }],
    });

    const history = getMonthlyHistory(
      services.database,
      habitId,
      YESTERDAY,
      YESTERDAY,
    );

    expect(history.completionCount).toBe(1);
  });
});

test('lists the milestones of the requested habit only', async () => {
  const family = await createFamily({
    habits: [
      { pastCounts: repeatCount(1, 7) },
      { pastCounts: repeatCount(1, 14) },
    ],
  });

  expect(readMonth(family).milestones).toMatchObject([
    { habitId: family.habitId, day: 7 },
  ]);
});
