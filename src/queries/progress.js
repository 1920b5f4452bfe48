import { getRangeEndingOn, shiftDate } from '../domain/dates';
import { hasEarlierDays } from '../domain/dayStatus';
import { getGrowthStage } from '../domain/growth';
import { calculateStreak, isDrooping } from '../domain/streak';
import { getHistory } from './history';

const FIRST_PAGE_DAYS = 16;

// Reads backward in pages of doubling size until a missed day, so the cost
// follows the length of the streak and not that of the history.
const readStreak = (database, habit, today, endDate, pageDays) => {
  const range = getRangeEndingOn(endDate, pageDays);
  const history = getHistory(database, habit, range);
  const streak = calculateStreak(history, today);
  if (streak.hasMissedDay || !hasEarlierDays(history)) {
    return streak;
  }
  const previousDate = shiftDate(range.startDate, -1);
  const earlier = readStreak(
    database,
    habit,
    today,
    previousDate,
    pageDays * 2,
  );
  return { ...earlier, dayCount: earlier.dayCount + streak.dayCount };
};

/** Derives the fields of `habit` that cache its entries. */
export const calculateProgress = (database, habit, today) => {
  const streak = readStreak(database, habit, today, today, FIRST_PAGE_DAYS);
  return {
    currentStreak: streak.dayCount,
    bestStreak: Math.max(habit.bestStreak, streak.dayCount),
    isDrooping: isDrooping(streak),
  };
};

/** Returns today's progress, even if the day's evaluation was not stored. */
export const getProgress = (database, habit, today) => {
  const progress =
    habit.lastEvaluatedDate === today
      ? habit
      : calculateProgress(database, habit, today);
  return {
    currentStreak: progress.currentStreak,
    bestStreak: progress.bestStreak,
    isDrooping: progress.isDrooping,
    stage: getGrowthStage(progress.currentStreak, habit.graduatedAt !== null),
  };
};
