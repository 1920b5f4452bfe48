import {
  decrementEntryCount,
  incrementEntryCount,
  setYesterdayCount,
  toggleEntry,
} from '../../src/commands/entries';
import { repeatCount, TODAY, YESTERDAY } from '../support/family';
import { createHabitFixture, WEEKENDS } from '../support/habitFixture';

const COUNT_HABIT = { kind: 'count', target: 3 };

describe('toggleEntry', () => {
  test.each([
    [0, { count: 1, done: true }],
    [1, { count: 0, done: false }],
  ])(
    'turns count %i into the single entry %j',
    async (todayCount, expected) => {
      const { services, habitId, getEntries } = await createHabitFixture({
        todayCount,
      });

      toggleEntry(services, habitId);

      expect(getEntries()).toMatchObject([{ date: TODAY, ...expected }]);
    },
  );

  test('raises currentStreak and bestStreak on completion', async () => {
    const { services, habitId, getHabit } = await createHabitFixture({
      pastCounts: [1, 1],
    });

    toggleEntry(services, habitId);

    expect(getHabit()).toMatchObject({ currentStreak: 3, bestStreak: 3 });
  });

  test('lowers currentStreak and keeps bestStreak on undo', async () => {
    const { services, habitId, getHabit } = await createHabitFixture({
      pastCounts: [1, 1],
      todayCount: 1,
    });

    toggleEntry(services, habitId);

    expect(getHabit()).toMatchObject({ currentStreak: 2, bestStreak: 3 });
  });

  test('restores the droop on undo', async () => {
    const { services, habitId, getPlant } = await createHabitFixture({
      pastCounts: [0],
      todayCount: 1,
    });

    toggleEntry(services, habitId);

    expect(getPlant().isDrooping).toBe(true);
  });
});

describe('incrementEntryCount with target 3', () => {
  test.each([
    [1, { count: 2, isDone: false, wasDone: false }],
    [2, { count: 3, isDone: true, wasDone: false }],
    [3, { count: 4, isDone: true, wasDone: true }],
  ])('from count %i returns %j', async (todayCount, expectedChange) => {
    const { services, habitId } = await createHabitFixture({
      ...COUNT_HABIT,
      todayCount,
    });

    expect(incrementEntryCount(services, habitId)).toMatchObject(
      expectedChange,
    );
  });

  test.each([
    [9, 1],
    [7, 5],
  ])('stops at 9 when count %i gains %i', async (todayCount, amount) => {
    const { services, habitId, getPlant } = await createHabitFixture({
      ...COUNT_HABIT,
      todayCount,
    });

    incrementEntryCount(services, habitId, amount);

    expect(getPlant().count).toBe(9);
  });
});

describe('decrementEntryCount with target 3', () => {
  test.each([
    [4, { count: 3, dayStatus: 'done', currentStreak: 1 }],
    [3, { count: 2, dayStatus: 'pending', currentStreak: 0 }],
    [0, { count: 0, dayStatus: 'pending', currentStreak: 0 }],
  ])('from count %i leaves %j', async (todayCount, expectedPlant) => {
    const { services, habitId, getPlant } = await createHabitFixture({
      ...COUNT_HABIT,
      todayCount,
    });

    decrementEntryCount(services, habitId);

    expect(getPlant()).toMatchObject(expectedPlant);
  });
});

describe.each([
  ['a rest day', { schedule: WEEKENDS }],
  ['a paused day', { isPaused: true }],
])('on %s', (_name, options) => {
  test.each([
    ['toggleEntry', toggleEntry],
    ['incrementEntryCount', incrementEntryCount],
  ])('%s writes nothing', async (_commandName, command) => {
    const { services, habitId, getEntries } = await createHabitFixture(options);

    expect(command(services, habitId)).toBeNull();
    expect(getEntries()).toEqual([]);
  });
});

describe('setYesterdayCount', () => {
  const fixYesterday = ({ services, habitId }, count) =>
    setYesterdayCount(services, { habitId, date: YESTERDAY, count });

  test('recalculates streak, best streak and droop for a completion', async () => {
    const fixture = await createHabitFixture({ pastCounts: [1, 1, 0] });

    fixYesterday(fixture, 1);

    expect(fixture.getHabit()).toMatchObject({
      currentStreak: 3,
      bestStreak: 3,
      isDrooping: false,
    });
  });

  test('breaks the streak when it removes a completion', async () => {
    const fixture = await createHabitFixture({ pastCounts: repeatCount(1, 3) });

    fixYesterday(fixture, 0);

    expect(fixture.getHabit()).toMatchObject({
      currentStreak: 0,
      isDrooping: true,
    });
  });

  test('uses the target that was in force yesterday', async () => {
    const fixture = await createHabitFixture({
      ...COUNT_HABIT,
      pastCounts: [0],
    });
    fixture.editHabit({ target: 6 });

    fixYesterday(fixture, 3);

    expect(fixture.getEntries()).toMatchObject([
      { date: YESTERDAY, target: 3, done: true },
    ]);
  });

  test.each([
    ['precedes the habit', {}],
    ['was a rest day', { schedule: WEEKENDS, pastCounts: [0] }],
  ])('writes nothing if yesterday %s', async (_name, options) => {
    const fixture = await createHabitFixture(options);

    fixYesterday(fixture, 1);

    expect(fixture.getEntries()).toEqual([]);
  });

  test('throws dateChanged if the date is no longer yesterday', async () => {
    const fixture = await createHabitFixture({ pastCounts: [0] });
    fixture.services.clock.setLocalTime('2027-01-09T00:00');

    expect(() => fixYesterday(fixture, 1)).toThrow(
      expect.objectContaining({ code: 'dateChanged' }),
    );
  });
});
