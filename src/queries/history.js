import { selectEntries } from '../db/entries';
import { selectLastRevisionDate, selectRevisions } from '../db/habitRevisions';
import { selectExceptions } from '../db/scheduleExceptions';
import { appliesToChild } from '../domain/scheduleExceptions';

/** Returns a Map from habit id to that habit's history for `range`. */
export const getHistories = (database, habits, range) => {
  const exceptions = selectExceptions(database, range);
  const histories = new Map();
  for (const habit of habits) {
    histories.set(habit.id, {
      startDate: range.startDate,
      endDate: range.endDate,
      entries: new Map(),
      revisions: [],
      exceptions: exceptions.filter(exception =>
        appliesToChild(exception, habit.childId),
      ),
    });
  }

  const habitIds = habits.map(habit => habit.id);
  for (const entry of selectEntries(database, habitIds, range)) {
    histories.get(entry.habitId).entries.set(entry.date, entry);
  }
  for (const revision of selectRevisions(database, habitIds, range)) {
    histories.get(revision.habitId).revisions.push(revision);
  }
  return histories;
};

export const getHistory = (database, habit, range) =>
  getHistories(database, [habit], range).get(habit.id);

export const getLastRevisionDate = selectLastRevisionDate;
