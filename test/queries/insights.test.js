import { pauseHabit, updateHabit } from '../../src/commands/habits';
import { getWeeklyInsights } from '../../src/queries/insights';
import {
  createFamily,
  createHabitDraft,
  repeatCount,
  TODAY,
} from '../support/family';

const READING = { title: 'Read', kind: 'count', target: 4, unit: 'pages' };
const WEEKDAYS = { mode: 'weekdays', days: [] };

const getWeek = ({ services, childId }, weekOffset = 0, today = TODAY) =>
  getWeeklyInsights(services.database, childId, today, weekOffset);

const listPercents = week => week.days.map(day => day.percent);

test.each([
  [0, '2027-01-02', '2027-01-08'],
  [1, '2026-12-26', '2027-01-01'],
  [2, '2026-12-19', '2026-12-25'],
])('week offset %i runs from %s to %s', async (offset, startDate, endDate) => {
  const family = await createFamily();

  expect(getWeek(family, offset)).toMatchObject({ startDate, endDate });
});

test.each([
  [6, false],
  [7, true],
])(
  'for a habit created %i days ago, hasEarlierWeek is %s',
  async (dayCount, expected) => {
    const family = await createFamily({
      habits: [{ pastCounts: repeatCount(0, dayCount) }],
    });

    expect(getWeek(family).hasEarlierWeek).toBe(expected);
  },
);

test('a habit does not count on the days before it was created', async () => {
  const family = await createFamily({
    habits: [{ pastCounts: [1, 1, 1] }, { pastCounts: [0] }],
  });

  expect(listPercents(getWeek(family))).toEqual([
    null,
    null,
    null,
    100,
    100,
    50,
    0,
  ]);
});

test('a count below the target is not done', async () => {
  const family = await createFamily({
    habits: [{ ...READING, pastCounts: [3, 4], todayCount: 12 }],
  });

  expect(listPercents(getWeek(family)).slice(-3)).toEqual([0, 100, 100]);
});

test("a sibling's habits are left out", async () => {
  const family = await createFamily({
    children: { Ada: [READING], Ben: [{ todayCount: 1 }] },
  });

  expect(getWeek(family)).toMatchObject({
    total: { doneCount: 0, scheduledCount: 1 },
    habits: [{ title: 'Read' }],
  });
});

test('an entry dated after today is left out', async () => {
  const family = await createFamily({
    habits: [{ pastCounts: [1, 1, 0, 0], todayCount: 1 }],
  });

  expect(getWeek(family, 0, '2027-01-05').total).toMatchObject({
    doneCount: 2,
    scheduledCount: 2,
  });
});

describe('the average of a weekday habit with 12 pages from Monday to Thursday', () => {
  test.each([
    ['leaves out today while it is not done', 3, 12 / 4],
    ['includes today once it is done', 8, 20 / 5],
  ])('%s', async (_description, todayCount, value) => {
    const pastCounts = [0, 0, 6, 0, 2, 4];
    const family = await createFamily({
      habits: [{ ...READING, schedule: WEEKDAYS, pastCounts, todayCount }],
    });

    expect(getWeek(family).habits[0].average).toEqual({ value, unit: 'pages' });
  });
});

describe('a past week', () => {
  let family;
  let expectedWeek;

  beforeEach(async () => {
    const pastCounts = [4, 2, 0, 5, 4, 4, 3, ...repeatCount(4, 6)];
    family = await createFamily({ habits: [{ ...READING, pastCounts }] });
    expectedWeek = getWeek(family, 1);
  });

  test('has its own totals', () => {
    expect(getWeek(family, 1).habits).toMatchObject([
      { doneCount: 4, scheduledCount: 7, average: { value: 22 / 7 } },
    ]);
  });

  test.each([
    { target: 10 },
    { target: 2 },
    { unit: 'minutes' },
    { kind: 'check' },
    { schedule: WEEKDAYS },
  ])('is unchanged by the later edit %j', changes => {
    const draft = createHabitDraft({ ...READING, ...changes });

    updateHabit(family.services, family.habitId, draft);

    expect(getWeek(family, 1)).toEqual(expectedWeek);
  });

  test('is unchanged by a later pause', () => {
    pauseHabit(family.services, family.habitId);

    expect(getWeek(family, 1)).toEqual(expectedWeek);
  });
});
