import {
  decrementEntryCount,
  incrementEntryCount,
  toggleEntry,
} from '../../src/commands/entries';
import { pauseHabit, resumeHabit } from '../../src/commands/habits';
import { repeatCount, TODAY, YESTERDAY } from '../support/family';
import {
  createHabitFixture,
  DAILY,
  WEEKDAYS,
  WEEKENDS,
} from '../support/habitFixture';

const SATURDAY = '2027-01-09';
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

describe('stored revisions', () => {
  test('hold only the last change of each date', async () => {
    const fixture = await createHabitFixture({ pastCounts: [1] });

    fixture.editHabit({ schedule: WEEKDAYS });
    fixture.editHabit({ schedule: WEEKENDS });

    expect(fixture.getRevisions()).toMatchObject([
      { effectiveDate: YESTERDAY, schedule: DAILY },
      { effectiveDate: TODAY, schedule: WEEKENDS },
    ]);
  });

  test('do not record a change of title', async () => {
    const fixture = await createHabitFixture({ pastCounts: [1] });

    fixture.editHabit({ title: 'Floss' });

    expect(fixture.getRevisions()).toHaveLength(1);
  });

  test('are deleted when one is saved on an earlier date', async () => {
    const fixture = await createHabitFixture();
    fixture.setDate(MONDAY);
    fixture.editHabit({ schedule: WEEKDAYS });

    fixture.setDate(SATURDAY);
    fixture.editHabit({ schedule: WEEKENDS });

    expect(fixture.getRevisions()).toMatchObject([
      { effectiveDate: TODAY },
      { effectiveDate: SATURDAY },
    ]);
  });
});

describe('a schedule change', () => {
  test('does not turn past rest days into missed days', async () => {
    const fixture = await createHabitFixture({
      schedule: WEEKDAYS,
      pastCounts: repeatCount(1, 7),
    });

    fixture.editHabit({ schedule: DAILY });

    expect(fixture.getHabit().currentStreak).toBe(5);
  });

  test('does not turn a past missed day into a rest day', async () => {
    const fixture = await createHabitFixture({ pastCounts: [1, 0] });

    fixture.editHabit({ schedule: WEEKENDS });

    expect(fixture.getHabit().currentStreak).toBe(0);
  });
});

describe.each([
  ['a schedule change', fixture => fixture.editHabit({ schedule: WEEKENDS })],
  ['a pause', fixture => pauseHabit(fixture.services, fixture.habitId)],
])('a completion on a day that %s makes unscheduled', (_name, changeHabit) => {
  let fixture;

  beforeEach(async () => {
    fixture = await createHabitFixture({ todayCount: 1 });
    changeHabit(fixture);
  });

  test('stays in the streak', () => {
    fixture.setDate(SATURDAY);

    expect(fixture.getHabit().currentStreak).toBe(1);
  });

  test('cannot be undone', () => {
    toggleEntry(fixture.services, fixture.habitId);

    expect(fixture.getEntries()).toMatchObject([{ done: true }]);
  });
});

describe('the day that ends a pause', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createHabitFixture({ pastCounts: [1, 1], isPaused: true });
    fixture.setDate(MONDAY);
    resumeHabit(fixture.services, fixture.habitId);
  });

  test('counts if it is done', () => {
    toggleEntry(fixture.services, fixture.habitId);
    fixture.setDate(TUESDAY);

    expect(fixture.getHabit().currentStreak).toBe(3);
  });

  test('keeps the streak if it is not done', () => {
    fixture.setDate(TUESDAY);

    expect(fixture.getHabit().currentStreak).toBe(2);
  });

  test('keeps the streak after a further change on that day', () => {
    fixture.editHabit({ schedule: WEEKDAYS });
    fixture.setDate(TUESDAY);

    expect(fixture.getHabit().currentStreak).toBe(2);
  });
});

describe('a count habit with target 3', () => {
  const createCountFixture = options =>
    createHabitFixture({ kind: 'count', target: 3, ...options });

  test.each([
    [3, { target: 6 }, { count: 3, target: 3, done: true }],
    [2, { target: 6 }, { count: 2, target: 6, done: false }],
    [2, { target: 2 }, { count: 2, target: 2, done: true }],
    [9, { target: 1 }, { count: 9, target: 3, done: true }],
    [2, { kind: 'check' }, { count: 2, target: 1, done: true }],
  ])(
    'at count %i, edited to %j, has the entry %j',
    async (todayCount, changes, expectedEntry) => {
      const fixture = await createCountFixture({ todayCount });

      fixture.editHabit(changes);

      expect(fixture.getEntries()).toMatchObject([expectedEntry]);
    },
  );

  test('keeps a past unfinished entry when the target is lowered', async () => {
    const fixture = await createCountFixture({ pastCounts: [2] });

    fixture.editHabit({ target: 2 });

    expect(fixture.getEntries()).toMatchObject([{ target: 3, done: false }]);
  });

  test('stays done when tapped after the target is raised', async () => {
    const fixture = await createCountFixture({ todayCount: 3 });
    fixture.editHabit({ target: 6 });

    incrementEntryCount(fixture.services, fixture.habitId);

    expect(fixture.getEntries()).toMatchObject([{ count: 4, done: true }]);
  });

  test('follows a raised target once it is no longer done', async () => {
    const fixture = await createCountFixture({ todayCount: 3 });
    fixture.editHabit({ target: 6 });

    decrementEntryCount(fixture.services, fixture.habitId);

    expect(fixture.getEntries()).toMatchObject([{ count: 2, target: 6 }]);
  });

  test('keeps a count above the new maximum when tapped', async () => {
    const fixture = await createCountFixture({ todayCount: 9 });
    fixture.editHabit({ target: 1 });

    incrementEntryCount(fixture.services, fixture.habitId);

    expect(fixture.getPlant().count).toBe(9);
  });
});
