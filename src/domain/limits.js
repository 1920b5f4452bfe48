import { DAY_MS } from './time';

export const FREE_HABIT_LIMIT = 3;
export const MAX_CHILDREN = 20;
export const MAX_HABITS_PER_CHILD = 100;
const OFFLINE_GRACE_MS = 7 * DAY_MS;

/**
 * `entitlement` is the store's last answer, or null. A lapse that the store
 * reports clears `isPro`, so the grace applies only while it is unreachable.
 */
export const hasProAccess = (entitlement, now) => {
  if (!entitlement?.isPro) {
    return false;
  }
  const graceStart = entitlement.expiresAt ?? entitlement.lastCheckedAt;
  return now.getTime() <= Date.parse(graceStart) + OFFLINE_GRACE_MS;
};

export const canActivateHabits = ({ isPro, activeHabitCount }, habitCount) =>
  isPro || activeHabitCount + habitCount <= FREE_HABIT_LIMIT;

/** True if `habit`, once paused, could be resumed straight away. */
export const canResumeAfterPause = (plan, habit) =>
  canActivateHabits(plan, habit.status === 'active' ? 0 : 1);
