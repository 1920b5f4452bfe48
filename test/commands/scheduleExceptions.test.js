import { toggleEntry } from '../../src/commands/entries';
import {
  createScheduleException,
  deleteScheduleException,
  stopScheduleException,
} from '../../src/commands/scheduleExceptions';
import { selectHabit } from '../../src/db/habits';
import { shiftDate } from '../../src/domain/dates';
import { getPendingMilestone } from '../../src/queries/garden';
import { getWeeklyInsights } from '../../src/queries/insights';
import { getProgress } from '../../src/queries/progress';
import { getScheduleExceptions } from '../../src/queries/scheduleExceptions';
import { getToday } from '../../src/queries/today';
import { createFamily, repeatCount, TODAY } from '../support/family';

/** The offsets are days from TODAY. It applies to all children by default. */
const addException = (services, startOffset, endOffset, fields) =>
  createScheduleException(services, {
    childId: null,
    reason: 'sick',
    startDate: shiftDate(TODAY, startOffset),
    endDate: shiftDate(TODAY, endOffset),
    repeatWeeks: 0,
    ...fields,
  });

const readProgress = ({ database, clock }, habitId) =>
  getProgress(database, selectHabit(database, habitId), getToday(clock));

const createFamilyWithCounts = pastCounts =>
  createFamily({ habits: [{ pastCounts }] });

describe('createScheduleException', () => {
  test('restores the streak that its days broke', async () => {
    const { services, habitId } = await createFamilyWithCounts([1, 1, 1, 0, 0]);

    addException(services, -2, -1);

    expect(readProgress(services, habitId)).toMatchObject({
      currentStreak: 3,
      isDrooping: false,
    });
  });

  test('leaves the streak broken by a day outside the range', async () => {
    const { services, habitId } = await createFamilyWithCounts([1, 1, 1, 0, 0]);

    addException(services, -1, -1);

    expect(readProgress(services, habitId).currentStreak).toBe(0);
  });

  test('keeps a completion inside the range', async () => {
    const { services, habitId } = await createFamilyWithCounts([1, 0, 1, 0]);

    addException(services, -3, -1);

    expect(readProgress(services, habitId).currentStreak).toBe(2);
  });

  test('awards the milestone that the restored streak passes', async () => {
    const { services, childId } = await createFamilyWithCounts([
      ...repeatCount(1, 6),
      0,
      1,
      1,
    ]);

    addException(services, -3, -3);

    expect(getPendingMilestone(services.database, childId).day).toBe(7);
  });

  test('graduates a restored streak of 22 that a later missed day ended', async () => {
    const { services, habitId } = await createFamilyWithCounts([
      ...repeatCount(1, 21),
      0,
      1,
      0,
    ]);

    addException(services, -3, -3);

    expect(selectHabit(services.database, habitId)).toMatchObject({
      bestStreak: 22,
      status: 'graduated',
    });
  });

  test('leaves its days out of Insights', async () => {
    const { services, childId } = await createFamilyWithCounts([1, 1, 0, 0]);

    addException(services, -2, 0);

    const { total } = getWeeklyInsights(services.database, childId, TODAY, 0);
    expect(total).toMatchObject({ doneCount: 2, scheduledCount: 2 });
  });

  test('stores nothing for an invalid range', async () => {
    const { services } = await createFamily();

    expect(() => addException(services, -15, 0)).toThrow('tooFarBack');
    expect(getScheduleExceptions(services.database, TODAY)).toEqual([]);
  });
});

describe('with two children', () => {
  const habits = [{ pastCounts: [1, 0] }];
  const children = { Ada: habits, Ben: habits };
  const listStreaks = ({ services, habitIds }) =>
    habitIds.map(habitId => readProgress(services, habitId).currentStreak);

  test("one child's exception does not apply to the other", async () => {
    const family = await createFamily({ children });

    addException(family.services, -1, -1, { childId: family.childIds[1] });

    expect(listStreaks(family)).toEqual([0, 1]);
  });

  test('an exception with a null childId applies to both', async () => {
    const family = await createFamily({ children });

    addException(family.services, -1, -1, { childId: null });

    expect(listStreaks(family)).toEqual([1, 1]);
  });
});

describe('stopScheduleException during an occurrence', () => {
  let services;
  let habitId;

  beforeEach(async () => {
    ({ services, habitId } = await createFamilyWithCounts([1, 1, 0, 0]));
    const exceptionId = addException(services, -2, 2, { repeatWeeks: 2 });
    stopScheduleException(services, exceptionId);
  });

  test('keeps the past days unscheduled', () => {
    expect(readProgress(services, habitId).currentStreak).toBe(2);
  });

  test('counts today if it is done', () => {
    toggleEntry(services, habitId);

    expect(readProgress(services, habitId).currentStreak).toBe(3);
  });

  test('does not count today as missed', () => {
    services.clock.advanceDays(1);

    expect(readProgress(services, habitId).currentStreak).toBe(2);
  });

  test('schedules the following days again', () => {
    services.clock.advanceDays(2);

    expect(readProgress(services, habitId).currentStreak).toBe(0);
  });
});

describe('deleteScheduleException', () => {
  test('schedules the past days again', async () => {
    const { services, habitId } = await createFamilyWithCounts([1, 1, 0]);
    const exceptionId = addException(services, -1, -1);

    deleteScheduleException(services, exceptionId);

    expect(readProgress(services, habitId).currentStreak).toBe(0);
  });

  test('refuses an exception that started more than 14 days ago', async () => {
    const { services } = await createFamily();
    const exceptionId = addException(services, -14, 0);
    services.clock.advanceDays(1);

    expect(() => deleteScheduleException(services, exceptionId)).toThrow(
      expect.objectContaining({ code: 'dateChanged' }),
    );
  });
});
