import { DAY_MS } from './time';

export const FREE_HABIT_LIMIT = 3;
export const MAX_CHILDREN = 20;
export const MAX_HABITS_PER_CHILD = 100;
const OFFLINE_GRACE_MS = 7 * DAY_MS;
// A store that retries a payment reports `isPro` with a past `expiresAt`.
const LIVE_ANSWER_TTL_MS = DAY_MS;

/**
 * `entitlement` is the store's last answer, or null. A lapse that the store
 * reports clears `isPro`, so the grace applies only while it is unreachable.
 */
export const hasProAccess = (entitlement, now) => {
  if (!entitlement?.isPro) {
    return false;
  }
  const { expiresAt, lastCheckedAt } = entitlement;
  const getElapsedMs = instant => now.getTime() - Date.parse(instant);
  return (
    getElapsedMs(lastCheckedAt) <= LIVE_ANSWER_TTL_MS ||
    getElapsedMs(expiresAt ?? lastCheckedAt) <= OFFLINE_GRACE_MS
  );
};

export const canActivateHabits = ({ isPro, activeHabitCount }, habitCount) =>
  isPro || activeHabitCount + habitCount <= FREE_HABIT_LIMIT;

/** True if `habit`, once paused, could be resumed straight away. */
export const canResumeAfterPause = (plan, habit) =>
  canActivateHabits(plan, habit.status === 'active' ? 0 : 1);
