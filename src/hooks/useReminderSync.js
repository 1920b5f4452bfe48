import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { createReminderSync } from '../commands/reminders';
import { useCurrentDate } from '../context/ClockProvider';
import { useServices } from '../context/ServicesContext';

// Keeps planning out of a tap's frame, and merges a burst of taps into one run.
export const SYNC_DEBOUNCE_MS = 400;

/**
 * Synchronises reminders at launch, after commits, when the date or zone
 * changes, and when the app enters or leaves the foreground.
 */
export const useReminderSync = () => {
  const services = useServices();
  const { today, timeZone } = useCurrentDate();
  const syncReminders = useMemo(() => createReminderSync(services), [services]);

  useEffect(() => {
    let timer;
    const scheduleSync = () => {
      clearTimeout(timer);
      timer = setTimeout(syncReminders, SYNC_DEBOUNCE_MS);
    };
    scheduleSync();
    const unsubscribeFromCommits = services.database.subscribe(scheduleSync);
    // Not debounced, because timers do not run in the background.
    const appStateSubscription = AppState.addEventListener(
      'change',
      syncReminders,
    );
    return () => {
      clearTimeout(timer);
      unsubscribeFromCommits();
      appStateSubscription.remove();
    };
  }, [services, syncReminders, today, timeZone]);
};
