import { v4 as createId } from 'uuid';
import {
  deleteHabitRow,
  insertHabitRow,
  selectChildHabits,
  selectHabit,
  updateHabitRow,
} from '../db/habits';
import { AppError } from '../domain/errors';
import {
  getHabitStatus,
  needsRevision,
  normalizeHabit,
} from '../domain/habits';
import {
  canActivateHabits,
  FREE_HABIT_LIMIT,
  MAX_HABITS_PER_CHILD,
} from '../domain/limits';
import {
  assertValid,
  validateHabit,
  validateNewHabit,
} from '../domain/validation';
import { getPlan } from '../queries/plan';
import { getToday } from '../queries/today';
import { evaluateHabit } from './evaluation';
import { saveRevision } from './revisions';

const assertWithinFreeLimit = ({ database, clock }, habitCount) => {
  const plan = getPlan(database, clock.getNow());
  if (!canActivateHabits(plan, habitCount)) {
    throw new AppError(
      'freeLimitReached',
      `${plan.activeHabitCount} active habits plus ${habitCount} exceed the limit of ${FREE_HABIT_LIMIT}`,
    );
  }
};

const insertHabit = ({ database, clock }, childId, draft) => {
  const existingHabits = selectChildHabits(database, childId);
  if (existingHabits.length >= MAX_HABITS_PER_CHILD) {
    throw new AppError(
      'tooManyHabits',
      `child ${childId} already has ${MAX_HABITS_PER_CHILD} habits`,
    );
  }
  const today = getToday(clock);
  const habit = {
    ...normalizeHabit(draft),
    id: createId(),
    childId,
    status: 'active',
    templateId: draft.templateId ?? null,
    sortOrder: (existingHabits.at(-1)?.sortOrder ?? -1) + 1,
    createdAt: clock.getNow().toISOString(),
    lastEvaluatedDate: today,
  };
  insertHabitRow(database, habit);
  saveRevision(database, habit, today);
  return habit.id;
};

/** Creates the habit for each of `draft.childIds`, or for none. Returns the ids. */
export const createHabit = (services, draft) => {
  assertValid(validateNewHabit(draft));
  return services.database.runTransaction(() => {
    assertWithinFreeLimit(services, draft.childIds.length);
    return draft.childIds.map(childId => insertHabit(services, childId, draft));
  });
};

const changeHabit = (services, habitId, getChanges) => {
  const { database, clock } = services;
  database.runTransaction(() => {
    const today = getToday(clock);
    const previousHabit = selectHabit(database, habitId);
    const changes = getChanges(previousHabit);
    const habit = { ...previousHabit, ...changes };
    updateHabitRow(database, habitId, changes);
    if (needsRevision(previousHabit, habit)) {
      saveRevision(database, habit, today);
    }
    evaluateHabit(services, habit, today);
  });
};

const toHabitFields = draft => {
  assertValid(validateHabit(draft));
  return normalizeHabit(draft);
};

export const updateHabit = (services, habitId, draft) =>
  changeHabit(services, habitId, () => toHabitFields(draft));

/** The optional `draft` is saved in the same transaction. */
export const pauseHabit = (services, habitId, draft) =>
  changeHabit(services, habitId, () => ({
    ...(draft && toHabitFields(draft)),
    status: 'paused',
  }));

/** The optional `draft` is saved in the same transaction. */
export const resumeHabit = (services, habitId, draft) =>
  changeHabit(services, habitId, ({ status, graduatedAt }) => {
    if (status === 'paused') {
      assertWithinFreeLimit(services, 1);
    }
    return {
      ...(draft && toHabitFields(draft)),
      status: getHabitStatus({ isPaused: false, graduatedAt }),
    };
  });

/** Moves a change that was saved while the clock was ahead to today. */
export const applyHabitFromToday = (services, habitId) =>
  services.database.runTransaction(() => {
    const today = getToday(services.clock);
    const habit = selectHabit(services.database, habitId);
    saveRevision(services.database, habit, today);
    evaluateHabit(services, habit, today);
  });

export const deleteHabit = ({ database }, habitId) =>
  database.runTransaction(() => deleteHabitRow(database, habitId));

export const swapHabitOrder = ({ database }, firstHabitId, secondHabitId) =>
  database.runTransaction(() => {
    const first = selectHabit(database, firstHabitId);
    const second = selectHabit(database, secondHabitId);
    updateHabitRow(database, first.id, { sortOrder: second.sortOrder });
    updateHabitRow(database, second.id, { sortOrder: first.sortOrder });
  });
