import { toggleEntry } from '../../src/commands/entries';
import { evaluateStaleHabits } from '../../src/commands/evaluation';
import { resumeHabit } from '../../src/commands/habits';
import { selectAllHabits } from '../../src/db/habits';
import { createFamily, repeatCount } from '../support/family';
import { createHabitFixture, WEEKDAYS } from '../support/habitFixture';

const SATURDAY = '2027-01-09';
const MONDAY = '2027-01-11';

test('evaluates the habits of every child', async () => {
  const { services } = await createFamily({
    children: { Ada: [{}], Ben: [{}] },
  });
  services.clock.advanceDays(1);

  evaluateStaleHabits(services);

  expect(selectAllHabits(services.database)).toMatchObject([
    { lastEvaluatedDate: SATURDAY },
    { lastEvaluatedDate: SATURDAY },
  ]);
});

test('commits nothing when every habit was evaluated today', async () => {
  const { services } = await createHabitFixture();
  const expectedCommitCount = services.database.getCommitCount();

  evaluateStaleHabits(services);

  expect(services.database.getCommitCount()).toBe(expectedCommitCount);
});

test.each([
  [0, { currentStreak: 0, bestStreak: 2, isDrooping: true }],
  [2, { currentStreak: 0, bestStreak: 2, isDrooping: true }],
  [3, { currentStreak: 3, bestStreak: 3, isDrooping: false }],
])('a day that ends at %i of 3 stores %j', async (todayCount, expected) => {
  const { setDate, getHabit } = await createHabitFixture({
    kind: 'count',
    target: 3,
    pastCounts: [3, 3],
    todayCount,
  });

  setDate(SATURDAY);

  expect(getHabit()).toMatchObject(expected);
});

test('the Garden derives the streak before the evaluation is stored', async () => {
  const { services, getPlant } = await createHabitFixture({ pastCounts: [1] });

  services.clock.advanceDays(1);

  expect(getPlant()).toMatchObject({ currentStreak: 0, isDrooping: true });
});

test('a write derives the streak from the entries, not from its cache', async () => {
  const { services, habitId, getHabit } = await createHabitFixture({
    pastCounts: [1, 1],
  });
  services.database.execute('UPDATE habits SET currentStreak = 0');

  toggleEntry(services, habitId);

  expect(getHabit().currentStreak).toBe(3);
});

test.each([
  ['rests on Saturday', SATURDAY, 'unscheduled', false],
  ['droops on Monday', MONDAY, 'pending', true],
])(
  'a weekday habit that missed Friday %s',
  async (_name, date, dayStatus, isDrooping) => {
    const { setDate, getPlant } = await createHabitFixture({
      schedule: WEEKDAYS,
    });

    setDate(date);

    expect(getPlant()).toMatchObject({ dayStatus, isDrooping });
  },
);

// The history is read in pages that end 16, 48 and 112 days back.
describe.each([15, 16, 17, 48, 49, 113])('a streak of %i days', dayCount => {
  test.each([
    ['from the first day', []],
    ['after a missed day', [1, 0]],
  ])('is counted %s', async (_name, earlierCounts) => {
    const { getHabit } = await createHabitFixture({
      pastCounts: [...earlierCounts, ...repeatCount(1, dayCount - 1)],
      todayCount: 1,
    });

    expect(getHabit().currentStreak).toBe(dayCount);
  });
});

test('a streak continues after a pause of two years', async () => {
  const { services, habitId, setDate, getHabit } = await createHabitFixture({
    pastCounts: [1, 1],
    isPaused: true,
  });
  setDate('2029-01-08');

  resumeHabit(services, habitId);
  toggleEntry(services, habitId);

  expect(getHabit().currentStreak).toBe(3);
});
