import { countDoneEntries } from '../db/entries';
import { selectChildHabits, selectHabit } from '../db/habits';
import { selectChildMilestones } from '../db/milestones';
import {
  getMonthRange,
  getRangeEndingOn,
  listDates,
  shiftDate,
} from '../domain/dates';
import { hasEarlierDays } from '../domain/dayStatus';
import { listDaySummaries } from '../domain/entries';
import { sortByRoutine } from '../domain/habits';
import { calculateAverage, calculateCompletion } from '../domain/insights';
import { getHistories, getHistory } from './history';
import { getProgress } from './progress';

/** Summarises the seven days that end `weekOffset` weeks before `today`. */
export const getWeeklyInsights = (database, childId, today, weekOffset) => {
  const range = getRangeEndingOn(shiftDate(today, -7 * weekOffset), 7);
  const habits = sortByRoutine(selectChildHabits(database, childId));
  const histories = getHistories(database, habits, range);
  const rows = habits
    .map(habit => ({
      habit,
      days: listDaySummaries(histories.get(habit.id), today),
    }))
    .filter(({ days }) => days.some(day => day !== null));

  return {
    ...range,
    hasEarlierWeek: [...histories.values()].some(hasEarlierDays),
    total: calculateCompletion(rows.flatMap(row => row.days)),
    days: listDates(range.startDate, range.endDate).map((date, index) => ({
      date,
      ...calculateCompletion(rows.map(row => row.days[index])),
    })),
    habits: rows.map(({ habit, days }) => ({
      id: habit.id,
      title: habit.title,
      icon: habit.icon,
      ...calculateCompletion(days),
      average: calculateAverage(days),
    })),
  };
};

/** Returns a habit's totals, and its days in the month that contains `date`. */
export const getMonthlyHistory = (database, habitId, today, date) => {
  const habit = selectHabit(database, habitId);
  const history = getHistory(database, habit, getMonthRange(date));
  return {
    habit: { ...habit, ...getProgress(database, habit, today) },
    days: listDaySummaries(history, today).filter(
      day => day !== null && day.date <= today,
    ),
    hasEarlierMonth: hasEarlierDays(history),
    completionCount: countDoneEntries(database, habitId, today),
    milestones: selectChildMilestones(database, habit.childId).filter(
      milestone => milestone.habitId === habitId,
    ),
  };
};
