import { selectAllHabits } from '../db/habits';
import { selectSettings } from '../db/settings';
import {
  getPlanningRange,
  hasReminder,
  planReminders,
} from '../domain/reminderPlan';
import { toLocalDate } from '../domain/time';
import { getHistories } from './history';

/** Returns the habits that should remind; none while the master switch is off. */
export const getHabitsWithReminders = database =>
  selectSettings(database)?.remindersEnabled
    ? selectAllHabits(database).filter(
        habit => habit.status !== 'paused' && hasReminder(habit),
      )
    : [];

/** Returns `[{ habit, fireDates }]` for the reminders that should be pending. */
export const getReminderPlan = (database, now, timeZone) => {
  const habits = getHabitsWithReminders(database);
  const range = getPlanningRange(toLocalDate(now, timeZone));
  const histories = getHistories(database, habits, range);
  const plan = planReminders(
    habits.map(habit => ({ ...habit, history: histories.get(habit.id) })),
    now,
    timeZone,
  );
  return habits
    .filter(habit => plan.has(habit.id))
    .map(habit => ({ habit, fireDates: plan.get(habit.id) }));
};
