import { useEffect, useReducer } from 'react';
import { useServices } from '../context/ServicesContext';
import { getSettings } from '../queries/settings';
import { useAppState } from './useAppState';
import { useLiveQuery } from './useLiveQuery';

/** `isReady` is false while the prompt could accept the device passcode. */
export const useBiometricReadiness = () => {
  const { biometrics } = useServices();
  const { biometricEnabled } = useLiveQuery(getSettings);
  const appState = useAppState();
  const [tickCount, addTick] = useReducer(count => count + 1, 0);
  const delayMs = biometrics.getPromptDelayMs();

  useEffect(() => {
    if (delayMs === 0) {
      return undefined;
    }
    const timer = setTimeout(addTick, delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, tickCount, appState]);

  return { isEnabled: biometricEnabled, isReady: delayMs === 0 };
};
