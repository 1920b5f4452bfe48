import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** Returns 'active', 'inactive' (iOS only) or 'background'. */
export const useAppState = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState);
