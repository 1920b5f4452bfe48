import { v4 as createId } from 'uuid';
import { replaceEntryRow } from '../db/entries';
import { selectHabit } from '../db/habits';
import { shiftDate } from '../domain/dates';
import { findRevision } from '../domain/dayStatus';
import { getDaySummary, getEntryTarget } from '../domain/entries';
import { AppError } from '../domain/errors';
import { getHistory } from '../queries/history';
import { getToday } from '../queries/today';
import { evaluateHabit } from './evaluation';

/**
 * Stores the count that `getCount` returns for the day's summary, within its
 * limits. Returns the change, or null if nothing was written.
 */
const writeEntry = (services, { habitId, date, today }, getCount) => {
  const { database, clock } = services;
  return database.runTransaction(() => {
    const habit = selectHabit(database, habitId);
    const history = getHistory(database, habit, {
      startDate: date,
      endDate: date,
    });
    const day = getDaySummary(history, date, today);
    if (!day?.isScheduled) {
      return null;
    }
    const count = Math.max(0, Math.min(getCount(day), day.maxCount));
    if (count === day.count) {
      return null;
    }

    const entry = history.entries.get(date);
    const target = getEntryTarget(entry, findRevision(history, date), count);
    replaceEntryRow(database, {
      id: entry?.id ?? createId(),
      habitId,
      date,
      count,
      target,
      updatedAt: clock.getNow().toISOString(),
    });
    const isDone = count >= target;
    const wasDone = day.status === 'done';
    if (isDone !== wasDone || habit.lastEvaluatedDate !== today) {
      evaluateHabit(services, habit, today);
    }
    return { count, previousCount: day.count, isDone, wasDone };
  });
};

const writeTodayEntry = (services, habitId, getCount) => {
  const today = getToday(services.clock);
  return writeEntry(services, { habitId, date: today, today }, getCount);
};

export const toggleEntry = (services, habitId) =>
  writeTodayEntry(services, habitId, day =>
    day.status === 'done' ? 0 : day.target,
  );

export const incrementEntryCount = (services, habitId, amount = 1) =>
  writeTodayEntry(services, habitId, day => day.count + amount);

export const decrementEntryCount = (services, habitId) =>
  writeTodayEntry(services, habitId, day => day.count - 1);

/** `date` is the day that the parent saw, in case midnight has passed since. */
export const setYesterdayCount = (services, { habitId, date, count }) => {
  const today = getToday(services.clock);
  const yesterday = shiftDate(today, -1);
  if (date !== yesterday) {
    throw new AppError(
      'dateChanged',
      `date must be ${yesterday}, received ${date}`,
    );
  }
  return writeEntry(services, { habitId, date, today }, () => count);
};
