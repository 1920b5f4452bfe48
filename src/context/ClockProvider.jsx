import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS, toLocalDate } from '../domain/time';
import { useServices } from './ServicesContext';

const ClockContext = createContext(null);

/** Returns `{ today, timeZone, now }`. `now` advances once a minute. */
export const useCurrentDate = () => useContext(ClockContext);

// A timer per minute, not one until midnight, also follows a changed clock or zone.
const subscribeToMinutes = (clock, listener) => {
  let timer;
  const scheduleTick = () => {
    const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  };
  scheduleTick();
  return () => clearTimeout(timer);
};

const ClockProvider = ({ children }) => {
  const { clock, database } = useServices();

  const subscribe = useCallback(
    listener => {
      // Timers do not run in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        listener,
      );
      const unsubscribeFromMinutes = subscribeToMinutes(clock, listener);
      const unsubscribeFromCommits = database.subscribe(listener);
      return () => {
        appStateSubscription.remove();
        unsubscribeFromMinutes();
        unsubscribeFromCommits();
      };
    },
    [clock, database],
  );

  const timeZone = useSyncExternalStore(subscribe, () => clock.getTimeZone());
  const epochMinute = useSyncExternalStore(subscribe, () =>
    Math.floor(clock.getNow().getTime() / MINUTE_MS),
  );

  const value = useMemo(() => {
    const now = new Date(epochMinute * MINUTE_MS);
    return { now, timeZone, today: toLocalDate(now, timeZone) };
  }, [epochMinute, timeZone]);

  return <ClockContext value={value}>{children}</ClockContext>;
};

export default ClockProvider;
