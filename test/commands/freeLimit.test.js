import { refreshEntitlement } from '../../src/commands/billing';
import { toggleEntry } from '../../src/commands/entries';
import {
  createHabit,
  deleteHabit,
  pauseHabit,
  resumeHabit,
  updateHabit,
} from '../../src/commands/habits';
import { countActiveHabits, selectHabit } from '../../src/db/habits';
import { createFamily, createHabitDraft, repeatCount } from '../support/family';
import { FREE_ENTITLEMENT, listActiveHabits } from '../support/parentData';

const GRADUATED = { pastCounts: repeatCount(1, 22) };
const FREE_LIMIT_ERROR = expect.objectContaining({ code: 'freeLimitReached' });

const addHabit = (services, childIds) =>
  createHabit(services, createHabitDraft({ childIds }));

describe('on the free tier', () => {
  test('a fourth active habit is rejected, counted across all children', async () => {
    const { services, childIds } = await createFamily({
      children: { Ada: listActiveHabits(2), Ben: listActiveHabits(1) },
    });

    expect(() => addHabit(services, [childIds[1]])).toThrow(FREE_LIMIT_ERROR);
  });

  test.each([
    ['paused', { isPaused: true }],
    ['graduated', GRADUATED],
  ])('a %s habit does not count', async (_status, habit) => {
    const { services, childIds } = await createFamily({
      habits: [habit, ...listActiveHabits(2)],
    });

    addHabit(services, childIds);

    expect(countActiveHabits(services.database)).toBe(3);
  });

  test('a habit for two children is created for neither when only one fits', async () => {
    const { services, childIds } = await createFamily({
      children: { Ada: listActiveHabits(2), Ben: [] },
    });

    expect(() => addHabit(services, childIds)).toThrow(FREE_LIMIT_ERROR);
    expect(countActiveHabits(services.database)).toBe(2);
  });

  describe.each([
    ['active', {}],
    ['graduated', GRADUATED],
  ])('a habit that was %s before its pause', (status, fields) => {
    const createFamilyWithActiveHabits = habitCount =>
      createFamily({
        habits: [
          { ...fields, isPaused: true },
          ...listActiveHabits(habitCount),
        ],
      });

    test('resumes with that status below the limit', async () => {
      const { services, habitId } = await createFamilyWithActiveHabits(2);

      resumeHabit(services, habitId);

      expect(selectHabit(services.database, habitId).status).toBe(status);
    });

    test('cannot be resumed at the limit', async () => {
      const { services, habitId } = await createFamilyWithActiveHabits(3);

      expect(() => resumeHabit(services, habitId)).toThrow(FREE_LIMIT_ERROR);
    });
  });
});

describe('after the paid tier lapses with five active habits', () => {
  let services;
  let childIds;
  let habitIds;

  beforeEach(async () => {
    ({ services, childIds, habitIds } = await createFamily({
      habits: listActiveHabits(5),
      isPro: true,
    }));
    services.billing.setEntitlement(FREE_ENTITLEMENT);
    await refreshEntitlement(services);
  });

  test('all five stay active', () => {
    expect(countActiveHabits(services.database)).toBe(5);
  });

  test('the fifth can be completed', () => {
    expect(toggleEntry(services, habitIds[4]).isDone).toBe(true);
  });

  test('the fifth can be edited', () => {
    updateHabit(services, habitIds[4], createHabitDraft({ title: 'Read' }));

    expect(selectHabit(services.database, habitIds[4]).title).toBe('Read');
  });

  test('a habit can be added only once fewer than three are active', () => {
    pauseHabit(services, habitIds[0]);
    deleteHabit(services, habitIds[1]);
    expect(() => addHabit(services, childIds)).toThrow(FREE_LIMIT_ERROR);

    pauseHabit(services, habitIds[2]);

    expect(addHabit(services, childIds)).toHaveLength(1);
  });
});

test('the paid tier allows each child 100 habits and no more', async () => {
  const { services, childIds } = await createFamily({
    children: { Ada: listActiveHabits(100), Ben: [] },
    isPro: true,
  });

  expect(() => addHabit(services, [childIds[0]])).toThrow(
    expect.objectContaining({ code: 'tooManyHabits' }),
  );
  expect(addHabit(services, [childIds[1]])).toHaveLength(1);
});
