import { v4 as createId } from 'uuid';
import { selectAllHabits, updateHabitRow } from '../db/habits';
import { insertMilestoneRow } from '../db/milestones';
import { GRADUATION_DAY, listNewMilestoneDays } from '../domain/growth';
import { getHabitStatus } from '../domain/habits';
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
