import { selectAllHabits } from '../db/habits';
import { selectSettings } from '../db/settings';
import { getDayStatus } from '../domain/dayStatus';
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

/** Returns `[{ habit, fireDates, isDueToday }]` for the reminders to keep pending. */
export const getReminderPlan = (database, now, timeZone) => {
  const habits = getHabitsWithReminders(database);
  const today = toLocalDate(now, timeZone);
  const histories = getHistories(database, habits, getPlanningRange(today));
  const plan = planReminders(
    habits.map(habit => ({ ...habit, history: histories.get(habit.id) })),
    now,
    timeZone,
  );
  return habits
    .filter(habit => plan.has(habit.id))
    .map(habit => ({
      habit,
      fireDates: plan.get(habit.id),
      isDueToday:
        getDayStatus(histories.get(habit.id), today, today) === 'pending',
    }));
};
