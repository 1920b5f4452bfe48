import { selectChildHabits } from '../db/habits';
import { getRangeEndingOn } from '../domain/dates';
import { listDaySummaries } from '../domain/entries';
import { sortByRoutine } from '../domain/habits';
import { getHistories } from './history';
import { getProgress } from './progress';

/** Returns a child's habits with their progress and their last seven days. */
export const getDashboardHabits = (database, childId, today) => {
  const habits = sortByRoutine(selectChildHabits(database, childId));
  const histories = getHistories(database, habits, getRangeEndingOn(today, 7));
  return habits.map(habit => ({
    ...habit,
    ...getProgress(database, habit, today),
    days: listDaySummaries(histories.get(habit.id), today),
  }));
};
