import {
  createHabit,
  deleteHabit,
  pauseHabit,
  resumeHabit,
  swapHabitOrder,
  updateHabit,
} from '../../src/commands/habits';
import { selectChildHabits, selectHabit } from '../../src/db/habits';
import {
  createFamily,
  createHabitDraft,
  repeatCount,
  TODAY,
} from '../support/family';
import { createHabitFixture } from '../support/habitFixture';

describe('createHabit', () => {
  test('stores every field of the draft', async () => {
    const { services, childIds } = await createFamily();
    const fields = {
      title: 'Drink water',
      icon: 'water',
      species: 'palm',
      routine: 'morning',
      kind: 'count',
      target: 6,
      unit: 'glasses',
      isWater: true,
      schedule: { mode: 'custom', days: [1, 3] },
      reminderTime: '07:30',
      waterInterval: { everyHours: 2, start: '08:00', end: '18:00' },
      templateId: 'drinkWater',
    };

    const [habitId] = createHabit(services, { ...fields, childIds });

    expect(selectHabit(services.database, habitId)).toMatchObject(fields);
  });

  test('starts the habit active, with no streak and no droop', async () => {
    const { getHabit } = await createHabitFixture();

    expect(getHabit()).toMatchObject({
      status: 'active',
      currentStreak: 0,
      bestStreak: 0,
      isDrooping: false,
      graduatedAt: null,
      lastEvaluatedDate: TODAY,
    });
  });
});

describe('updateHabit', () => {
  test('keeps the streak of a renamed habit', async () => {
    const { editHabit, getHabit } = await createHabitFixture({
      pastCounts: [1, 1],
    });

    editHabit({ title: 'Floss' });

    expect(getHabit()).toMatchObject({ title: 'Floss', currentStreak: 2 });
  });

  test('leaves a paused habit paused', async () => {
    const { editHabit, getHabit } = await createHabitFixture({
      isPaused: true,
    });

    editHabit({ title: 'Floss' });

    expect(getHabit().status).toBe('paused');
  });

  test('throws notFound for an unknown habitId', async () => {
    const { services } = await createFamily();

    expect(() => updateHabit(services, 'unknown', createHabitDraft())).toThrow(
      expect.objectContaining({ code: 'notFound' }),
    );
  });
});

test('pauseHabit hides the plant from the Garden', async () => {
  const { services, habitId, getPlant } = await createHabitFixture();

  pauseHabit(services, habitId);

  expect(getPlant()).toBeUndefined();
});

test('resumeHabit returns the plant to the Garden', async () => {
  const { services, habitId, getPlant } = await createHabitFixture({
    isPaused: true,
  });

  resumeHabit(services, habitId);

  expect(getPlant().dayStatus).toBe('pending');
});

test.each([
  ['pauseHabit', pauseHabit, false, 'paused'],
  ['resumeHabit', resumeHabit, true, 'active'],
])('%s also saves a draft', async (_name, command, isPaused, status) => {
  const { services, habitId, getHabit } = await createHabitFixture({
    isPaused,
  });

  command(services, habitId, createHabitDraft({ title: 'Floss' }));

  expect(getHabit()).toMatchObject({ title: 'Floss', status });
});

test('deleteHabit removes the entries, revisions and milestones', async () => {
  const fixture = await createHabitFixture({ pastCounts: repeatCount(1, 7) });

  deleteHabit(fixture.services, fixture.habitId);

  expect(fixture.getEntries()).toEqual([]);
  expect(fixture.getRevisions()).toEqual([]);
  expect(fixture.getMilestoneDays()).toEqual([]);
});

describe('the order of habits A, B and C', () => {
  let services;
  let childId;
  let habitIds;

  beforeEach(async () => {
    ({ services, childId, habitIds } = await createFamily({
      habits: [{ title: 'A' }, { title: 'B' }, { title: 'C' }],
    }));
  });

  const getTitles = () =>
    selectChildHabits(services.database, childId).map(habit => habit.title);

  test('ends with a habit created after a deletion', () => {
    deleteHabit(services, habitIds[0]);

    createHabit(
      services,
      createHabitDraft({ title: 'D', childIds: [childId] }),
    );

    expect(getTitles()).toEqual(['B', 'C', 'D']);
  });

  test('changes through swapHabitOrder', () => {
    swapHabitOrder(services, habitIds[0], habitIds[1]);

    expect(getTitles()).toEqual(['B', 'A', 'C']);
  });
});
