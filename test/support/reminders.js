import { createReminderSync } from '../../src/commands/reminders';
import { memoize } from '../../src/domain/memoize';
import { createFamily } from './family';

// Swedish formats dates in ISO order.
const getFormatter = memoize(
  timeZone =>
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    }),
);

/** Returns 'YYYY-MM-DD HH:mm', without using the app's own conversions. */
export const formatLocalTime = (instant, timeZone) =>
  getFormatter(timeZone).format(instant);

/** Lists the pending reminders as 'YYYY-MM-DD HH:mm' in the clock's zone. */
export const listPendingDateTimes = ({ reminders, clock }) =>
  reminders
    .getPending()
    .map(({ fireDate }) => formatLocalTime(fireDate, clock.getTimeZone()));

/** Returns the 'HH:mm' parts of those `dateTimes` that fall on `date`. */
export const selectTimesOn = (dateTimes, date) =>
  dateTimes
    .filter(dateTime => dateTime.startsWith(date))
    .map(dateTime => dateTime.split(' ')[1]);

export const listPendingTimesOn = (services, date) =>
  selectTimesOn(listPendingDateTimes(services), date);

export const getPendingHabitIds = ({ reminders }) =>
  new Set(reminders.getPending().map(({ habitId }) => habitId));

/** Returns the `seedHabit` options of a water habit with a target of 6. */
export const createWaterHabit = (everyHours, start, end) => ({
  title: 'Drink water',
  kind: 'count',
  target: 6,
  unit: 'glasses',
  isWater: true,
  waterInterval: { everyHours, start, end },
});

/** `createFamily` followed by the launch synchronisation, without the App. */
export const createSyncedFamily = async options => {
  const family = await createFamily(options);
  const syncReminders = createReminderSync(family.services);
  await syncReminders();
  return { ...family, syncReminders };
};
