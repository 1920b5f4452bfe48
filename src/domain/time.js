// Hermes' `Date` can keep the previous time zone while the process lives, so
// each conversion between an instant and a wall-clock time names its zone.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { memoize } from './memoize';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const getZoneFormatter = memoize(
  timeZone =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Returns the date that `timeZone` has at `instant`. */
export const toLocalDate = (instant, timeZone) => {
  const parts = getZoneFormatter(timeZone).formatToParts(instant);
  const getPart = type => parts.find(part => part.type === type).value;
  return `${getPart('year')}-${getPart('month')}-${getPart('day')}`;
};

const toInstant = (wallClockMs, timeZone) =>
  fromZonedTime(new Date(wallClockMs).toISOString().slice(0, 16), timeZone);

/**
 * Returns the timestamp at which clocks in `timeZone` show `time` on `date`.
 * A time that daylight saving skips moves forward: 02:30 becomes 03:30.
 */
export const toTimestamp = memoize((date, time, timeZone) => {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const timestamp = toInstant(wallClockMs, timeZone).getTime();
  // date-fns-tz maps a skipped time to the same instant as the hour before it.
  const isSkipped =
    timestamp === toInstant(wallClockMs - HOUR_MS, timeZone).getTime();
  return isSkipped ? timestamp + HOUR_MS : timestamp;
});
