import { selectEntitlement } from '../db/entitlement';
import { countActiveHabits } from '../db/habits';
import { hasProAccess } from '../domain/limits';

/** Returns the subscription plan in force at `now`, and its usage. */
export const getPlan = (database, now) => {
  const entitlement = selectEntitlement(database);
  const isPro = hasProAccess(entitlement, now);
  const isInTrial =
    isPro &&
    entitlement.inTrial &&
    Date.parse(entitlement.expiresAt) > now.getTime();
  return {
    isPro,
    trialEndsAt: isInTrial ? entitlement.expiresAt : null,
    activeHabitCount: countActiveHabits(database),
  };
};
