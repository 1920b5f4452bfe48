import { selectChildHabits, selectHabit } from '../db/habits';
import { selectChildMilestones } from '../db/milestones';
import { getDaySummary } from '../domain/entries';
import { getHistories } from './history';
import { getProgress } from './progress';

const toGardenHabit = (database, habit, day, today) => {
  const dayStatus = day?.status ?? 'unscheduled';
  const { kind, target } = day ?? habit;
  const progress = getProgress(database, habit, today);
  return {
    id: habit.id,
    title: habit.title,
    icon: habit.icon,
    species: habit.species,
    routine: habit.routine,
    kind,
    target,
    count: day?.count ?? 0,
    dayStatus,
    isScheduled: day?.isScheduled ?? false,
    currentStreak: progress.currentStreak,
    stage: progress.stage,
    isDrooping: progress.isDrooping && dayStatus === 'pending',
  };
};

/** Returns a child's unpaused habits on `today`. Every field is a primitive. */
export const getHabitsForDate = (database, childId, today) => {
  const habits = selectChildHabits(database, childId);
  const range = { startDate: today, endDate: today };
  const histories = getHistories(database, habits, range);

  return habits.flatMap(habit => {
    const day = getDaySummary(histories.get(habit.id), today, today);
    // After the date moves backward, a pause may not be in force yet.
    const isHidden = habit.status === 'paused' && !day?.isScheduled;
    return isHidden ? [] : toGardenHabit(database, habit, day, today);
  });
};

/** Returns the child's highest milestone that awaits its celebration, or null. */
export const getPendingMilestone = (database, childId) => {
  const milestone = selectChildMilestones(database, childId).find(
    ({ celebrated }) => !celebrated,
  );
  if (milestone === undefined) {
    return null;
  }
  const { title, icon, species } = selectHabit(database, milestone.habitId);
  return {
    habitId: milestone.habitId,
    day: milestone.day,
    title,
    icon,
    species,
  };
};

/** Returns each of a child's habits with the milestone days it has reached. */
export const getBadges = (database, childId) => {
  const milestones = selectChildMilestones(database, childId);
  return selectChildHabits(database, childId)
    .map(({ id, title, icon, status }) => ({
      id,
      title,
      icon,
      status,
      reachedDays: milestones
        .filter(milestone => milestone.habitId === id)
        .map(milestone => milestone.day),
    }))
    .filter(habit => habit.status !== 'paused' || habit.reachedDays.length > 0);
};
