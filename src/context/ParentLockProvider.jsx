import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { shouldRelock } from '../domain/parentLock';
import { useServices } from './ServicesContext';

const ParentLockContext = createContext(null);

/** Returns `{ isUnlocked, setIsUnlocked }`. The state is never stored. */
export const useParentLock = () => useContext(ParentLockContext);

const ParentLockProvider = ({ children }) => {
  const { clock } = useServices();
  const [isUnlocked, setIsUnlocked] = useState(false);

  useEffect(() => {
    if (!isUnlocked) {
      return undefined;
    }
    // Wall-clock time, because monotonic time stops while the device sleeps.
    let backgroundedAt =
      AppState.currentState === 'background' ? clock.getNow() : null;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        backgroundedAt ??= clock.getNow();
      } else if (appState === 'active' && backgroundedAt !== null) {
        if (shouldRelock(backgroundedAt, clock.getNow())) {
          setIsUnlocked(false);
        }
        backgroundedAt = null;
      }
    });
    return () => subscription.remove();
  }, [clock, isUnlocked]);

  const value = useMemo(() => ({ isUnlocked, setIsUnlocked }), [isUnlocked]);

  return <ParentLockContext value={value}>{children}</ParentLockContext>;
};

export default ParentLockProvider;
