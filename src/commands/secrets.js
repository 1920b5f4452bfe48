// Hashing and the lockout, which the PIN and the recovery code share.
import { compareSync, hashSync } from 'bcryptjs';
import { selectSettings } from '../db/settings';
import {
  addFailedAttempt,
  getLockoutEnd,
  getLockoutRemainingMs,
  LOCKOUT_DURATION_MS,
  NO_FAILED_ATTEMPTS,
} from '../domain/parentLock';
import { updateSettings } from './settings';

// Cost 10 blocks Hermes for about two seconds, and no cost protects 10,000
// values from an offline search. The lockout is the protection.
const BCRYPT_COST = 6;

export const hashSecret = secret => hashSync(secret, BCRYPT_COST);

/**
 * Returns the milliseconds of lockout that remain. If the clock has moved
 * backward, it first shortens the lockout to its full duration from now.
 */
export const refreshLockout = services => {
  const now = services.clock.getNow();
  const { lockoutUntil } = selectSettings(services.database);
  const remainingMs = getLockoutRemainingMs(lockoutUntil, now);
  if (remainingMs <= LOCKOUT_DURATION_MS) {
    return remainingMs;
  }
  updateSettings(services, { lockoutUntil: getLockoutEnd(now) });
  return LOCKOUT_DURATION_MS;
};

/**
 * Returns true if `secret` matches `hash` and no lockout is in force. The
 * attempt is stored as failed before the comparison, so neither a restart nor
 * a full disk gives an uncounted attempt.
 */
export const verifySecret = (services, secret, hash) => {
  if (refreshLockout(services) > 0) {
    return false;
  }
  const { failedPinCount } = selectSettings(services.database);
  updateSettings(
    services,
    addFailedAttempt(failedPinCount, services.clock.getNow()),
  );
  const isMatch = compareSync(secret, hash);
  if (isMatch) {
    updateSettings(services, NO_FAILED_ATTEMPTS);
  }
  return isMatch;
};
