import { MINUTE_MS } from './time';

export const PIN_LENGTH = 4;
const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_DURATION_MS = MINUTE_MS;
const RELOCK_TIMEOUT_MS = 2 * MINUTE_MS;

export const NO_FAILED_ATTEMPTS = { failedPinCount: 0, lockoutUntil: null };

export const isValidPin = pin => pin.length === PIN_LENGTH && /^\d+$/.test(pin);

export const getLockoutEnd = now =>
  new Date(now.getTime() + LOCKOUT_DURATION_MS).toISOString();

/** Exceeds LOCKOUT_DURATION_MS only if the clock has moved backward. */
export const getLockoutRemainingMs = (lockoutUntil, now) =>
  lockoutUntil === null
    ? 0
    : Math.max(0, Date.parse(lockoutUntil) - now.getTime());

/** Returns the settings fields after one more failed attempt. */
export const addFailedAttempt = (failedPinCount, now) =>
  failedPinCount + 1 >= MAX_FAILED_ATTEMPTS
    ? { failedPinCount: 0, lockoutUntil: getLockoutEnd(now) }
    : { failedPinCount: failedPinCount + 1, lockoutUntil: null };

export const shouldRelock = (backgroundedAt, now) => {
  const elapsedMs = now.getTime() - backgroundedAt.getTime();
  return elapsedMs < 0 || elapsedMs >= RELOCK_TIMEOUT_MS;
};
