import { useEffect, useReducer } from 'react';
import { refreshLockout } from '../commands/secrets';
import { useServices } from '../context/ServicesContext';
import {
  getLockoutRemainingMs,
  LOCKOUT_DURATION_MS,
} from '../domain/parentLock';
import { SECOND_MS } from '../domain/time';
import { getSettings } from '../queries/settings';
import { useAppState } from './useAppState';
import { useCommand } from './useCommand';
import { useLiveQuery } from './useLiveQuery';

/** Counts down the seconds of lockout that remain; 0 when there is none. */
export const useLockoutSeconds = () => {
  const { clock } = useServices();
  const runCommand = useCommand();
  const { lockoutUntil } = useLiveQuery(getSettings);
  const appState = useAppState();
  const [tickCount, addTick] = useReducer(count => count + 1, 0);
  const remainingMs = getLockoutRemainingMs(lockoutUntil, clock.getNow());
  const isLockedOut = remainingMs > 0;

  useEffect(() => {
    if (!isLockedOut) {
      return undefined;
    }
    runCommand(refreshLockout);
    const timer = setTimeout(addTick, SECOND_MS);
    return () => clearTimeout(timer);
  }, [runCommand, isLockedOut, tickCount, appState]);

  return Math.ceil(Math.min(remainingMs, LOCKOUT_DURATION_MS) / SECOND_MS);
};
