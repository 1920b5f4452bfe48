import { v4 as createId } from 'uuid';
import { selectAllHabits, selectHabit, updateHabitRow } from '../db/habits';
import { insertMilestoneRow } from '../db/milestones';
import { listDates } from '../domain/dates';
import { getDayStatus } from '../domain/dayStatus';
import { GRADUATION_DAY, listNewMilestoneDays } from '../domain/growth';
import { getHabitStatus } from '../domain/habits';
import { getHistory } from '../queries/history';
import { calculateProgress } from '../queries/progress';
import { getToday } from '../queries/today';

/**
 * Stores the streak, droop, milestones and graduation that follow from the
 * entries of `habit`. Runs inside the caller's transaction.
 */
export const evaluateHabit = ({ database, clock }, habit, today) => {
  const progress = calculateProgress(database, habit, today);
  updateHabitRow(database, habit.id, { ...progress, lastEvaluatedDate: today });

  const newDays = listNewMilestoneDays(
    progress.currentStreak,
    habit.bestStreak,
  );
  for (const day of newDays) {
    insertMilestoneRow(database, {
      id: createId(),
      habitId: habit.id,
      day,
      reachedAt: clock.getNow().toISOString(),
    });
  }

  if (newDays.includes(GRADUATION_DAY)) {
    const isPaused = habit.status === 'paused';
    updateHabitRow(database, habit.id, {
      graduatedAt: today,
      status: getHabitStatus({ isPaused, graduatedAt: today }),
    });
  }
};

/**
 * Evaluates `habit` after a change to its days from `startDate` on. A streak
 * that the change restores earns its milestones even if a later miss ended it.
 */
export const evaluateHabitSince = (services, habit, startDate, today) => {
  const { database } = services;
  const history = getHistory(database, habit, { startDate, endDate: today });
  const missedDates = listDates(startDate, today).filter(
    date => getDayStatus(history, date, today) === 'missed',
  );
  for (const date of [...missedDates, today]) {
    evaluateHabit(services, selectHabit(database, habit.id), date);
  }
};

/** The day rollover: evaluates the habits last evaluated on another date. */
export const evaluateStaleHabits = services => {
  const today = getToday(services.clock);
  const staleHabits = selectAllHabits(services.database).filter(
    habit => habit.lastEvaluatedDate !== today,
  );
  if (staleHabits.length > 0) {
    services.database.runTransaction(() =>
      staleHabits.forEach(habit => evaluateHabit(services, habit, today)),
    );
  }
};
